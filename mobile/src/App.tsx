import './theme/global.css'

import * as SplashScreen from 'expo-splash-screen'
import { type ReactNode, useEffect, useState } from 'react'

import { AppProviders } from './AppProviders'
import type { DeviceServices } from './device/DeviceServices'
import { RootStack } from './navigation/RootStack'
import { CrashBoundary } from './screens/recovery/CrashBoundary'
import { createAppServices, startAppServices } from './services/appServices'
import { useConnectivityStore } from './stores/connectivityStore'
import { useSessionStore } from './stores/sessionStore'
import { useAppFonts } from './theme/useAppFonts'

void SplashScreen.preventAutoHideAsync()

interface AppProps {
  apiUrl: string
  deviceServices: DeviceServices
  /** Shown under the sign-in form. */
  signInAccessory?: ReactNode
}

export function App({ apiUrl, deviceServices, signInAccessory }: AppProps) {
  const [services] = useState(() => createAppServices(apiUrl, deviceServices))
  const isRestored = useSessionStore((state) => state.isRestored)
  const isReady = useAppFonts() && isRestored

  useEffect(() => {
    services.session.restore().catch(services.device.crashReporter.reportError)
  }, [services])

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide()
      return startAppServices(services)
    }
  }, [isReady, services])

  // Cached data may be what caused a crash. Offline it is all there is, so it stays.
  function discardCachedQueries(): void {
    if (useConnectivityStore.getState().isOnline) {
      services.queryClient.clear()
    }
  }

  return (
    <AppProviders services={services}>
      <CrashBoundary
        onCrash={deviceServices.crashReporter.reportError}
        onRecover={discardCachedQueries}
      >
        {isReady && <RootStack signInAccessory={signInAccessory} />}
      </CrashBoundary>
    </AppProviders>
  )
}

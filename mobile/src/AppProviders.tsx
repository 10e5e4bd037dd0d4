import './i18n'

import { QueryClientProvider } from '@tanstack/react-query'
import type { PropsWithChildren } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { ConfirmationHost } from './components/overlays/ConfirmationHost'
import { ToastHost } from './components/overlays/ToastHost'
import { DeviceServicesContext } from './device/DeviceServices'
import { AppServicesContext } from './hooks/useAppServices'
import type { AppServices } from './services/appServices'
import { ThemeProvider } from './theme/ThemeProvider'

export function AppProviders({ services, children }: PropsWithChildren<{ services: AppServices }>) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceServicesContext value={services.device}>
            <AppServicesContext value={services}>
              <QueryClientProvider client={services.queryClient}>
                <ThemeProvider>
                  {children}
                  <ConfirmationHost />
                  <ToastHost />
                </ThemeProvider>
              </QueryClientProvider>
            </AppServicesContext>
          </DeviceServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

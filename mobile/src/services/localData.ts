import AsyncStorage from '@react-native-async-storage/async-storage'

import type { AppServices } from './appServices'

type Dependencies = Pick<AppServices, 'device' | 'outbox' | 'queryClient' | 'storage'>

const INSTALLED_KEY = 'installed'

/** The iOS keychain outlives an uninstall, so a new installation must not trust its secrets. */
export async function discardSecretsOfEarlierInstall({ device }: Dependencies): Promise<void> {
  if (await AsyncStorage.getItem(INSTALLED_KEY)) {
    return
  }
  await device.secureStore.deleteSecret('sessionToken')
  await device.secureStore.deleteSecret('storageKey')
  await AsyncStorage.setItem(INSTALLED_KEY, 'true')
}

/** Deletes the phone's copies of the server's data. Screens that are open fetch theirs again. */
export async function wipeCache({ device, queryClient, storage }: Dependencies): Promise<void> {
  // Reset before removal: an open list keeps its previous query, as the source of placeholder rows.
  void queryClient.resetQueries()
  queryClient.removeQueries({ type: 'inactive' })
  device.fileStore.deleteTemporaryFiles()
  await Promise.all([storage.cache.clear(), device.fileStore.clearArea('downloads')])
}

/** Deletes the cache and the user's unsent work. */
export async function wipeUserData(dependencies: Dependencies): Promise<void> {
  const { device, outbox, storage } = dependencies
  outbox.unload()
  await Promise.all([
    wipeCache(dependencies),
    storage.durable.clear(),
    device.fileStore.clearArea('outbox'),
  ])
}

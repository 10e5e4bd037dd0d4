import * as ExpoSecureStore from 'expo-secure-store'

export type SecretName = 'sessionToken' | 'signedOutToken' | 'storageKey'

export interface SecureStore {
  getSecret(name: SecretName): Promise<string | null>
  setSecret(name: SecretName, value: string): Promise<void>
  deleteSecret(name: SecretName): Promise<void>
}

// Readable when iOS starts the app behind the lock screen, and never restored to another phone.
const OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const nativeSecureStore: SecureStore = {
  getSecret: (name) => ExpoSecureStore.getItemAsync(name, OPTIONS),
  setSecret: (name, value) => ExpoSecureStore.setItemAsync(name, value, OPTIONS),
  deleteSecret: (name) => ExpoSecureStore.deleteItemAsync(name, OPTIONS),
}

import * as ExpoSecureStore from 'expo-secure-store'

import { nativeSecureStore } from '../../src/device/secureStore'

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}))

test('a secret is stored for this phone only', async () => {
  await nativeSecureStore.setSecret('sessionToken', 'token')

  expect(ExpoSecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', {
    keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  })
})

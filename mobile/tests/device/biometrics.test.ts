import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication'

import { nativeBiometrics } from '../../src/device/biometrics'

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}))

beforeEach(() => jest.resetAllMocks())

test('a phone with only a passcode unlocks with it', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET)
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true })

  expect(await nativeBiometrics.requestUnlock('Unlock')).toBe('unlocked')
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock' })
})

test('a cancelled prompt is a refusal', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG)
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' })

  expect(await nativeBiometrics.requestUnlock('Unlock')).toBe('refused')
})

test('a phone with no screen lock is not prompted', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE)

  expect(await nativeBiometrics.requestUnlock('Unlock')).toBe('noScreenLock')
  expect(authenticateAsync).not.toHaveBeenCalled()
})

import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication'

export type UnlockResult = 'unlocked' | 'refused' | 'noScreenLock'

export interface Biometrics {
  /** Asks for a face, a fingerprint or the phone's passcode. */
  requestUnlock(promptMessage: string): Promise<UnlockResult>
}

export const nativeBiometrics: Biometrics = {
  async requestUnlock(promptMessage) {
    // `isEnrolledAsync` would ignore a passcode.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return 'noScreenLock'
    }
    return (await authenticateAsync({ promptMessage })).success ? 'unlocked' : 'refused'
  },
}

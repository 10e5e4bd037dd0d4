import type { Biometrics, UnlockResult } from '../../src/device/biometrics'
import type { FakeState } from '.'

/** Unlocks, unless `state.unlockResult` holds another result. */
export function createFakeBiometrics(state: FakeState): Biometrics {
  return {
    requestUnlock: async () => (state.unlockResult as UnlockResult | undefined) ?? 'unlocked',
  }
}

import type { SecureStore } from '../../src/device/secureStore'
import type { FakeState } from '.'

export function createFakeSecureStore(state: FakeState): SecureStore {
  return {
    getSecret: async (name) => state[`secret:${name}`] ?? null,
    async setSecret(name, value) {
      state[`secret:${name}`] = value
    },
    async deleteSecret(name) {
      delete state[`secret:${name}`]
    },
  }
}

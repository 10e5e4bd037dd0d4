import type { Cipher } from '../../src/device/cipher'

/** Encodes without encrypting, and refuses another key as the real cipher does. */
export const fakeCipher: Cipher = {
  generateKey: async () => Math.random().toString(36),
  encrypt: async (plaintext, key) => `${key}:${btoa(encodeURIComponent(plaintext))}`,
  async decrypt(ciphertext, key) {
    if (!ciphertext.startsWith(`${key}:`)) {
      throw new Error('ciphertext was encrypted with another key.')
    }
    return decodeURIComponent(atob(ciphertext.slice(key.length + 1)))
  },
}

import { aesCipher } from '../../src/device/cipher'

// AES-GCM with the argument types of expo-crypto's Android module.
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual<typeof import('node:crypto')>('node:crypto')
  const decodeBase64 = (text: string) => Buffer.from(text, 'base64')
  return {
    AESEncryptionKey: {
      generate: async () => ({ encoded: async () => crypto.randomBytes(32).toString('base64') }),
      import: async (key: string) => decodeBase64(key),
    },
    AESSealedData: {
      fromCombined(combined: unknown) {
        if (typeof combined === 'string') {
          throw new TypeError('combined must be a ByteArray.')
        }
        return combined
      },
      fromParts: (iv: string, ciphertextWithTag: string) =>
        Buffer.concat([decodeBase64(iv), decodeBase64(ciphertextWithTag)]),
    },
    async aesEncryptAsync(plaintext: Uint8Array, key: Buffer) {
      const iv = crypto.randomBytes(12)
      const cipher = crypto.createCipheriv('aes-256-gcm', key, iv)
      const parts = [iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]
      return { combined: async () => Buffer.concat(parts).toString('base64') }
    },
    async aesDecryptAsync(sealed: Buffer, key: Buffer) {
      const decipher = crypto.createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12))
      decipher.setAuthTag(sealed.subarray(-16))
      return Uint8Array.from([...decipher.update(sealed.subarray(12, -16)), ...decipher.final()])
    },
  }
})

test.each(['a', 'ab', 'Mr O’Dell fell by the café'])('"%s" decrypts to itself', async (text) => {
  const key = await aesCipher.generateKey()

  const ciphertext = await aesCipher.encrypt(text, key)

  expect(await aesCipher.decrypt(ciphertext, key)).toBe(text)
})

import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto'

/** Authenticated encryption. Keys and ciphertexts are base64. */
export interface Cipher {
  generateKey(): Promise<string>
  encrypt(plaintext: string, key: string): Promise<string>
  decrypt(ciphertext: string, key: string): Promise<string>
}

// The default IV of 12 bytes, which is a whole number of base64 characters.
const IV_BASE64_LENGTH = 16

export const aesCipher: Cipher = {
  async generateKey() {
    return (await AESEncryptionKey.generate()).encoded('base64')
  },

  async encrypt(plaintext, key) {
    const bytes = new TextEncoder().encode(plaintext)
    const sealed = await aesEncryptAsync(bytes, await AESEncryptionKey.import(key, 'base64'))
    return sealed.combined('base64')
  },

  async decrypt(ciphertext, key) {
    // On Android `fromCombined` accepts only bytes, although its type allows base64.
    const sealed = AESSealedData.fromParts(
      ciphertext.slice(0, IV_BASE64_LENGTH),
      ciphertext.slice(IV_BASE64_LENGTH),
    )
    const bytes = await aesDecryptAsync(sealed, await AESEncryptionKey.import(key, 'base64'))
    return new TextDecoder().decode(bytes)
  },
}

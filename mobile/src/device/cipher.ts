import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto'

/** Authenticated encryption. Keys and ciphertexts are base64. */
export interface Cipher {
  generateKey(): Promise<string>
  encrypt(plaintext: string, key: string): Promise<string>
  decrypt(ciphertext: string, key: string): Promise<string>
}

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
    const sealed = AESSealedData.fromCombined(ciphertext)
    const bytes = await aesDecryptAsync(sealed, await AESEncryptionKey.import(key, 'base64'))
    return new TextDecoder().decode(bytes)
  },
}

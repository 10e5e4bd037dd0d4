import AsyncStorage from '@react-native-async-storage/async-storage'

import type { DeviceServices } from '../device/DeviceServices'
import { createSerialQueue } from './serialQueue'

/** Encrypted JSON values. Operations take effect in the order that they were called. */
export interface StorageArea {
  read<Value>(key: string): Promise<Value | null>
  /** Reads every value whose key starts with `keyPrefix`. */
  readAll<Value>(keyPrefix: string): Promise<Value[]>
  write(key: string, value: unknown): Promise<void>
  remove(key: string): Promise<void>
  clear(): Promise<void>
  /** While false, `write` stores nothing, so that work still in progress cannot undo a wipe. */
  setWritable(isWritable: boolean): void
}

export interface EncryptedStorage {
  /** Copies of the server's data. Wiped whenever the user's access may have changed. */
  cache: StorageArea
  /** The user's unsent work. It survives an expired session. */
  durable: StorageArea
}

export function createEncryptedStorage({ cipher, secureStore }: DeviceServices): EncryptedStorage {
  const runInOrder = createSerialQueue()
  let encryptionKey: string | null = null

  async function loadEncryptionKey(): Promise<string> {
    encryptionKey ??= await secureStore.getSecret('storageKey')
    if (!encryptionKey) {
      const newKey = await cipher.generateKey()
      await secureStore.setSecret('storageKey', newKey)
      encryptionKey = newKey
    }
    return encryptionKey
  }

  async function readValue<Value>(storageKey: string): Promise<Value | null> {
    const ciphertext = await AsyncStorage.getItem(storageKey)
    return ciphertext && JSON.parse(await cipher.decrypt(ciphertext, await loadEncryptionKey()))
  }

  async function writeValue(storageKey: string, value: unknown): Promise<void> {
    const ciphertext = await cipher.encrypt(JSON.stringify(value), await loadEncryptionKey())
    await AsyncStorage.setItem(storageKey, ciphertext)
  }

  async function listKeys(prefix: string): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))
  }

  function createArea(areaPrefix: string): StorageArea {
    let isWritable = true
    return {
      read: (key) => runInOrder(() => readValue(areaPrefix + key)),
      readAll: <Value>(keyPrefix: string) =>
        runInOrder(async () => {
          const keys = await listKeys(areaPrefix + keyPrefix)
          const values = await Promise.all(keys.map((key) => readValue<Value>(key)))
          return values.filter((value) => value !== null)
        }),
      write: (key, value) =>
        isWritable ? runInOrder(() => writeValue(areaPrefix + key, value)) : Promise.resolve(),
      remove: (key) => runInOrder(() => AsyncStorage.removeItem(areaPrefix + key)),
      clear: () => runInOrder(async () => AsyncStorage.multiRemove(await listKeys(areaPrefix))),
      setWritable(value) {
        isWritable = value
      },
    }
  }

  return { cache: createArea('cache:'), durable: createArea('durable:') }
}

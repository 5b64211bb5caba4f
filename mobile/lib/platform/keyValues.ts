// The device's store of texts under keys.
import AsyncStorage from '@react-native-async-storage/async-storage'

export interface KeyValues {
  /** Every entry whose key begins so. */
  readAll(prefix: string): Promise<[key: string, text: string][]>
  write(key: string, text: string): Promise<void>
  remove(key: string): Promise<void>
  /** Tells of entries that another copy of the app changes. A phone runs only one. */
  watch(onChange: (key: string, text: string | null) => void): () => void
}

export const keyValues: KeyValues = {
  async readAll(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))
    const pairs = await AsyncStorage.multiGet(keys)
    return pairs.flatMap(([key, text]) => (text === null ? [] : [[key, text]]))
  },
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
  watch: () => () => undefined,
}

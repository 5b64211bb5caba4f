// The device's store of texts under keys.
import AsyncStorage from '@react-native-async-storage/async-storage'

export type OnChange = (key: string, text: string | null) => void

export interface KeyValues {
  /** Every entry whose key begins so. */
  readAll(prefix: string): Promise<[key: string, text: string][]>
  write(key: string, text: string): Promise<void>
  remove(key: string): Promise<void>
  /** Tells of each entry that another browser tab changes. A phone runs only one copy of the app. */
  watch(prefix: string, onChange: OnChange): () => void
  /** Tells at once of the changes that `watch` has yet to tell of. */
  catchUp(prefix: string, onChange: OnChange): Promise<void>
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
  catchUp: async () => undefined,
}

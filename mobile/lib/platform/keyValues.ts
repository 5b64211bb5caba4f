// The device's store of texts under keys.
import AsyncStorage from '@react-native-async-storage/async-storage'

export type OnChange = (key: string, text: string | null) => void

export interface KeyValues {
  /** Every entry whose key begins so. */
  readAll(prefix: string): Promise<[key: string, text: string][]>
  readKeys(prefix: string): Promise<string[]>
  write(key: string, text: string): Promise<void>
  remove(key: string): Promise<void>
  /** Tells of each entry that another browser tab changes. A phone runs only one copy of the app. */
  watch(prefix: string, onChange: OnChange): () => void
  /** Tells at once of the changes that `watch` has yet to tell of. */
  catchUp(prefix: string, onChange: OnChange): Promise<void>
}

const readKeys = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))

export const keyValues: KeyValues = {
  readKeys,
  async readAll(prefix) {
    const pairs = await AsyncStorage.multiGet(await readKeys(prefix))
    return pairs.flatMap(([key, text]) => (text === null ? [] : [[key, text]]))
  },
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
  watch: () => () => undefined,
  catchUp: async () => undefined,
}

// Small secrets, in the keychain or keystore.
import * as SecureStore from 'expo-secure-store'

export type SecretName = 'install-token' | 'sync-key'

export interface SecretStore {
  read(name: SecretName): Promise<string | null>
  write(name: SecretName, value: string): Promise<void>
  remove(name: SecretName): Promise<void>
}

export const secrets: SecretStore = {
  read: (name) => SecureStore.getItemAsync(name),
  write: (name, value) => SecureStore.setItemAsync(name, value),
  remove: (name) => SecureStore.deleteItemAsync(name),
}

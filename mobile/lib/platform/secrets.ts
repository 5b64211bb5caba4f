// Small secrets, in the keychain or keystore.
import * as SecureStore from 'expo-secure-store'

export type SecretName = 'install-token' | 'sync-key'

export interface SecretStore {
  read(name: SecretName): Promise<string | null>
  write(name: SecretName, value: string): Promise<void>
  remove(name: SecretName): Promise<void>
}

// Charts are saved in the background, usually while the phone is locked.
const WHILE_LOCKED = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK }

export const secrets: SecretStore = {
  read: (name) => SecureStore.getItemAsync(name),
  write: (name, value) => SecureStore.setItemAsync(name, value, name === 'install-token' ? WHILE_LOCKED : {}),
  remove: (name) => SecureStore.deleteItemAsync(name),
}

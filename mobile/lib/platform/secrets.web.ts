// A browser has no keychain: secrets stay in the origin's local storage.
import type { SecretStore } from './secrets'

export const secrets: SecretStore = {
  read: async (name) => localStorage.getItem(`secret/${name}`),
  write: async (name, value) => localStorage.setItem(`secret/${name}`, value),
  remove: async (name) => localStorage.removeItem(`secret/${name}`),
}

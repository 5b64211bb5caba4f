// Stands in for the native modules that jest-expo leaves out.
/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot use imports */
import 'react-native-gesture-handler/jestSetup'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }))
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto')
  return { randomUUID: crypto.randomUUID, getRandomBytes: (count) => new Uint8Array(crypto.randomBytes(count)) }
})
jest.mock('expo-secure-store', () => {
  const kept = new Map()
  return {
    kept,
    getItemAsync: async (name) => kept.get(name) ?? null,
    setItemAsync: async (name, value) => void kept.set(name, value),
    deleteItemAsync: async (name) => void kept.delete(name),
  }
})
// The router's test library swaps Reanimated for this mock, which lacks what the sortable grid needs.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'))

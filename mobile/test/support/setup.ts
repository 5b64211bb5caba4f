// Stands in for the native modules that jest-expo leaves out.
/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot use imports */
import 'react-native-gesture-handler/jestSetup'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }))
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }))
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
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
// The result is the source's own bytes, so that a test can still read which picture it was made from.
jest.mock('expo-image-manipulator', () => {
  const { File, Paths } = require('expo-file-system')
  const manipulate = jest.fn((uri) => {
    const saveAsync = async () => {
      const saved = new File(Paths.cache, `${require('node:crypto').randomUUID()}.png`)
      saved.create({ intermediates: true })
      saved.write(await new File(uri).bytes())
      return saved
    }
    const renderAsync = async () => ({ saveAsync, release: jest.fn() })
    return { crop: jest.fn(), resize: jest.fn(), release: jest.fn(), renderAsync }
  })
  return { ImageManipulator: { manipulate }, SaveFormat: { PNG: 'png' } }
})
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
  unregisterTaskAsync: jest.fn(async () => undefined),
}))
// Nothing is laid out here, so the list is told the size of a phone and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(70),
  }
})

// Several copies of the app's stores over one disk, as a browser's tabs are. Each step can fail, or be the last.
/* eslint-disable @typescript-eslint/no-require-imports -- each tab loads modules of its own */
import { createLocalLocks } from '@/lib/platform/localLocks'
import * as missingFile from '@/lib/platform/missingFile'

const SHARED = [
  '@chart-viewer/core',
  '@chart-viewer/core/reportRecord',
  '@/lib/api/failure',
  '@/lib/i18n/language',
  '@/lib/reports/wording',
  'expo-crypto',
  'zod/mini',
  'zustand',
].map((name) => [name, require(name)])

const never = new Promise(() => {})

async function launchReports() {
  const app = {
    ...require('@/lib/storage/disk'),
    ...require('@/lib/reports/actions'),
    ...require('@/lib/reports/drafts'),
    ...require('@/lib/reports/files'),
    ...require('@/lib/reports/scene'),
    ...require('@/lib/reports/store'),
    ...require('@/lib/ink/editor'),
    ...require('@/lib/ink/recovery'),
  }
  await app.loadStorage()
  app.recoverDrafts()
  return app
}

const NO_ROOM = new Error('There is no room')

/** `launch` loads a tab's own modules and starts them. */
export function createBrowser(delays: number[], launch = launchReports) {
  const browser = {
    entries: new Map<string, string>(),
    files: new Map<string, Uint8Array>(),
    /** For each kind of step, how many of the next ones fail. A full disk refuses every write. */
    failing: { read: 0, write: 0, remove: 0 },
    /** The bytes that the files may come to. */
    quota: Infinity,
    steps: 0,
    openTab,
  }
  const locks = createLocalLocks()

  async function openTab() {
    let die
    const death = new Promise((resolve) => (die = resolve))
    const known = new Map()
    const tab = { stepsLeft: Infinity, death, isDead: false, kill: () => ((tab.isDead = true), die()) }

    const step =
      (kind, action) =>
      async (...args) => {
        for (let wait = delays[browser.steps++ % delays.length]; wait > 0; wait--) await null
        if (tab.stepsLeft-- <= 0) tab.kill()
        if (tab.isDead) return never
        if (browser.failing[kind]-- > 0) throw new Error(`The ${kind} failed`)
        return action(...args)
      }
    const keysOf = (map, prefix) => [...map.keys()].filter((key) => key.startsWith(prefix))
    const keyValues = {
      async readAll(prefix) {
        for (const key of keysOf(browser.entries, prefix)) known.set(key, browser.entries.get(key))
        return [...known]
      },
      readKeys: step('read', (prefix) => keysOf(browser.entries, prefix)),
      write: step('write', (key, text) => [browser.entries, known].forEach((map) => map.set(key, text))),
      remove: step('remove', (key) => [browser.entries, known].forEach((map) => map.delete(key))),
      catchUp: step('read', (prefix, onChange) => {
        for (const key of new Set([...keysOf(known, prefix), ...keysOf(browser.entries, prefix)])) {
          const text = browser.entries.get(key)
          if (text === known.get(key)) continue
          known.set(key, text)
          onChange(key, text ?? null)
        }
      }),
    }
    const files = {
      read: step('read', (path) => browser.files.get(path) ?? Promise.reject(new missingFile.MissingFileError(path))),
      list: step('read', (folder) => keysOf(browser.files, `${folder}/`)),
      exists: step('read', (path) => browser.files.has(path)),
      write: step('write', (path, bytes) => {
        if ([...browser.files.values(), bytes].reduce((sum, { length }) => sum + length, 0) > browser.quota)
          throw NO_ROOM
        browser.files.set(path, bytes)
      }),
      remove: step('remove', (path) => void browser.files.delete(path)),
    }
    // A tab's locks are released as it dies, and its callers never hear back.
    const withLock = (name, work) =>
      locks
        .withLock(name, () => Promise.race([death, tab.isDead || work()]))
        .then((result) => (tab.isDead ? never : result))
    const mocks = [
      ...SHARED,
      ['@/lib/platform/keyValues', { keyValues }],
      ['@/lib/platform/files', { files, isOutOfRoom: (error) => error === NO_ROOM }],
      ['@/lib/platform/locks', { locks: { withLock } }],
      ['@/lib/platform/missingFile', missingFile],
      ['@/lib/platform/pictures', { shrinkPicture: ({ localUri }) => files.read(localUri) }],
      ['@/lib/ink/capture', { capture: ({ scene }) => files.read(scene.base.localUri) }],
      ['@/lib/feedback/toast', { showToast() {} }],
      ['@/lib/feedback/confirm', { confirm: async () => true }],
      ['expo-router', { router: {} }],
    ]
    jest.resetModules()
    for (const [name, module] of mocks) jest.doMock(name, () => module)
    const app = await launch()
    return Object.assign(tab, { app, editor: undefined })
  }

  return browser
}

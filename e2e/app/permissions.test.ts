import { execFileSync } from 'node:child_process'
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

import { afterAll, beforeAll, expect, test } from 'vitest'

const app = fileURLToPath(new URL('../../mobile', import.meta.url))
const copy = mkdtempSync(join(tmpdir(), 'prebuild-'))
const generated = (path) => readFileSync(join(copy, path), 'utf8')

// Prebuild rewrites package.json, so it runs on a copy.
beforeAll(() => {
  for (const part of ['app.json', 'package.json', 'assets', 'locales'])
    cpSync(join(app, part), join(copy, part), { recursive: true })
  symlinkSync(join(app, 'node_modules'), join(copy, 'node_modules'))
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' }
  execFileSync(join(app, 'node_modules/.bin/expo'), ['prebuild', '--no-install'], { cwd: copy, env, stdio: 'pipe' })
})
afterAll(() => rmSync(copy, { recursive: true }))

test('Android is asked for coarse location, the network and haptics, and nothing else', () => {
  const permissions = [
    ...generated('android/app/src/main/AndroidManifest.xml').matchAll(
      /<uses-permission [^>]*?permission\.(\w+)"[^>]*>/g,
    ),
  ]
  const named = (isRemoved) =>
    permissions
      .filter(([tag]) => tag.includes('node="remove"') === isRemoved)
      .map(([, name]) => name)
      .sort()
  expect(named(false)).toEqual(['ACCESS_COARSE_LOCATION', 'INTERNET', 'VIBRATE'])
  // The libraries' own manifests would merge these in.
  expect(named(true)).toEqual(
    expect.arrayContaining(['ACCESS_FINE_LOCATION', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']),
  )
})

test('iOS is asked for reduced, while-in-use location, and nothing else', () => {
  const plist = generated('ios/WeatherChartViewer/Info.plist')
  expect(plist.match(/NS\w+UsageDescription|UIBackgroundModes/g)).toEqual(['NSLocationWhenInUseUsageDescription'])
  expect(plist).toMatch(/NSLocationDefaultAccuracyReduced<\/key>\s*<true\/>/)
  expect(plist).not.toMatch(/NSAllowsArbitraryLoads<\/key>\s*<true\/>/)
})

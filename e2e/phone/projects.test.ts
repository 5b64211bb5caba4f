// The native projects that Expo generates from the app's config. Generating them needs no vendor's SDK.
import { execFileSync } from 'node:child_process'
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import plist from 'plist'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { parseAllDocuments } from 'yaml'

import { EXPO_ENV } from '../../scripts/build/step'
import { MOBILE } from './worklets'

const checkout = mkdtempSync(join(tmpdir(), 'chart-projects-'))
const copy = join(checkout, 'mobile')
const text = (...path) => readFileSync(join(copy, ...path), 'utf8')
const sourcesIn = (...folders) =>
  folders
    .flatMap((folder) =>
      readdirSync(join(MOBILE, folder), { recursive: true }).map((name) => join(MOBILE, folder, name)),
    )
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))

beforeAll(() => {
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets', 'locales', 'plugins'])
    cpSync(join(MOBILE, name), join(copy, name), { recursive: true })
  writeFileSync(join(checkout, 'package.json'), JSON.stringify({ version: '1.20.3' }))
  symlinkSync(join(MOBILE, 'node_modules'), join(copy, 'node_modules'))
  const template = join(MOBILE, 'node_modules', 'expo', 'template.tgz')
  execFileSync(join(MOBILE, 'node_modules', '.bin', 'expo'), ['prebuild', '--no-install', '--template', template], {
    cwd: copy,
    env: { ...process.env, ...EXPO_ENV, CI: '1', EXPO_PUBLIC_API_URL: 'https://charts.example/' },
  })
})
afterAll(() => rmSync(checkout, { recursive: true }))

describe('iOS', () => {
  const info = () => plist.parse(text('ios/WeatherChartViewer/Info.plist'))
  const purposeKeys = () => Object.keys(info()).filter((key) => key.endsWith('UsageDescription'))
  const delegate = () => text('ios/WeatherChartViewer/AppDelegate.swift')

  test('takes its version and build number from the package', () => {
    expect(info()).toMatchObject({ CFBundleShortVersionString: '1.20.3', CFBundleVersion: '1020003' })
  })

  test('claims links on the backend’s host', () => {
    const entitlements = plist.parse(text('ios/WeatherChartViewer/WeatherChartViewer.entitlements'))
    expect(entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:charts.example'])
  })

  test('has the scene life cycle that iOS 27 requires', () => {
    const [scene] = info().UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication
    expect(scene.UISceneDelegateClassName).toBe('EXExpoAppSceneDelegate')
    expect(delegate()).toContain('ExpoReactNativeFactoryProvider')
  })

  test('backs up the records, and marks the cache as not to be', () => {
    expect(info().RCTAsyncStorageExcludeFromBackup).toBe(false)
    expect(delegate()).toMatch(
      /didFinishLaunching[^]*\["charts", "tiles"\][^]*isExcludedFromBackup = true[^]*return super/,
    )
  })

  test('asks only for an approximate position while in use, and allows no plain http', () => {
    expect(purposeKeys().filter((key) => key.includes('Location'))).toEqual(['NSLocationWhenInUseUsageDescription'])
    expect(info().NSLocationDefaultAccuracyReduced).toBe(true)
    expect(info().NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false)
  })

  test('gives a purpose, in both languages, for all that it links or the share sheet can reach', () => {
    // The App Store refuses a build that links CoreMotion without one, and Save Image ends an app that has none.
    const expected = [
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ]
    expect(purposeKeys().sort()).toEqual(expected)
    const japanese = text('ios/WeatherChartViewer/Supporting/ja.lproj/InfoPlist.strings')
    for (const key of expected) {
      expect(info()[key]).not.toContain('PRODUCT_NAME')
      expect(japanese).toMatch(new RegExp(`${key}"? = ".+。"`))
    }
  })

  test('starts its JavaScript when a launch brings no scene', () => {
    expect(delegate()).toMatch(/let factory = [^]*guard self\.window == nil[^]*initializeReactHost[^]*return super/)
  })

  test('may save charts in the background, and do nothing else there', () => {
    expect(info().UIBackgroundModes).toEqual(['processing'])
    expect(info().BGTaskSchedulerPermittedIdentifiers).toEqual(['com.expo.modules.backgroundtask.processing'])
  })
})

describe('Android', () => {
  const manifest = () => text('android/app/src/main/AndroidManifest.xml')
  const rules = (name) => text('android/app/src/main/res', name)
  const included = (xml) =>
    [...xml.matchAll(/<include domain="(\w+)" path="(.+?)"( requireFlags="\w+")?/g)].map((match) =>
      match.slice(1).filter(Boolean).join(' '),
    )

  test('takes its version and build number from the package', () => {
    expect(text('android/app/build.gradle')).toMatch(/versionCode 1020003\s+versionName "1\.20\.3"/)
  })

  test('claims only the links of sets on the backend’s host', () => {
    const [verified] = /<intent-filter android:autoVerify="true"[^]*?<\/intent-filter>/.exec(manifest())
    expect(verified.match(/<data .*>/g)).toEqual([
      '<data android:scheme="https" android:host="charts.example" android:path="/set"/>',
    ])
    expect(verified).toContain('android.intent.category.BROWSABLE')
  })

  test('asks for no more than it needs', () => {
    const asked = [...manifest().matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g)]
    expect(asked.filter(([, , rest]) => !rest.includes('"remove"')).map(([, name]) => name)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ])
    // The libraries' own manifests would merge these in.
    expect(asked.filter(([, , rest]) => rest.includes('"remove"')).map(([, name]) => name)).toEqual(
      expect.arrayContaining(['ACCESS_FINE_LOCATION', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']),
    )
    expect(manifest()).not.toContain('usesCleartextTraffic="true"')
  })

  test('keeps records in the cloud, reports’ files from phone to phone, and never the cache or a secret', () => {
    expect(manifest()).toContain('android:allowBackup="true"')
    expect(manifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"')
    expect(manifest()).toContain('android:fullBackupContent="@xml/backup_rules"')
    const [cloud, transfer] = rules('xml/data_extraction_rules.xml').split('<device-transfer>')
    expect(included(cloud)).toEqual(['database .'])
    expect(included(transfer)).toEqual(['database .', 'file reports', 'file drafts'])
    expect(included(rules('xml/backup_rules.xml'))).toEqual(['database .'])
    expect(included(rules('xml-v28/backup_rules.xml')).slice(1)).toEqual(
      ['reports', 'drafts'].map((name) => `file ${name}  requireFlags="deviceToDeviceTransfer"`),
    )
  })

  test('has room for 2,000 reports with the longest notes', () => {
    const megabytes = Number(/^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(text('android/gradle.properties'))[1])
    // Four bytes a character at most, the rest of the record, and its entry in sync's own list; then half again for SQLite.
    expect(megabytes * 2 ** 20).toBeGreaterThan(2000 * (4 * 2060 + 1500) * 1.5)
  })
})

test('the backup rules name every folder that the app writes to', () => {
  const declared = sourcesIn('lib').flatMap(
    (source) => /(?:FOLDER|type Folder) = (.*)/.exec(source)?.[1].match(/\w+/g) ?? [],
  )
  expect(declared.sort()).toEqual(['charts', 'drafts', 'reports', 'tiles'])
})

test.each([
  ['no address', ''],
  ['a plain http one', 'http://charts.example'],
])('a release with %s is refused', (_, address) => {
  const resolve = `require('./metro.config').resolver.resolveRequest({ dev: false }, 'react', 'ios')`
  const env = { ...process.env, EXPO_PUBLIC_API_URL: address }
  expect(() => execFileSync(process.execPath, ['-e', resolve], { cwd: MOBILE, env, stdio: 'pipe' })).toThrow(
    /needs the backend's https address in EXPO_PUBLIC_API_URL/,
  )
})

test('every Maestro flow is for this app, and names only testIDs that it has', () => {
  const { expo } = createRequire(import.meta.url)(join(MOBILE, 'app.json'))
  const code = sourcesIn('components').join('\n')
  const flows = readdirSync(join(MOBILE, '.maestro'), { recursive: true }).filter((name) => name.endsWith('.yaml'))
  expect(flows.length).toBeGreaterThan(4)
  for (const name of flows) {
    const [head, steps] = parseAllDocuments(readFileSync(join(MOBILE, '.maestro', name), 'utf8')).map((part) =>
      part.toJS(),
    )
    expect(head.appId).toBe(expo.android.package)
    const ids = [...JSON.stringify(steps).matchAll(/"id":"(.+?)"/g)].map(([, id]) => id)
    const isKnown = (id) =>
      [...id.matchAll(/-/g)].some(({ index }) => code.includes(`\`${id.slice(0, index)}-\${`)) ||
      new RegExp(`['"]${id}['"]`).test(code)
    expect(ids.filter((id) => !isKnown(id))).toEqual([])
  }
})

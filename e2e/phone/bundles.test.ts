// The release bundles of both phones: Hermes compiles them, and they start.
import { execFile } from 'node:child_process'
import { existsSync, mkdtempSync, readFileSync, realpathSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

import { afterAll, beforeAll, describe, expect, test } from 'vitest'

import { bundleOf, phoneStep } from '../../scripts/build/phone'
import { buildIfChanged } from '../../scripts/build/step'
import { MOBILE } from './worklets'

const run = promisify(execFile)
const scratch = mkdtempSync(join(tmpdir(), 'chart-bundles-'))
beforeAll(() => buildIfChanged(phoneStep), 900_000)
afterAll(() => rmSync(scratch, { recursive: true }))

// The one that React Native itself depends on. It is built for these machines only.
const compilers = join(realpathSync(join(MOBILE, 'node_modules', 'react-native')), '..', 'hermes-compiler', 'hermesc')
const binary = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
  linux: process.arch === 'x64' && 'linux64-bin/hermesc',
}[process.platform]
const compile = (file) =>
  run(join(compilers, binary), ['-emit-binary', '-O0', '-w', '-out', join(scratch, 'out.hbc'), file])

const BOOT = fileURLToPath(new URL('boot.ts', import.meta.url))

/** The testIDs and the pictures' labels on screen. boot.ts describes the options. */
async function boot(options) {
  const given = JSON.stringify({ bundle: bundleOf(options.platform), ...options })
  const { stdout } = await run(process.execPath, ['--import', 'tsx', BOOT, given], { timeout: 150_000 })
  return JSON.parse(stdout)
}

const PINNED = { pro: true, pins: ['asas', 'spas', 'aupq35', 'fxfe502'] }

describe.each(['ios', 'android'])('%s', (platform) => {
  test.runIf(binary)('compiles to bytecode', async () => {
    await compile(bundleOf(platform))
    expect(existsSync(join(scratch, 'out.hbc'))).toBe(true)
    rmSync(join(scratch, 'out.hbc'))
  })

  test('starts at the disclaimer', async () => {
    const { testIds } = await boot({ platform, state: { accepted: false }, awaited: 'disclaimer-accept' })
    expect(testIds).not.toContain('home-scroll')
  })

  test('offline, with pins and a full cache, starts at Home with a picture on each tile', async () => {
    const { testIds, pictures } = await boot({ platform, state: PINNED, awaited: 'pin-tile-asas' })
    expect(testIds).toEqual(expect.arrayContaining(['pin-tile-spas', 'weather-card', 'disclaimer-banner']))
    expect(new Set(pictures.map((label) => label.split(' ')[0]))).toEqual(new Set(PINNED.pins))
  })

  test('online, downloads a new issue into a full cache, and opens it', async () => {
    const { testIds } = await boot({ platform, state: PINNED, awaited: 'pin-tile-asas', opens: 'asas' })
    expect(testIds).toEqual(expect.arrayContaining(['chart-image', 'chart-time']))
  })
})

test('a browser’s global in a phone’s screen fails the start', async () => {
  const planted = join(scratch, 'planted.js')
  writeFileSync(
    planted,
    readFileSync(bundleOf('ios'), 'utf8').replace(/^ *function HomeScreen\(\) \{/m, '$& document.title;'),
  )
  await expect(boot({ bundle: planted, platform: 'ios', state: {}, awaited: 'home-scroll' })).rejects.toThrow(
    /document is not defined/,
  )
})

// The release bundles of both phones: Hermes compiles them, and they start.
import { execFile } from 'node:child_process'
import { existsSync, mkdtempSync, readdirSync, readFileSync, realpathSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

import { storedEntries } from '@chart-viewer/stand-ins/device'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'

import { PHONE_BUNDLES, phoneStep } from '../../scripts/build/phone'
import { buildIfChanged } from '../../scripts/build/step'
import { MOBILE } from './worklets'

const run = promisify(execFile)
const scratch = mkdtempSync(join(tmpdir(), 'chart-bundles-'))
beforeAll(() => buildIfChanged(phoneStep), 900_000)
afterAll(() => rmSync(scratch, { recursive: true }))

function bundleOf(platform) {
  const folder = join(PHONE_BUNDLES, '_expo', 'static', 'js', platform)
  return join(folder, readdirSync(folder)[0])
}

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

/** The testIDs on screen once `awaited` is. */
async function boot(bundle, platform, device, awaited) {
  const entries = JSON.stringify(storedEntries(device))
  const { stdout } = await run(process.execPath, ['--import', 'tsx', BOOT, bundle, platform, entries, awaited], {
    timeout: 150_000,
  })
  return JSON.parse(stdout)
}

describe.each(['ios', 'android'])('%s', (platform) => {
  test.runIf(binary)('compiles to bytecode', async () => {
    await compile(bundleOf(platform))
    expect(existsSync(join(scratch, 'out.hbc'))).toBe(true)
    rmSync(join(scratch, 'out.hbc'))
  })

  test('starts at the disclaimer, and with pins at Home', async () => {
    expect(await boot(bundleOf(platform), platform, { accepted: false }, 'disclaimer-accept')).not.toContain(
      'home-scroll',
    )
    const shown = await boot(bundleOf(platform), platform, { pins: ['asas', 'spas'] }, 'pin-tile-asas')
    expect(shown).toEqual(expect.arrayContaining(['pin-tile-spas', 'weather-card', 'disclaimer-banner']))
  })
})

test('a browser’s global in a phone’s screen fails the start', async () => {
  const planted = join(scratch, 'planted.js')
  writeFileSync(
    planted,
    readFileSync(bundleOf('ios'), 'utf8').replace(/^ *function HomeScreen\(\) \{/m, '$& document.title;'),
  )
  await expect(boot(planted, 'ios', {}, 'home-scroll')).rejects.toThrow(/document is not defined/)
})

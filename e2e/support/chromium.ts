// Finds a Chromium for the browser tests, and installs one where there is none.
import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'

import { chromium } from 'playwright-core'

import { canInstallPackages, findProgram, installPackages } from './programs'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

export const findChromium = (): string | undefined =>
  [process.env.CHROMIUM_PATH, ...NAMES.map(findProgram), chromium.executablePath()].find(
    (path) => path && existsSync(path),
  )

export function ensureChromium(): void {
  if (findChromium()) return
  if (canInstallPackages()) {
    installPackages(['chromium', 'fonts-noto-cjk'])
  } else {
    const playwright = dirname(createRequire(import.meta.url).resolve('playwright-core/package.json'))
    spawnSync(process.execPath, [join(playwright, 'cli.js'), 'install', 'chromium'], { stdio: 'inherit' })
  }
  if (!findChromium()) throw new Error('Chromium could not be installed. Install it, or set CHROMIUM_PATH.')
}

export default ensureChromium

// The web app's build: Expo's export, compressed ahead of time, put where the launcher serves it.
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'

import { glob } from 'tinyglobby'

import { WEB_APP } from '../../server/src/lib/paths'
import { ROOT, runTool, type Step } from './step'

// The top quality takes ten times as long for a few percent.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file)
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI))
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }))
}

async function exportWebApp(): Promise<void> {
  // Expo exports only to a folder inside the app.
  const draft = join(ROOT, 'mobile', 'dist', 'web')
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' }
  await runTool('mobile', 'expo', ['export', '--platform', 'web', '--output-dir', 'dist/web'], env)
  const files = await glob('**/*.{js,css,html,json,svg,ttf,ico}', { cwd: draft, absolute: true, dot: true })
  await Promise.all(files.map(compress))
  await rm(WEB_APP, { recursive: true, force: true })
  await mkdir(dirname(WEB_APP), { recursive: true })
  await rename(draft, WEB_APP)
}

export const webStep: Step = {
  name: 'web app',
  inputs: [
    'mobile/**',
    '!mobile/{node_modules,dist,ios,android,test,tests}/**',
    '!mobile/**/*.test.*',
    '!mobile/expo-env.d.ts',
    'core/src',
    'pnpm-lock.yaml',
    'scripts/build/web.ts',
  ],
  output: join(WEB_APP, 'index.html'),
  build: exportWebApp,
}

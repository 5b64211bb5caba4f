// The web app's build: Expo's export with its icons and service worker, compressed ahead of time, put where the launcher serves it.
import { createHash } from 'node:crypto'
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'

import { build } from 'esbuild'
import sharp from 'sharp'
import { glob } from 'tinyglobby'

import { WEB_APP } from '../../server/src/lib/paths'
import { APP_INPUTS, EXPO_ENV, ROOT, runTool, type Step } from './step'

// Expo exports only to a folder inside the app.
const DRAFT = join(ROOT, 'mobile', 'dist', 'web')

const drawIcon = (size: number): Promise<unknown> =>
  sharp(join(ROOT, 'mobile', 'assets', 'icon.png'))
    .resize(size)
    .png({ palette: true })
    .toFile(join(DRAFT, `icon-${size}.png`))

const hashOf = async (path: string): Promise<string> =>
  createHash('sha256')
    .update(await readFile(join(DRAFT, path)))
    .digest('base64')

async function bundleServiceWorker(): Promise<void> {
  // These have their content in their names, so the worker can take them from the browser's cache.
  const paths = await glob('{_expo,assets}/**', { cwd: DRAFT, dot: true })
  const hashed = await Promise.all(
    paths.sort().map(async (path) => ({ url: `/${path}`, revision: null, integrity: `sha256-${await hashOf(path)}` })),
  )
  const kept = [{ url: '/index.html', revision: await hashOf('index.html') }, ...hashed]
  await build({
    entryPoints: [join(ROOT, 'mobile', 'web', 'serviceWorker.ts')],
    outfile: join(DRAFT, 'sw.js'),
    bundle: true,
    minify: true,
    define: { 'self.__WB_MANIFEST': JSON.stringify(kept), 'process.env.NODE_ENV': '"production"' },
    logLevel: 'error',
  })
}

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file)
  // The top quality takes ten times as long, for a tenth fewer bytes.
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 }
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }))
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }))
}

async function exportWebApp(): Promise<void> {
  await runTool('mobile', 'expo', ['export', '--platform', 'web', '--output-dir', 'dist/web'], EXPO_ENV)
  await Promise.all([drawIcon(192), drawIcon(512)])
  await bundleServiceWorker()
  const files = await glob('**/*.{js,css,html,json,svg,ttf,ico}', { cwd: DRAFT, absolute: true, dot: true })
  await Promise.all(files.map(compress))
  await rm(WEB_APP, { recursive: true, force: true })
  await mkdir(dirname(WEB_APP), { recursive: true })
  await rename(DRAFT, WEB_APP)
}

export const webStep: Step = {
  name: 'web app',
  inputs: [...APP_INPUTS, 'scripts/build/web.ts'],
  output: join(WEB_APP, 'index.html'),
  build: exportWebApp,
}

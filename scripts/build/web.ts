// The web app's build: Expo's export with its icons and service worker, compressed ahead of time, put where the launcher serves it.
import { createHash } from 'node:crypto'
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { basename, dirname, join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'

import { build } from 'esbuild'
import sharp from 'sharp'
import { glob } from 'tinyglobby'

import { WEB_APP } from '../../server/src/lib/paths'
import { APP_INPUTS, EXPO_ENV, ROOT, runTool, type Step } from './step'

// Expo exports only to a folder inside the app.
const DRAFT = join(ROOT, 'mobile', 'dist', 'web')

/** Metro has the page load whatever two screens share. The app is given the list instead, to load after Home. */
async function postponeScripts(): Promise<void> {
  const file = join(DRAFT, 'index.html')
  const page = await readFile(file, 'utf8')
  const [tag, shared] = /<script src="([^"]*__common-[^"]*)" defer><\/script>/.exec(page) ?? []
  if (!tag) throw new Error('The exported page does not load a shared script in the way that this build knows.')
  const scripts = (await glob('_expo/**/*.js', { cwd: DRAFT })).map((path) => `/${path}`).sort()
  const list = JSON.stringify([shared, ...scripts.filter((path) => !page.includes(path))])
  await writeFile(file, page.replace(tag, `<script id="later-scripts" type="application/json">${list}</script>`))
}

const drawIcon = (size: number): Promise<unknown> =>
  sharp(join(ROOT, 'mobile', 'assets', 'icon.png'))
    .resize(size)
    .png({ palette: true })
    .toFile(join(DRAFT, `icon-${size}.png`))

async function bundleServiceWorker(): Promise<void> {
  // These have their content in their names, so the worker can take them from the browser's cache.
  const hashed = await glob('{_expo,assets}/**', { cwd: DRAFT, dot: true })
  const revision = createHash('sha256')
    .update(await readFile(join(DRAFT, 'index.html')))
    .digest('hex')
  const kept = [{ url: '/index.html', revision }, ...hashed.sort().map((path) => ({ url: `/${path}`, revision: null }))]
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
  // The top quality takes ten times as long, which only the script before Home is worth.
  const params = { [constants.BROTLI_PARAM_QUALITY]: basename(file).startsWith('index-') ? 11 : 9 }
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }))
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }))
}

async function exportWebApp(): Promise<void> {
  await runTool('mobile', 'expo', ['export', '--platform', 'web', '--output-dir', 'dist/web'], EXPO_ENV)
  await Promise.all([postponeScripts(), drawIcon(192), drawIcon(512)])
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

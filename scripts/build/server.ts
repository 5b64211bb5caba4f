// The server's build: the Next.js routes, the launcher with its renderer, and an empty embedded database.
import { copyFileSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'

import { PGlite } from '@electric-sql/pglite'
import { build } from 'esbuild'
import { create } from 'tar'

import { dependencies } from '../../package.json'
import { BUNDLES, EMPTY_DATABASE, JAPANESE_FONT, LAUNCHER, SERVER_ROOT } from '../../server/src/lib/paths'
import { runTool, type Step } from './step'

const SHARED_INPUTS = ['server/src/lib', 'core/src', 'pnpm-lock.yaml', 'scripts/build/server.ts']
const FONT = join(SERVER_ROOT, 'node_modules', '@expo-google-fonts', 'noto-sans-jp')

async function bundleLauncher(): Promise<void> {
  rmSync(BUNDLES, { recursive: true, force: true })
  await build({
    absWorkingDir: SERVER_ROOT,
    entryPoints: {
      cli: 'src/launcher/cli.ts',
      'render-worker': 'src/lib/render/render-worker.ts',
      'pglite-worker': 'src/lib/db/pglite-worker.ts',
    },
    outdir: BUNDLES,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // What the installed package depends on stays outside; everything else is bundled.
    external: Object.keys(dependencies),
    banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url)" },
    logLevel: 'error',
  })
  copyFileSync(join(FONT, '400Regular', 'NotoSansJP_400Regular.ttf'), JAPANESE_FONT)
  copyFileSync(join(FONT, 'LICENSE_FONT'), `${JAPANESE_FONT}.LICENSE`)
}

/** Initialising PGlite takes seconds and most of a gigabyte, so a first start unpacks this instead. */
async function packEmptyDatabase(): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'empty-database-'))
  await (await PGlite.create(folder)).close()
  mkdirSync(dirname(EMPTY_DATABASE), { recursive: true })
  await create({ file: EMPTY_DATABASE, cwd: folder, gzip: true, portable: true }, ['.'])
  rmSync(folder, { recursive: true })
}

/** All that the server needs but its routes. */
export const launcherSteps: Step[] = [
  {
    name: 'launcher',
    inputs: [...SHARED_INPUTS, 'server/src/launcher', 'stand-ins/src', 'package.json'],
    output: LAUNCHER,
    build: bundleLauncher,
  },
  {
    name: 'empty database',
    inputs: ['server/node_modules/@electric-sql/pglite/package.json'],
    output: EMPTY_DATABASE,
    build: packEmptyDatabase,
  },
]

export const serverSteps: Step[] = [
  {
    name: 'API routes',
    inputs: [...SHARED_INPUTS, 'server/src/app', 'server/next.config.js'],
    output: join(SERVER_ROOT, '.next', 'BUILD_ID'),
    build: () => runTool('server', 'next', ['build'], { NEXT_TELEMETRY_DISABLED: '1', NODE_ENV: 'production' }),
  },
  ...launcherSteps,
]

#!/usr/bin/env node
// The weather-chart-viewer command.
import { parseArgs } from 'node:util'

import { version } from '../../../package.json'
import { isApiError, rootCause } from '../lib/errors'
import { readChart } from '../lib/http/chart-params'
import { SURFACE_INDEX } from '../lib/sources/surface'
import { checkSources } from './check-sources'
import { serve, type Running } from './serve'
import { readSettings } from './settings'

const HELP = `Serves the Weather Chart Viewer API and web app.

Usage:
  weather-chart-viewer                          serve the live sources
  weather-chart-viewer --demo [recording]       serve sample sheets, or a recording, with no internet
  weather-chart-viewer --check-sources [id...]  try every chart's source, or those named
  weather-chart-viewer --help | --version

Settings, from the environment:
  PORT             3000, or 3001 with --demo
  HOST             127.0.0.1; 0.0.0.0 lets a phone on the same network in
  DATA_DIR         the folder of the embedded database; by default in the user's data folder
  DATABASE_URL     a PostgreSQL server to use instead
  TRUSTED_PROXIES  how many proxies stand in front and add to X-Forwarded-For; 0
  SYNC_STORAGE_MB  the most that everyone's synced reports may take together; 5120
  SOURCE_MIRROR    fetch https://host/path as $SOURCE_MIRROR/host/path, and mark it as demo data
  CLOCK_START      with a mirror only: start the server's clock at this ISO time`

const flag = { type: 'boolean' } as const
const OPTIONS = { help: { ...flag, short: 'h' }, version: flag, demo: flag, 'check-sources': flag }

function readArguments(): { mode: string | undefined; operands: string[] } {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true, strict: false })
  const [mode, second] = values.help ? ['help'] : Object.keys(values)
  const operandsAllowed = mode === 'demo' ? 1 : mode ? Infinity : 0
  const unexpected =
    (mode && !(mode in OPTIONS) ? `--${mode}` : second && `--${second}`) ?? positionals[operandsAllowed]
  if (unexpected) throw new Error(`"${unexpected}" is not understood here. See --help.`)
  return { mode, operands: positionals }
}

function closeOnSignal(starting: Promise<Running>): void {
  let closing: Promise<never> | undefined
  // A parent that holds a channel to the server, as the tests do, takes the server with it when it ends.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect']) {
    process.on(signal, () => (closing ??= starting.then(({ close }) => close()).then(() => process.exit(0), fail)))
  }
}

async function warnIfOutOfReach({ services }: Running): Promise<void> {
  const failure = await services.upstream.get(SURFACE_INDEX).catch((error: unknown) => error)
  if (!isApiError(failure)) return
  console.error(
    'The chart sources are out of reach, so only stored charts can be served; `npx --yes pnpm@10 demo` (or --demo) works with no internet.',
  )
}

function fail(error: unknown): never {
  console.error(rootCause(error))
  process.exit(1)
}

async function main(): Promise<void> {
  const { mode, operands } = readArguments()
  if (mode === 'help') return console.log(HELP)
  if (mode === 'version') return console.log(version)
  if (mode === 'check-sources') {
    process.exitCode = await checkSources(readSettings(process.env), operands[0] ? operands.map(readChart) : undefined)
    return
  }
  const settings =
    mode === 'demo' ? await (await import('./demo')).demoSettings(process.env, operands[0]) : readSettings(process.env)
  const starting = serve(settings, { isReloading: process.env.RELOAD_ROUTES === '1' })
  closeOnSignal(starting)
  const running = await starting
  console.log(`Weather Chart Viewer${running.services.isDemo ? ' (demo data)' : ''} is at ${running.url}`)
  if (mode !== 'demo') await warnIfOutOfReach(running)
}

// Unheard, a write to a closed log is thrown, Next.js logs that, and the two go round for ever.
for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {})

main().catch(fail)

// One life of the development server: builds the launcher, and runs the demo with its routes compiled from source.
import { fork } from 'node:child_process'

import { LAUNCHER } from '../../server/src/lib/paths'
import { launcherSteps } from '../build/server'
import { buildIfChanged } from '../build/step'

await Promise.all(launcherSteps.map(buildIfChanged))
const env = { ...process.env, RELOAD_ROUTES: '1' }
const server = fork(LAUNCHER, ['--demo', ...process.argv.slice(2)], { env, execArgv: [] })
// Staying until the server has gone keeps the next one from finding its port taken.
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => server.kill())

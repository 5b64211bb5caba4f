// Runs the server on demo data and the app beside it, each reloading as its source changes.
import { spawn } from 'node:child_process'
import { join } from 'node:path'

import { landStep } from './build/land'
import { buildIfChanged, ROOT } from './build/step'

// Next.js reloads the routes by itself. A change to what the launcher holds restarts the server.
const RESTART_ON = ['server/src/lib', 'server/src/launcher', 'server/migrations', 'core/src', 'stand-ins/src']

// Expo would otherwise rewrite the app's tsconfig.json.
const QUIET_EXPO = { EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' }
const PORT = process.env.PORT || '3000'
const env = { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${PORT}`, ...QUIET_EXPO, ...process.env, PORT }

const run = (folder: string, tool: string, args: string[], stdin: 'inherit' | 'ignore'): ReturnType<typeof spawn> =>
  spawn(join(ROOT, folder, 'node_modules', '.bin', tool), args, {
    cwd: join(ROOT, folder),
    env,
    stdio: [stdin, 'inherit', 'inherit'],
    shell: process.platform === 'win32',
  })

await buildIfChanged(landStep)

const watching = ['watch', '--clear-screen=false', ...RESTART_ON.map((folder) => `--include=${folder}/**`)]
const children = [
  run('.', 'tsx', [...watching, 'scripts/dev/server.ts', ...process.argv.slice(2)], 'ignore'),
  run('mobile', 'expo', ['start'], 'inherit'),
]

function stopBoth(): void {
  for (const child of children) child.kill()
}
for (const child of children) child.on('exit', stopBoth)
process.on('SIGTERM', stopBoth)

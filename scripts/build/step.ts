// A build step, which runs only when the content of its inputs has changed.
import { execFile } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

import { globSync } from 'tinyglobby'

export const ROOT = fileURLToPath(new URL('../..', import.meta.url))

export const APP_INPUTS = [
  'mobile/**',
  'mobile/public/.well-known/*',
  '!mobile/{node_modules,dist,ios,android,test}/**',
  '!mobile/{expo-env.d.ts,*.tsbuildinfo}',
  'core/src',
  'package.json',
  'pnpm-lock.yaml',
]
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' }

export interface Step {
  name: string
  /** Globs, from the repository's root. */
  inputs: string[]
  output: string
  build: () => Promise<void>
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256')
  for (const file of globSync(inputs, { cwd: ROOT }).sort()) {
    hash.update(`${file}\0`).update(readFileSync(join(ROOT, file)))
  }
  return hash.digest('hex')
}

export async function buildIfChanged({ name, inputs, output, build }: Step): Promise<void> {
  const stamp = join(ROOT, 'node_modules', '.cache', 'built', name)
  const current = fingerprint(inputs)
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return
  console.error(`Building the ${name}…`)
  rmSync(stamp, { force: true })
  await build()
  mkdirSync(dirname(stamp), { recursive: true })
  writeFileSync(stamp, current)
}

/** Runs a workspace package's tool, which stays quiet unless it fails. */
export async function runTool(
  folder: string,
  tool: string,
  args: string[],
  env: Record<string, string>,
): Promise<void> {
  const cwd = join(ROOT, folder)
  const options = { cwd, env: { ...process.env, ...env }, maxBuffer: Infinity, shell: process.platform === 'win32' }
  await promisify(execFile)(join(cwd, 'node_modules', '.bin', tool), args, options).catch((error) => {
    throw new Error(`${error.stdout}${error.message}`)
  })
}

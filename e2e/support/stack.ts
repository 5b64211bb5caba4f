// The built server on the stand-in agency, on free loopback ports, for tests and benchmarks.
import { spawn, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

import { toIso } from '@chart-viewer/core'
import { startAgency, type Agency } from '@chart-viewer/stand-ins/agency'

function folderBesideCheckout(name: string): string | null {
  const folder = fileURLToPath(new URL(`../../../shared/${name}`, import.meta.url))
  return existsSync(join(folder, 'manifest.tsv')) ? folder : null
}

/** Renders of real charts, where this checkout has them beside it. */
export const RECORDING = folderBesideCheckout('recording')
/** The agency's own files, likewise: a timeline in `files/`, and single sheets in `sheets/`. */
export const ORIGINALS = folderBesideCheckout('originals')
/** By this time every file of the originals' timeline is out. */
export const ORIGINALS_END = '2026-10-10T18:00:00.000Z'
export const LAUNCHER = fileURLToPath(new URL('../../server/dist/bin/cli.js', import.meta.url))

type Environment = Record<string, string>

export interface Server {
  url: string
  process: ChildProcess
  /** Everything that it has printed. */
  output: () => string
  stop: (signal?: NodeJS.Signals) => Promise<void>
}

export interface StackOptions {
  /** ISO. By default the present, or the end of the recording. */
  clockStart?: string
  recording?: boolean
  /** Plays the agency's own files. */
  originals?: boolean
  env?: Environment
}

export interface Stack {
  url: string
  agency: Agency
  dataDir: string
  /** The server that is running now. */
  server: Server
  /** Keeps the port and the data. A new time moves the agency's clock too. */
  restart: (options?: { clockStart?: string }) => Promise<void>
  stop: () => Promise<void>
}

/** Resolves once the server prints its address, and rejects with its output if it ends first. */
export function startServer(env: Environment, command = [process.execPath, LAUNCHER], cwd?: string): Promise<Server> {
  if (!env.SOURCE_MIRROR && !command.includes('--demo')) throw new Error('A test server must not use the live sources.')
  const child = spawn(command[0]!, command.slice(1), {
    cwd,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', DATABASE_URL: '', CLOCK_START: '', ...env },
    // The server stops when this channel closes, so it cannot outlive a test process that is killed.
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  })
  const kill = (): boolean => child.kill('SIGKILL')
  process.once('exit', kill)
  const ended = once(child, 'close').finally(() => process.off('exit', kill))
  const stop = async (signal: NodeJS.Signals = 'SIGTERM'): Promise<void> => {
    child.kill(signal)
    await ended
  }
  let output = ''
  return new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream!.setEncoding('utf8').on('data', (text: string) => {
        output += text
        const url = / is at (http:\S+)\n/.exec(output)?.[1]
        if (url) resolve({ url, process: child, output: () => output, stop })
      })
    }
    ended.then(() => reject(new Error(output)), reject)
  })
}

export async function startStack({ clockStart, recording, originals, env = {} }: StackOptions = {}): Promise<Stack> {
  const folder = originals ? ORIGINALS : recording ? RECORDING : undefined
  if (folder === null) throw new Error('The real charts are not here: skip this test when their folder is null.')
  const agency = await startAgency({ recording: folder, clockStart })
  const dataDir = env.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'chart-stack-'))
  const launch = (port: string): Promise<Server> =>
    startServer({ SOURCE_MIRROR: agency.url, CLOCK_START: toIso(agency.now()), DATA_DIR: dataDir, PORT: port, ...env })
  const clearUp = async (): Promise<void> => {
    await agency.close()
    if (!env.DATA_DIR) rmSync(dataDir, { recursive: true, force: true })
  }

  const server = await launch('0').catch(async (error: unknown) => {
    await clearUp()
    throw error
  })
  const stack: Stack = {
    url: server.url,
    agency,
    dataDir,
    server,
    async restart(options = {}) {
      await stack.server.stop()
      if (options.clockStart) agency.setClock(options.clockStart)
      stack.server = await launch(new URL(stack.url).port)
    },
    async stop() {
      await stack.server.stop()
      await clearUp()
    },
  }
  return stack
}

// Runs a browser in a home folder of its own, and leaves neither a process nor a file behind.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { onTestFinished } from 'vitest'

/** Runs a shell command until the present test ends, and returns its `$HOME`. */
export async function runDuringTest(command: string, variables: Record<string, string>): Promise<string> {
  const home = await mkdtemp(join(tmpdir(), 'chart-browser-'))
  // There is no desktop, and no proxy is inherited.
  const desktop = { LANG: 'C.UTF-8', DBUS_SESSION_BUS_ADDRESS: 'disabled:', NO_AT_BRIDGE: '1' }
  const env = { PATH: process.env.PATH, HOME: home, TMPDIR: home, ...desktop, ...variables }
  // The shell ends its own process group when its input closes, so nothing outlives a test process that is killed.
  const script = `(${command}) & read -r _; kill 0`
  const shell = spawn('sh', ['-c', script], { detached: true, env, stdio: ['pipe', 'pipe', 'ignore'] })
  // Its output closes once every process that shares it has ended.
  const ended = once(shell, 'close')
  shell.stdout.resume()
  onTestFinished(async () => {
    shell.stdin.end()
    await ended
    await rm(home, { recursive: true, force: true, maxRetries: 5 })
  })
  return home
}

// Debian's Firefox, driven through Marionette, its built-in WebDriver. Debian has no geckodriver, and Playwright needs its own build.
import { once } from 'node:events'
import { readFile } from 'node:fs/promises'
import { connect } from 'node:net'
import { join } from 'node:path'

import { vi } from 'vitest'

import { runDuringTest } from './processes'
import { PATIENCE, tabOver, WINDOW, type Send, type Tab } from './tab'

/** With no names resolved and no proxy, Firefox's own services cannot leave this machine. */
const LOOPBACK_ONLY = {
  'network.dns.disabled': true,
  'network.proxy.type': 0,
  'network.trr.mode': 5,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'dom.push.connection.enabled': false,
  'datareporting.policy.dataSubmissionEnabled': false,
  'services.settings.server': 'data:,#remote-settings-dummy/v1',
}
const COMMANDS = {
  url: 'Navigate',
  'execute/sync': 'ExecuteScript',
  actions: 'PerformActions',
}

/** A message is its length in bytes, a colon, and JSON. */
async function connectTo(port: number): Promise<<Result>(name: string, body?: object) => Promise<Result>> {
  const socket = connect(port, '127.0.0.1')
  await once(socket, 'connect')
  const chunks = socket.on('error', () => undefined)[Symbol.asyncIterator]()
  async function receive(): Promise<string> {
    let bytes = Buffer.alloc(0)
    for (;;) {
      const { value, done } = await chunks.next()
      if (done) throw new Error('Firefox has closed its connection.')
      bytes = Buffer.concat([bytes, value])
      const start = bytes.indexOf(':') + 1
      if (start > 0 && bytes.length - start >= parseInt(bytes.toString('ascii', 0, start)))
        return bytes.toString('utf8', start)
    }
  }
  // Firefox speaks first, with its version.
  await receive()
  return async (name, body = {}) => {
    const message = JSON.stringify([0, 1, `WebDriver:${name}`, body])
    socket.write(`${Buffer.byteLength(message)}:${message}`)
    const [, , error, result] = JSON.parse(await receive())
    if (error) throw new Error(`Firefox: ${error.error}: ${error.message}`)
    return result?.value
  }
}

export async function openFirefox(preferences: Record<string, boolean> = {}): Promise<Tab> {
  const lines = Object.entries({ ...LOOPBACK_ONLY, 'marionette.port': 0, ...preferences }).map(
    ([name, value]) => `user_pref("${name}", ${JSON.stringify(value)});`,
  )
  const home = await runDuringTest(
    'printf %s "$PREFERENCES" > "$HOME/user.js" && firefox-esr --headless --marionette --profile "$HOME"',
    { PREFERENCES: lines.join('\n'), MOZ_DISABLE_NONLOCAL_CONNECTIONS: '1', MOZ_CRASHREPORTER_DISABLE: '1' },
  )
  const portFile = join(home, 'MarionetteActivePort')
  const command = await vi.waitFor(async () => connectTo(Number(await readFile(portFile, 'utf8'))), PATIENCE)
  await command('NewSession', { timeouts: { script: PATIENCE.timeout } })
  await command('SetWindowRect', WINDOW)
  const send: Send = (name, body) => command(COMMANDS[name], body)
  return tabOver(send)
}

// Debian's WebKitGTK on a virtual screen, driven through WebDriver's HTTP protocol.
import { once } from 'node:events'
import { createServer, type AddressInfo } from 'node:net'
import { fileURLToPath } from 'node:url'

import { vi } from 'vitest'

import { findProgram } from '../support/programs'
import { runDuringTest } from './processes'
import { PATIENCE, tabOver, WINDOW, type Tab } from './tab'

const WINDOW_SCRIPT = fileURLToPath(new URL('webkitWindow.js', import.meta.url))

/** The driver cannot be asked to pick one. */
async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  await once(server.close(), 'close')
  return port
}

async function command<Result>(url: string, body?: object): Promise<Result> {
  const reply = await fetch(url, body && { method: 'POST', body: JSON.stringify(body) })
  const { value } = await reply.json()
  if (!reply.ok) throw new Error(`WebKit: ${value.error}: ${value.message}`)
  return value
}

export async function openWebKit(mode: 'normal' | 'private'): Promise<Tab> {
  const port = await freePort()
  // The machine may have no network but loopback, and has no graphics card.
  const variables = { GIO_USE_NETWORK_MONITOR: 'base', WEBKIT_DISABLE_COMPOSITING_MODE: '1' }
  await runDuringTest(`xvfb-run -a WebKitWebDriver --port=${port}`, variables)
  const driver = `http://127.0.0.1:${port}`
  await vi.waitFor(() => command(`${driver}/status`), PATIENCE)
  const args = [WINDOW_SCRIPT, mode, String(WINDOW.width), String(WINDOW.height)]
  const alwaysMatch = {
    'webkitgtk:browserOptions': { binary: findProgram('gjs'), args },
    timeouts: { script: PATIENCE.timeout },
  }
  const { sessionId } = await command<{ sessionId: string }>(`${driver}/session`, { capabilities: { alwaysMatch } })
  return tabOver((name, body) => command(`${driver}/session/${sessionId}/${name}`, body))
}

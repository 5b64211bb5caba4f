// Debian's WebKitGTK on a virtual screen, driven through WebDriver's HTTP protocol.
import { fileURLToPath } from 'node:url'

import { freePort } from '@chart-viewer/stand-ins/port'
import { vi } from 'vitest'

import { findProgram } from '../support/programs'
import { runDuringTest } from './processes'
import { PATIENCE, tabOver, WINDOW, type Tab } from './tab'

const WINDOW_SCRIPT = fileURLToPath(new URL('webkitWindow.js', import.meta.url))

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

// The two files that let a set's link open the phone app, as the publisher adds them to the web app.
import { once } from 'node:events'
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { expect, onTestFinished, test } from 'vitest'

import { webApp } from '@/launcher/web-app'

async function serveWebApp(wellKnownFile?: string) {
  const folder = mkdtempSync(join(tmpdir(), 'web-app-'))
  mkdirSync(join(folder, '.well-known'))
  writeFileSync(join(folder, 'index.html'), '<!doctype html>')
  if (wellKnownFile) writeFileSync(join(folder, '.well-known', wellKnownFile), '{"claimed":true}')
  const server = createServer(webApp(folder)).listen(0, '127.0.0.1')
  await once(server, 'listening')
  onTestFinished(() => {
    server.close()
    rmSync(folder, { recursive: true })
  })
  return `http://127.0.0.1:${server.address().port}`
}

test.each(['apple-app-site-association', 'assetlinks.json'])('%s is JSON, or not found', async (name) => {
  const reply = await fetch(`${await serveWebApp(name)}/.well-known/${name}`, { redirect: 'error' })
  expect([reply.headers.get('content-type'), await reply.json()]).toEqual(['application/json', { claimed: true }])
  expect((await fetch(`${await serveWebApp()}/.well-known/${name}`)).status).toBe(404)
})

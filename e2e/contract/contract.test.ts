import { createFakeApi } from '@chart-viewer/stand-ins/fake-api'
import { canRunPostgres } from '@chart-viewer/stand-ins/postgres'
import { beforeAll, describe, vi } from 'vitest'

import { transportTo, type Transport } from '../support/apiClient'
import { startCluster } from '../support/cluster'
import { startStack } from '../support/stack'
import { chartContract } from './charts'
import { syncContract } from './sync'
import { weatherContract } from './weather'

vi.setConfig({ testTimeout: 120_000 })

const NOW = '2026-01-21T07:00:00.000Z'

function contract(start: () => Promise<{ transport: Transport; stop?: () => Promise<void> }>) {
  let running: Transport
  beforeAll(async () => {
    const { transport, stop } = await start()
    running = transport
    return stop
  }, 600_000)
  for (const part of [chartContract, syncContract, weatherContract]) part((path, init) => running(path, init))
}

describe('the fake', () =>
  contract(async () => {
    const fake = createFakeApi({ now: () => Date.parse(NOW) })
    return { transport: (path, init) => fake.handle(new Request(`http://localhost/api${path}`, init)) }
  }))

describe('the server on PGlite', () =>
  contract(async () => {
    const { url, stop } = await startStack({ clockStart: NOW })
    return { transport: transportTo(url), stop }
  }))

describe.skipIf(!canRunPostgres)('two servers on PostgreSQL, called in turn', () =>
  contract(async () => {
    const { urls, stop } = await startCluster(NOW)
    return { transport: transportTo(...urls), stop }
  }),
)

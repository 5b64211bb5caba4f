// Two server processes on one real PostgreSQL.
import { toIso } from '@chart-viewer/core'
import { startPostgres, type Postgres } from '@chart-viewer/stand-ins/postgres'

import { startServer, startStack } from './stack'

export interface Cluster {
  urls: string[]
  postgres: Postgres
  stop: () => Promise<void>
}

export async function startCluster(clockStart?: string): Promise<Cluster> {
  const postgres = await startPostgres()
  const env = { DATABASE_URL: postgres.url }
  const stack = await startStack({ clockStart, env })
  const second = await startServer({ ...env, SOURCE_MIRROR: stack.agency.url, CLOCK_START: toIso(stack.agency.now()) })
  return {
    urls: [stack.url, second.url],
    postgres,
    async stop() {
      await Promise.all([second.stop(), stack.stop()])
      await postgres.close()
    },
  }
}

// A PostgreSQL server as the store.
import { drizzle } from 'drizzle-orm/node-postgres'
import pg from 'pg'

import { logFailure } from '../log'
import type { Database } from './database'

export function openPostgres(connectionString: string): Database {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 3000, query_timeout: 10_000 })
  // Unheard, a dropped connection would end the process. The pool opens another on the next query.
  pool.on('error', (error) => logFailure('PostgreSQL', error))
  pool.on('connect', (client) => client.on('error', () => {}))
  return { db: drizzle(pool), close: () => pool.end() }
}

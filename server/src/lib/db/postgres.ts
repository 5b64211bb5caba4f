// A PostgreSQL server as the store.
import { drizzle } from 'drizzle-orm/node-postgres'
import pg from 'pg'

import { logFailure } from '../log'
import type { Database } from './database'
import { isStoreFailure } from './failure'

export function openPostgres(connectionString: string): Database {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 3000,
    query_timeout: 10_000,
    // A frozen process must not hold its row locks for good.
    idle_in_transaction_session_timeout: 30_000,
  })
  // Unheard, a dropped connection would end the process. The pool opens another on the next query.
  pool.on('error', (error) => logFailure('PostgreSQL', error))
  pool.on('connect', (client) => client.on('error', () => {}))
  const db = drizzle(pool)
  // Drizzle's own version loses a connection that fails at BEGIN, and reuses one that could not roll back.
  db.transaction = async (work, config) => {
    const client = await pool.connect()
    let isBroken = false
    try {
      return await drizzle(client).transaction(work, config)
    } catch (error) {
      isBroken = isStoreFailure(error)
      throw error
    } finally {
      client.release(isBroken)
    }
  }
  return { db, close: () => pool.end() }
}

// A PostgreSQL server as the store.
import { sql } from 'drizzle-orm'
import { drizzle } from 'drizzle-orm/node-postgres'
import pg from 'pg'

import { logFailure } from '../log'
import { waitAtMost } from '../wait'
import { DATABASE_PATIENCE, isAnswering, type Database, type Db } from './database'
import { isStoreFailure } from './failure'

/** The error codes for a full disk, and for a database that is read-only, as hosts make one that is over its quota. */
const CANNOT_WRITE = ['53100', '25006']

/** PostgreSQL does not tell its free space, so this writes a table of 2 MB, which goes at the commit. */
function refusesWrites(db: Db): Promise<boolean | undefined> {
  const trial = db.execute(
    sql`CREATE TEMPORARY TABLE trial ON COMMIT DROP AS SELECT repeat('x', 1000) FROM generate_series(1, 2000)`,
  )
  const isRefusal = ({ cause }: { cause?: { code?: string } }): boolean => CANNOT_WRITE.includes(cause?.code ?? '')
  return waitAtMost(
    DATABASE_PATIENCE,
    trial.then(() => false, isRefusal),
  )
}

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
  return {
    db,
    state: async () => (!(await isAnswering(db)) ? 'down' : (await refusesWrites(db)) ? 'full' : 'up'),
    close: () => pool.end(),
  }
}

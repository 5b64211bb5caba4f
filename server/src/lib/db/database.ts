// The store as the rest of the server sees it, whether embedded or a PostgreSQL server.
import type { StatusReply } from '@chart-viewer/core'
import { sql } from 'drizzle-orm'
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core'

import { waitAtMost } from '../wait'

export const DATABASE_PATIENCE = 3000

export type Db = PgDatabase<PgQueryResultHKT>

export interface Database {
  db: Db
  state: () => Promise<StatusReply['database']>
  close: () => Promise<void>
}

export const isAnswering = async (db: Db): Promise<boolean> =>
  (await waitAtMost(DATABASE_PATIENCE, db.execute(sql`SELECT 1`))) !== undefined

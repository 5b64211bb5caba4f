// Random keys kept in the database, so that every process on it shares them.
import { randomBytes } from 'node:crypto'

import { pgTable, text } from 'drizzle-orm/pg-core'

import { bytea } from './columns'
import type { Db } from './database'

const secrets = pgTable('secrets', { name: text().primaryKey(), value: bytea().notNull() })

/** Makes the secret on first use. */
export async function loadSecret(db: Db, name: string): Promise<Buffer> {
  const [row] = await db
    .insert(secrets)
    .values({ name, value: randomBytes(32) })
    .onConflictDoUpdate({ target: secrets.name, set: { name } })
    .returning()
  return row!.value
}

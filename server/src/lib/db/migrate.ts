// Applies the SQL files in migrations/ that a database has not had yet, in the order of their names.
import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'

import { sql } from 'drizzle-orm'
import { pgTable, text } from 'drizzle-orm/pg-core'

import { MIGRATIONS } from '../paths'
import type { Db } from './database'

const migrations = pgTable('migrations', { name: text().primaryKey() })

export async function migrate(db: Db): Promise<void> {
  const files = (await readdir(MIGRATIONS)).filter((name) => name.endsWith('.sql')).sort()
  await db.transaction(async (transaction) => {
    // Processes that start together take turns.
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext('migrations'))`)
    await transaction.execute(sql`CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)`)
    const applied = (await transaction.select().from(migrations)).map(({ name }) => name)
    const unknown = applied.find((name) => !files.includes(name))
    if (unknown) throw new Error(`a newer version of the server wrote it (${unknown}); upgrade this one`)
    for (const name of files.filter((file) => !applied.includes(file))) {
      // A block lets one call carry several statements, on both drivers.
      const statements = await readFile(join(MIGRATIONS, name), 'utf8')
      await transaction.execute(sql.raw(`DO $migration$ BEGIN\n${statements}\nEND $migration$`))
      await transaction.insert(migrations).values({ name })
    }
  })
}

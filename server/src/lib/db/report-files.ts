// The table of reports' strokes and pictures. A file is named by its part and digest, and never changes.
import { and, eq, inArray, isNull, lt, notInArray, sql, sum, type SQL } from 'drizzle-orm'
import { integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'

import { bytea } from './columns'
import type { Db } from './database'

const files = pgTable('report_files', {
  space: uuid().notNull(),
  report: text().notNull(),
  name: text().notNull(),
  size: integer().notNull(),
  looseSince: timestamp('loose_since', { withTimezone: true }).defaultNow(),
  bytes: bytea().notNull(),
})

export interface Owner {
  space: string
  report: string
}

const ownedBy = ({ space, report }: Owner): SQL | undefined => and(eq(files.space, space), eq(files.report, report))

export async function readFile(db: Db, owner: Owner, name: string): Promise<Buffer | undefined> {
  const [row] = await db
    .select({ bytes: files.bytes })
    .from(files)
    .where(and(ownedBy(owner), eq(files.name, name)))
  return row?.bytes
}

export async function fileNames(db: Db, owner: Owner): Promise<string[]> {
  return (await db.select({ name: files.name }).from(files).where(ownedBy(owner))).map(({ name }) => name)
}

export async function bytesStored(db: Db, space: string): Promise<number> {
  const [row] = await db
    .select({ total: sum(files.size) })
    .from(files)
    .where(eq(files.space, space))
  return Number(row?.total ?? 0)
}

export async function writeFile(db: Db, owner: Owner, name: string, bytes: Buffer): Promise<void> {
  await db.insert(files).values({ ...owner, name, size: bytes.length, bytes })
}

/** Drops the files of the replaced revision. Loose ones stay: another device may be about to name them. */
export async function keepFiles(db: Db, owner: Owner, names: string[]): Promise<void> {
  await db.delete(files).where(and(ownedBy(owner), isNull(files.looseSince), notInArray(files.name, names)))
  await db
    .update(files)
    .set({ looseSince: null })
    .where(and(ownedBy(owner), inArray(files.name, names)))
}

/** Uploads that no report came to name. */
export async function dropAbandonedFiles(db: Db, space: string): Promise<void> {
  await db.delete(files).where(and(eq(files.space, space), lt(files.looseSince, sql`now() - interval '1 day'`)))
}

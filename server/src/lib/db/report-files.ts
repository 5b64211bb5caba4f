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

const named = (owner: Owner, name: string): SQL | undefined => and(ownedBy(owner), eq(files.name, name))

/** The column is stored uncompressed, so a slice is read without the rest. `size` is the whole file's. */
export async function readSlice(
  db: Db,
  owner: Owner,
  name: string,
  [start, length]: [number, number],
): Promise<{ size: number; bytes: Buffer } | undefined> {
  const slice = sql`substr(${files.bytes}, ${start + 1}, ${length})`.mapWith(files.bytes)
  const [row] = await db.select({ size: files.size, bytes: slice }).from(files).where(named(owner, name))
  return row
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
const isAbandoned = lt(files.looseSince, sql`now() - interval '1 day'`)

export async function spacesWithAbandonedFiles(db: Db): Promise<string[]> {
  return (await db.selectDistinct({ space: files.space }).from(files).where(isAbandoned)).map(({ space }) => space)
}

export async function dropAbandonedFiles(db: Db, space: string): Promise<void> {
  await db.delete(files).where(and(eq(files.space, space), isAbandoned))
}

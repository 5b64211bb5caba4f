// The tables of sync keys, each of which owns a space of reports, and of the installs that have joined them.
import { createHash, randomUUID } from 'node:crypto'

import { and, desc, eq, notInArray, sql, sum } from 'drizzle-orm'
import { bigint, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'

import { bytea } from './columns'
import type { Db } from './database'

const spaces = pgTable('sync_spaces', {
  id: uuid().primaryKey(),
  keyHash: bytea('key_hash').notNull(),
  position: integer().notNull().default(0),
  /** Kept by triggers: see the migration that adds it. */
  bytes: bigint({ mode: 'number' }).notNull().default(65_536),
})

export type Space = typeof spaces.$inferSelect

const members = pgTable('sync_members', {
  space: uuid().notNull(),
  install: text().notNull(),
  joinedAt: timestamp('joined_at', { withTimezone: true }).notNull().defaultNow(),
})

/** An install that is dropped simply joins again. */
const MAX_MEMBERS = 100

// A key is 120 random bits, so a fast hash is enough.
const hashOf = (key: string): Buffer => createHash('sha256').update(key).digest()

export async function findSpace(db: Db, key: string): Promise<string | undefined> {
  const [row] = await db
    .select({ id: spaces.id })
    .from(spaces)
    .where(eq(spaces.keyHash, hashOf(key)))
  return row?.id
}

export async function findJoinedSpace(db: Db, key: string, install: string): Promise<string | undefined> {
  const [row] = await db
    .select({ id: spaces.id })
    .from(spaces)
    .innerJoin(members, and(eq(members.space, spaces.id), eq(members.install, install)))
    .where(eq(spaces.keyHash, hashOf(key)))
  return row?.id
}

/** Makes the space if there is none. */
export function joinSpace(db: Db, key: string, install: string): Promise<void> {
  return db.transaction(async (transaction) => {
    const keyHash = hashOf(key)
    const [row] = await transaction
      .insert(spaces)
      .values({ id: randomUUID(), keyHash })
      .onConflictDoUpdate({ target: spaces.keyHash, set: { keyHash } })
      .returning({ id: spaces.id })
    const space = row!.id
    await transaction.insert(members).values({ space, install }).onConflictDoNothing()
    const newest = transaction
      .select({ install: members.install })
      .from(members)
      .where(eq(members.space, space))
      .orderBy(desc(members.joinedAt))
      .limit(MAX_MEMBERS)
    await transaction.delete(members).where(and(eq(members.space, space), notInArray(members.install, newest)))
  })
}

/** Its members, reports, files and history go with it. */
export async function deleteSpace(db: Db, key: string): Promise<void> {
  await db.delete(spaces).where(eq(spaces.keyHash, hashOf(key)))
}

/** Holds the space's row until the transaction ends, and gives it if it still exists. */
export async function lockSpace(transaction: Db, space: string): Promise<Space | undefined> {
  const [row] = await transaction.select().from(spaces).where(eq(spaces.id, space)).for('update')
  return row
}

/** What all spaces count for against the server's cap. */
export async function allBytes(db: Db): Promise<number> {
  const [row] = await db.select({ total: sum(spaces.bytes) }).from(spaces)
  return Number(row?.total ?? 0)
}

/** Whoever asks next, in any process, waits until this transaction has ended. */
export async function lockAllBytes(transaction: Db): Promise<number> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext('sync storage'))`)
  return allBytes(transaction)
}

/** Taken under the lock, so positions commit in order whichever process takes them. */
export async function nextPosition(transaction: Db, space: string): Promise<number> {
  const [row] = await transaction
    .update(spaces)
    .set({ position: sql`${spaces.position} + 1` })
    .where(eq(spaces.id, space))
    .returning({ position: spaces.position })
  return row!.position
}

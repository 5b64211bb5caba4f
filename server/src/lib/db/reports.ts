// The table of each report's latest change, and the history that tells a true cursor from one of a lost past.
import { randomBytes } from 'node:crypto'

import { idOfChange, type Change } from '@chart-viewer/core/sync'
import { and, count, eq, gt, lt, notInArray, sql } from 'drizzle-orm'
import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import type { Db } from './database'

const reports = pgTable('reports', {
  space: uuid().notNull(),
  id: text().notNull(),
  position: integer().notNull(),
  deleted: boolean().notNull(),
  change: text().notNull(),
})

const history = pgTable('sync_history', {
  space: uuid().notNull(),
  position: integer().notNull(),
  tag: text().notNull(),
})

/** A device whose cursor is older lists everything again, and loses nothing. */
const HISTORY_KEPT = 1000

/** A restored backup gives old positions to new changes, but not their random tags. */
export interface Cursor {
  position: number
  tag: string
}

export async function isInHistory(db: Db, space: string, { position, tag }: Cursor): Promise<boolean> {
  return (
    (await db.$count(history, and(eq(history.space, space), eq(history.position, position), eq(history.tag, tag)))) > 0
  )
}

export async function changesAfter(
  db: Db,
  space: string,
  position: number,
  limit: number,
): Promise<(Cursor & { change: Change })[]> {
  const rows = await db
    .select({ change: reports.change, position: reports.position, tag: history.tag })
    .from(reports)
    .innerJoin(history, and(eq(history.space, reports.space), eq(history.position, reports.position)))
    .where(and(eq(reports.space, space), gt(reports.position, position)))
    .orderBy(reports.position)
    .limit(limit)
  return rows.map((row) => ({ ...row, change: JSON.parse(row.change) }))
}

export async function readChange(db: Db, space: string, id: string): Promise<Change | undefined> {
  const [row] = await db
    .select({ change: reports.change })
    .from(reports)
    .where(and(eq(reports.space, space), eq(reports.id, id)))
  return row && JSON.parse(row.change)
}

export async function countRecords(db: Db, space: string): Promise<{ all: number; live: number }> {
  const [row] = await db
    .select({ all: count(), live: count(sql`nullif(${reports.deleted}, true)`) })
    .from(reports)
    .where(eq(reports.space, space))
  return row!
}

export async function writeChange(transaction: Db, space: string, position: number, change: Change): Promise<void> {
  const latest = { position, deleted: 'deleted' in change, change: JSON.stringify(change) }
  await transaction.insert(history).values({ space, position, tag: randomBytes(8).toString('hex') })
  await transaction
    .insert(reports)
    .values({ space, id: idOfChange(change), ...latest })
    .onConflictDoUpdate({ target: [reports.space, reports.id], set: latest })
  if (position % HISTORY_KEPT !== 0) return
  const inUse = transaction.select({ position: reports.position }).from(reports).where(eq(reports.space, space))
  const isOld = lt(history.position, position - HISTORY_KEPT)
  await transaction.delete(history).where(and(eq(history.space, space), isOld, notInArray(history.position, inUse)))
}

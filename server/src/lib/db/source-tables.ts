// What the processes on one database tell each other about the sources. Demo and real never see each other.
import { and, eq, sql } from 'drizzle-orm'
import { boolean, pgTable, text, timestamp } from 'drizzle-orm/pg-core'

import type { PauseStore } from '../upstream/host-pace'
import type { Db } from './database'
import { despiteDatabase } from './failure'

const records = pgTable('chart_records', {
  demo: boolean().notNull(),
  chartId: text('chart_id').notNull(),
  record: text().notNull(),
})

const pauses = pgTable('host_pauses', {
  demo: boolean().notNull(),
  host: text().notNull(),
  until: timestamp({ withTimezone: true }).notNull(),
})

export interface RecordTable {
  /** Null where the chart has none yet. */
  read: (chartId: string) => Promise<string | null>
  write: (chartId: string, record: string) => Promise<void>
}

export const recordTable = (db: Db, demo: boolean): RecordTable => ({
  async read(chartId) {
    const [row] = await db
      .select()
      .from(records)
      .where(and(eq(records.demo, demo), eq(records.chartId, chartId)))
    return row?.record ?? null
  },
  async write(chartId, record) {
    await db
      .insert(records)
      .values({ demo, chartId, record })
      .onConflictDoUpdate({ target: [records.demo, records.chartId], set: { record: sql`excluded.record` } })
  },
})

export const pauseTable = (db: Db, demo: boolean): PauseStore => ({
  async read(host) {
    const query = db
      .select()
      .from(pauses)
      .where(and(eq(pauses.demo, demo), eq(pauses.host, host)))
    return (await despiteDatabase(host, query))?.[0]?.until.getTime()
  },
  async write(host, until) {
    const later = sql`greatest(${pauses.until}, excluded.until)`
    const query = db
      .insert(pauses)
      .values({ demo, host, until: new Date(until) })
      .onConflictDoUpdate({ target: [pauses.demo, pauses.host], set: { until: later } })
    await despiteDatabase(host, query)
  },
})

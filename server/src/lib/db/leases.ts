// Lets the processes on one PostgreSQL take turns. A lease runs out soon after its holder dies, and holds no connection.
import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'

import { and, eq, sql } from 'drizzle-orm'
import { pgTable, text, timestamp } from 'drizzle-orm/pg-core'

import type { Db } from './database'
import { despiteDatabase } from './failure'

const LEASE_END = sql`now() + interval '10 seconds'`
const RENEW_EVERY = 2500
const ASK_EVERY = 150

const leases = pgTable('leases', {
  name: text().primaryKey(),
  holder: text().notNull(),
  until: timestamp({ withTimezone: true }).notNull(),
})

export type WithLease = <Result>(name: string, work: () => Promise<Result>) => Promise<Result>

/** For a database that only one process can open. */
export const withoutLease: WithLease = (_name, work) => work()

/** While the database is down, the work goes ahead without a lease. */
export const leasesIn =
  (db: Db): WithLease =>
  async (name, work) => {
    const holder = randomUUID()
    const own = and(eq(leases.name, name), eq(leases.holder, holder))
    const take = db
      .insert(leases)
      .values({ name, holder, until: LEASE_END })
      .onConflictDoUpdate({
        target: leases.name,
        set: { holder, until: LEASE_END },
        setWhere: sql`${leases.until} < now()`,
      })
      .returning()
    while ((await despiteDatabase(name, take))?.length === 0) await sleep(ASK_EVERY)
    const renew = db.update(leases).set({ until: LEASE_END }).where(own)
    const renewing = setInterval(() => void despiteDatabase(name, renew), RENEW_EVERY).unref()
    try {
      return await work()
    } finally {
      clearInterval(renewing)
      await despiteDatabase(name, db.delete(leases).where(own))
    }
  }

// The table of rendered pictures. Demo and real pictures never see each other.
import { toIso, type ImageSize, type Issue } from '@chart-viewer/core'
import { and, eq, notInArray, sql, type SQL } from 'drizzle-orm'
import { boolean, pgTable, text, timestamp } from 'drizzle-orm/pg-core'

import { bytea } from './columns'
import type { Db } from './database'

const images = pgTable('chart_images', {
  demo: boolean().notNull(),
  chartId: text('chart_id').notNull(),
  issueTime: timestamp('issue_time', { withTimezone: true }).notNull(),
  size: text().$type<ImageSize>().notNull(),
  revision: text().notNull(),
  publishedAt: timestamp('published_at', { withTimezone: true }).notNull(),
  bytes: bytea().notNull(),
})

export type Pictures = Partial<Record<ImageSize, Buffer>>

export class ChartImages {
  constructor(
    private readonly db: Db,
    private readonly demo: boolean,
  ) {}

  /** The issues whose full picture is stored. */
  async issues(chartId: string): Promise<Issue[]> {
    const rows = await this.db
      .select({ issueTime: images.issueTime, publishedAt: images.publishedAt, revision: images.revision })
      .from(images)
      .where(and(this.ofChart(chartId), eq(images.size, 'full')))
    return rows.map(({ issueTime, publishedAt, revision }) => ({
      issueTimeUtc: toIso(issueTime.getTime()),
      publishedAt: toIso(publishedAt.getTime()),
      revision,
    }))
  }

  async read(chartId: string, issue: Issue, size: ImageSize): Promise<Buffer | undefined> {
    const sameIssue = and(eq(images.issueTime, new Date(issue.issueTimeUtc)), eq(images.revision, issue.revision))
    const [row] = await this.db
      .select({ bytes: images.bytes })
      .from(images)
      .where(and(this.ofChart(chartId), sameIssue, eq(images.size, size)))
    return row?.bytes
  }

  /** Replaces the given sizes of one issue in one statement, so that they cannot come to disagree. */
  async write(chartId: string, issue: Issue, pictures: Pictures): Promise<void> {
    const row = {
      demo: this.demo,
      chartId,
      issueTime: new Date(issue.issueTimeUtc),
      publishedAt: new Date(issue.publishedAt),
      revision: issue.revision,
    }
    await this.db
      .insert(images)
      .values(Object.entries(pictures).map(([size, bytes]) => ({ ...row, size: size as ImageSize, bytes })))
      .onConflictDoUpdate({
        target: [images.demo, images.chartId, images.issueTime, images.size],
        set: { revision: row.revision, publishedAt: row.publishedAt, bytes: sql`excluded.bytes` },
      })
  }

  async keepOnly(chartId: string, issues: Issue[]): Promise<void> {
    const times = issues.map(({ issueTimeUtc }) => new Date(issueTimeUtc))
    await this.db.delete(images).where(and(this.ofChart(chartId), notInArray(images.issueTime, times)))
  }

  private ofChart(chartId: string): SQL | undefined {
    return and(eq(images.demo, this.demo), eq(images.chartId, chartId))
  }
}

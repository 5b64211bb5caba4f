// What the stand-in's parts share: the hosts, a published file, and publication timetables.
import { CHARTS, DAY, HOUR, MINUTE } from '@chart-viewer/core'

import { encode, type Format } from '../sheets/encode'
import type { Layout } from '../sheets/layouts'
import { sampleSheet } from '../sheets/sample'

export const WWW = 'https://www.jma.go.jp'
export const DATA = 'https://www.data.jma.go.jp'

export interface Published {
  modified: number
  /** The time that is stamped on a sheet. */
  stamp?: number
  /** The time of making that the file states inside itself, where the agency's does. */
  made?: number
  /** Drawn only for a GET. */
  bytes: () => Promise<Uint8Array> | Uint8Array
}

/** What one part of the site holds at an address at a moment, if anything. */
export type Section = (url: string, now: number) => Published | undefined

export const at = (hour: number, minute = 0): number => hour * HOUR + minute * MINUTE

/** Periods start at the epoch, which is 00:00 UTC on a Thursday. */
export interface Timetable {
  period: number
  runs: { offset: number; delay: number }[]
  /** How long before its publication a file is made. Given only where the agency's files state that time. */
  upload?: number
}
export interface Edition {
  time: number
  published: number
  made?: number
}

export const every = (period: number, offset = 0, delay = 0): Timetable => ({ period, runs: [{ offset, delay }] })

export const daily = (hours: number[], delay: number): Timetable => ({
  period: DAY,
  runs: hours.map((hour) => ({ offset: at(hour), delay })),
})

export function latestEdition({ period, runs, upload }: Timetable, now: number): Edition {
  return runs
    .map(({ offset, delay }) => {
      const time = Math.floor((now - delay - offset) / period) * period + offset
      return { time, published: time + delay, made: upload === undefined ? undefined : time + delay - upload }
    })
    .reduce((newest, edition) => (edition.time > newest.time ? edition : newest))
}

/** The newest edition and those up to `span` before it, oldest first. */
export function recentEditions(timetable: Timetable, now: number, span: number): Edition[] {
  const newest = latestEdition(timetable, now)
  const editions: Edition[] = []
  for (let edition = newest; edition.time >= newest.time - span;) {
    editions.unshift(edition)
    edition = latestEdition(timetable, edition.published - 1)
  }
  return editions
}

export const idsFrom = (prefix: string): string[] => CHARTS.map(({ id }) => id).filter((id) => id.startsWith(prefix))

export const sheetFile = (
  url: string,
  id: string,
  { time, published, made }: Edition,
  layout: Layout,
  note = '',
): Published => ({
  modified: published,
  stamp: time,
  made,
  bytes: () => encode(url.slice(-3).toLowerCase() as Format, sampleSheet(id, time, layout, note)),
})

export const textFile = (modified: number, content: string): Published => ({
  modified,
  bytes: () => Buffer.from(content),
})

export const jsonFile = (modified: number, content: unknown): Published => textFile(modified, JSON.stringify(content))

export const inJapanTime = (time: number): string => `${new Date(time + at(9)).toISOString().slice(0, 19)}+09:00`

// The surface charts: an index names small pictures, and most have a large PDF elsewhere.
import { HOUR, MINUTE, spacing, toDigits, type ChartDef } from '@chart-viewer/core'
import * as z from 'zod/mini'

import { BOSAI, DATA } from '../upstream/hosts'
import { invalidSource } from '../upstream/upstream'
import { issueOf, type IssueDocument, type Listed, type Source } from './source'
import { writtenAt, type SeenFile } from './source-reader'
import { parseStamp } from './stamps'

export const SURFACE_INDEX = `${BOSAI}/weather_map/data/list.json`
const PICTURES = `${BOSAI}/weather_map/data/png`
const PDFS = `${DATA}/yoho/data/wxchart/quick`
const PUBLICATION_SLACK = 10 * MINUTE
/** A PDF is made no longer than this before the index names its issue. */
const MAKING_SLACK = HOUR

export interface IndexEntry {
  name: string
  published: number
  time: number
}

/** A name holds two stamps: the publication, then the chart's own time. */
export function parseIndexName(name: unknown): IndexEntry | null {
  if (typeof name !== 'string' || !/^[\w.-]{1,200}$/.test(name)) return null
  const [published, time] = (name.match(/(?<!\d)\d{14}(?!\d)/g) ?? []).map((stamp) => parseStamp(stamp))
  return published && time ? { name, published, time } : null
}

interface Edition extends IndexEntry {
  /** When the issue that this one corrects was published. */
  corrects: number | undefined
  nextRun: number
}
type LargeVersion = (edition: Edition) => IssueDocument

/** Keeps out the file that was at the address before this edition. */
const notBefore = ({ published, corrects = -Infinity }: Edition): Pick<IssueDocument, 'madeFrom' | 'writtenFrom'> => ({
  madeFrom: Math.max(published - MAKING_SLACK, (corrects + published) / 2),
  writtenFrom: published - PUBLICATION_SLACK,
})

export const datedPdf =
  (code: string): LargeVersion =>
  (edition) => {
    const digits = toDigits(edition.time)
    const address = `${PDFS}/${digits.slice(0, 6)}/${code}_COLOR_${digits.slice(0, 12)}.pdf`
    return edition.corrects === undefined ? { address } : { address, ...notBefore(edition) }
  }

export const overwrittenPdf =
  (code: string): LargeVersion =>
  (edition) => ({
    address: `${PDFS}/${code}_COLOR_ASIA.pdf`,
    ...notBefore(edition),
    madeTo: Math.max(edition.nextRun, edition.published + PUBLICATION_SLACK),
    writtenTo: edition.published + PUBLICATION_SLACK,
  })

/** False where the address still holds the issue before, or already holds the next. */
export function isOfIssue(file: SeenFile, { madeFrom, madeTo, writtenFrom, writtenTo }: IssueDocument): boolean {
  const [from, to = Infinity] = file.stated != null && madeFrom ? [madeFrom, madeTo] : [writtenFrom, writtenTo]
  return from === undefined || (writtenAt(file) >= from && writtenAt(file) <= to)
}

type IndexKey = `${'near' | 'asia'}.${'now' | 'ft24' | 'ft48'}`

export function surface(chart: ChartDef, indexKey: IndexKey, large?: LargeVersion): Source {
  const [area, key] = indexKey.split('.') as [string, string]
  const indexSchema = z.object({ [area]: z.object({ [key]: z.array(z.unknown()) }) })
  return {
    kind: 'index',
    address: `${SURFACE_INDEX} (${indexKey})`,
    isAmended: true,
    async list(reader) {
      const names = (await reader.json(SURFACE_INDEX, indexSchema))[area]?.[key] ?? []
      const entries = names.flatMap((name) => parseIndexName(name) ?? [])
      if (names.length > 0 && entries.length === 0) throw invalidSource(SURFACE_INDEX, 'file names of an unknown form')
      return entries.map((entry): Listed => {
        const small = `${PICTURES}/${entry.name}`
        const earlier = entries.filter(({ time, published }) => time === entry.time && published < entry.published)
        const corrects = earlier.length > 0 ? Math.max(...earlier.map(({ published }) => published)) : undefined
        return {
          issue: issueOf(chart, { ...entry, identity: entry.name }),
          files: {
            address: small,
            ...large?.({ ...entry, corrects, nextRun: entry.time + spacing(chart.schedule) }),
            small,
          },
        }
      })
    },
  }
}

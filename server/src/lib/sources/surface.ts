// The surface charts: an index names small pictures, and most have a large PDF elsewhere.
import { MINUTE, toDigits, type ChartDef } from '@chart-viewer/core'
import * as z from 'zod/mini'

import { BOSAI, DATA } from '../upstream/hosts'
import { invalidSource } from '../upstream/upstream'
import { issueOf, type IssueDocument, type Listed, type Source } from './source'
import { parseStamp } from './stamps'

export const SURFACE_INDEX = `${BOSAI}/weather_map/data/list.json`
const PICTURES = `${BOSAI}/weather_map/data/png`
const PDFS = `${DATA}/yoho/data/wxchart/quick`
const PUBLICATION_SLACK = 10 * MINUTE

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

type LargeVersion = (entry: IndexEntry, isCorrection: boolean) => IssueDocument

export const datedPdf =
  (code: string): LargeVersion =>
  ({ time, published }, isCorrection) => ({
    address: `${PDFS}/${toDigits(time).slice(0, 6)}/${code}_COLOR_${toDigits(time).slice(0, 12)}.pdf`,
    writtenFrom: isCorrection ? published - PUBLICATION_SLACK : undefined,
  })

export const overwrittenPdf =
  (code: string): LargeVersion =>
  ({ published }) => ({
    address: `${PDFS}/${code}_COLOR_ASIA.pdf`,
    writtenFrom: published - PUBLICATION_SLACK,
    writtenTo: published + PUBLICATION_SLACK,
  })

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
        const isCorrection = entries.some(({ time, published }) => time === entry.time && published < entry.published)
        return {
          issue: issueOf(chart, { ...entry, identity: entry.name }),
          files: { address: small, ...large?.(entry, isCorrection), small },
        }
      })
    },
  }
}

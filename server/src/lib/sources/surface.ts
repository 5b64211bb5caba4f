// The surface charts: an index names small pictures, and most have a large PDF elsewhere.
import { MINUTE, toDigits } from '@chart-viewer/core'
import * as z from 'zod/mini'

import { ApiError } from '../errors'
import type { RenderJob } from '../render/job'
import { DATA, WWW } from '../upstream/hosts'
import { invalidSource } from '../upstream/upstream'
import { issueOf, type Listed, type Source, type Visit } from './source'
import { parseStamp } from './stamps'

export const SURFACE_INDEX = `${WWW}/bosai/weather_map/data/list.json`
const PICTURES = `${WWW}/bosai/weather_map/data/png`
const PDFS = `${DATA}/yoho/data/wxchart/quick`
const PUBLICATION_SLACK = 10 * MINUTE
const TIME_FOR_FALLBACK = 2000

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

/** A large version's address, and whether a file modified at that moment is this entry's. */
type LargeVersion = (entry: IndexEntry, isCorrection: boolean) => { address: string; fits: (at: number) => boolean }

export const datedPdf =
  (code: string): LargeVersion =>
  ({ time, published }, isCorrection) => ({
    address: `${PDFS}/${toDigits(time).slice(0, 6)}/${code}_COLOR_${toDigits(time).slice(0, 12)}.pdf`,
    fits: (modified) => !isCorrection || modified >= published - PUBLICATION_SLACK,
  })

export const overwrittenPdf =
  (code: string): LargeVersion =>
  ({ published }) => ({
    address: `${PDFS}/${code}_COLOR_ASIA.pdf`,
    fits: (modified) => Math.abs(modified - published) <= PUBLICATION_SLACK,
  })

function listEntry(entry: IndexEntry, large: ReturnType<LargeVersion> | undefined): Listed {
  const issue = issueOf(entry.time, entry.published, entry.name)
  const fetchSmall = async ({ upstream, errand }: Visit): Promise<RenderJob> => ({
    document: (await upstream.get(`${PICTURES}/${entry.name}`, errand)).bytes,
  })
  if (!large) return { issue, fetchSmall, fetch: async (visit) => ({ issue, job: await fetchSmall(visit) }) }
  return {
    issue,
    fetchSmall,
    fetchFallback: fetchSmall,
    async fetch(visit) {
      const file = await visit.upstream.get(large.address, visit.errand, TIME_FOR_FALLBACK)
      if (large.fits(file.lastModified ?? 0)) return { issue, job: { document: file.bytes } }
      throw new ApiError('not_published', `The source's file is of another issue (${large.address}).`)
    },
  }
}

export function surface(area: 'near' | 'asia', key: 'now' | 'ft24' | 'ft48', large?: LargeVersion): Source {
  const indexSchema = z.object({ [area]: z.object({ [key]: z.array(z.unknown()) }) })
  return {
    kind: 'index',
    address: `${SURFACE_INDEX} (${area}.${key})`,
    async list({ upstream, errand }) {
      const names = (await upstream.json(SURFACE_INDEX, indexSchema, errand))[area]?.[key] ?? []
      const entries = names.flatMap((name) => parseIndexName(name) ?? [])
      if (names.length > 0 && entries.length === 0) throw invalidSource(SURFACE_INDEX, 'file names of an unknown form')
      const earliest = new Map<number, number>()
      for (const { time, published } of entries) earliest.set(time, Math.min(published, earliest.get(time) ?? Infinity))
      return entries.map((entry) => listEntry(entry, large?.(entry, entry.published !== earliest.get(entry.time))))
    },
  }
}

// Replays a recording of the agency's site: a folder with the files and a manifest.tsv of when each appeared.
import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { resolve } from 'node:path'

import { DAY, HOUR, isoTime, toMillis } from '@chart-viewer/core'
import { tsvParseRows } from 'd3-dsv'

import type { Published, Section } from './site'

const MANIFEST = 'manifest.tsv'
const COLUMNS = ['published', 'url', 'file']

export interface Recording {
  has: (url: string) => boolean
  section: Section
  lastMoment: number
  /** A sentence for each address that no chart uses. */
  notes: string[]
}

type Row = Published & { url: string; place: string }

/** Gives the `published`, `url` and `file` of each line that is not blank. */
function readLines(path: string, text: string): { place: string; cells: (string | undefined)[] }[] {
  const [headings, ...lines] = tsvParseRows(text)
    .map((cells, index) => ({ place: `Line ${index + 1} of ${path}`, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some(Boolean))
  if (!headings || lines.length === 0) throw new Error(`${path} lists no file.`)
  const names = headings.cells.map((name) => name.normalize('NFKC').toLowerCase())
  const missing = COLUMNS.find((column) => !names.includes(column))
  if (missing) {
    throw new Error(`${headings.place} has no heading "${missing}": it needs published, url and file, between tabs.`)
  }
  return lines.map(({ place, cells }) => ({ place, cells: COLUMNS.map((column) => cells[names.indexOf(column)]) }))
}

function readRow(folder: string, place: string, [published, url, file]: (string | undefined)[]): Row {
  const fault = (words: string): Error => new Error(`${place} ${words}.`)
  if (!published || !url || !file) throw fault('needs published, url and file, between tabs and under those headings')
  const time = isoTime.safeParse(published).data
  if (!time) throw fault(`has "${published}" for an ISO time with a zone, such as 2026-01-21T07:00:00Z`)
  if (!url.startsWith('https://')) throw fault(`has "${url}" for an https address`)
  if (!existsSync(resolve(folder, file))) throw fault(`names ${file}, which is not there`)
  return { modified: toMillis(time), url, place, bytes: () => readFile(resolve(folder, file)) }
}

/** An address that holds a time is on the site only for a while, and a real file can come before its sample. */
const isOnSite = (site: Section[], { url, modified }: Row): boolean =>
  [0, HOUR, 2 * DAY].some((later) => site.some((section) => section(url, modified + later)))

/** `site` has a sample at every address that a chart uses. */
export async function openRecording(folder: string, site: Section[]): Promise<Recording> {
  const path = resolve(folder, MANIFEST)
  const manifest = await readFile(path).catch(() => {
    throw new Error(`${resolve(folder)} is not a recording: it has no ${MANIFEST}.`)
  })
  const rows = readLines(path, new TextDecoder().decode(manifest)).map(({ place, cells }) =>
    readRow(folder, place, cells),
  )
  const unused = rows.filter((row) => rows.find(({ url }) => url === row.url) === row && !isOnSite(site, row))
  rows.sort((a, b) => a.modified - b.modified)
  return {
    has: (url) => rows.some((row) => row.url === url),
    section: (url, now) => rows.findLast((row) => row.url === url && row.modified <= now),
    lastMoment: Math.max(...rows.map((row) => row.modified)),
    notes: unused.map(
      ({ place, url }) => `${place} has an address that no chart uses, so its file is not shown: ${url}`,
    ),
  }
}

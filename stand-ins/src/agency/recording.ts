// Replays a recording of the agency's site: a folder with the files and a manifest.tsv of when each appeared.
import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { resolve } from 'node:path'

import { isoTime, toMillis } from '@chart-viewer/core'
import { tsvParse, type DSVRowString } from 'd3-dsv'

import type { Published, Section } from './site'

const MANIFEST = 'manifest.tsv'

export interface Recording {
  has: (url: string) => boolean
  section: Section
  lastMoment: number
}

function readRow(folder: string, row: DSVRowString, index: number): (Published & { url: string }) | null {
  if (Object.values(row).every((cell) => !cell.trim())) return null
  const [published, url, file] = ['published', 'url', 'file'].map((column) => row[column]?.trim())
  const fault = (words: string): Error => new Error(`Line ${index + 2} of ${resolve(folder, MANIFEST)} ${words}.`)
  if (!published || !url || !file) throw fault('needs published, url and file, between tabs and under those headings')
  const time = isoTime.safeParse(published).data
  if (!time) throw fault(`has "${published}" for an ISO time with a zone, such as 2026-01-21T07:00:00Z`)
  if (!url.startsWith('https://')) throw fault(`has "${url}" for an https address`)
  if (!existsSync(resolve(folder, file))) throw fault(`names ${file}, which is not there`)
  return { modified: toMillis(time), url, bytes: () => readFile(resolve(folder, file)) }
}

export async function openRecording(folder: string): Promise<Recording> {
  const manifest = await readFile(resolve(folder, MANIFEST)).catch(() => {
    throw new Error(`${resolve(folder)} is not a recording: it has no ${MANIFEST}.`)
  })
  const rows = tsvParse(new TextDecoder().decode(manifest), (row, index) => readRow(folder, row, index))
  if (rows.length === 0) throw new Error(`${resolve(folder, MANIFEST)} lists no file.`)
  rows.sort((a, b) => a.modified - b.modified)
  return {
    has: (url) => rows.some((row) => row.url === url),
    section: (url, now) => rows.findLast((row) => row.url === url && row.modified <= now),
    lastMoment: Math.max(...rows.map((row) => row.modified)),
  }
}

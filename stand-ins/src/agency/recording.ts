// Replays a recording of the agency's site: a folder with the files and a manifest.tsv of when each appeared.
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

import { toMillis } from '@chart-viewer/core'

import type { Section } from './site'

export interface Recording {
  has: (url: string) => boolean
  section: Section
  lastMoment: number
}

export async function openRecording(folder: string): Promise<Recording> {
  const manifest = await readFile(join(folder, 'manifest.tsv'), 'utf8').catch(() => {
    throw new Error(`${folder} is not a recording: it has no manifest.tsv.`)
  })
  const rows = manifest
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => {
      const [published = '', url = '', file = ''] = line.split('\t')
      return { modified: toMillis(published), url, bytes: (): Promise<Buffer> => readFile(join(folder, file)) }
    })
    .sort((a, b) => a.modified - b.modified)
  return {
    has: (url) => rows.some((row) => row.url === url),
    section: (url, now) => rows.findLast((row) => row.url === url && row.modified <= now),
    lastMoment: Math.max(...rows.map((row) => row.modified)),
  }
}

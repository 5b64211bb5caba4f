// Reading a recording's manifest as editors and spreadsheets save it.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { afterAll, expect, test } from 'vitest'

import { openRecording } from '../src/agency/recording'

const ADDRESS = 'https://www.jma.go.jp/a.png'
const TIME = '2026-01-21T11:30:00+09:00'
const HEADINGS = 'published\turl\tfile\n'

const folder = mkdtempSync(join(tmpdir(), 'recording-'))
writeFileSync(join(folder, '天気図.png'), 'picture')
afterAll(() => rmSync(folder, { recursive: true }))

function open(manifest: string) {
  writeFileSync(join(folder, 'manifest.tsv'), manifest)
  return openRecording(folder)
}

test('a mark of byte order, CRLF, quotes, blank rows and another column order change nothing', async () => {
  const recording = await open(`\uFEFFurl\tpublished\tfile\r\n\t\t\r\n"${ADDRESS}"\t${TIME} \t天気図.png\r\n  \r\n`)
  expect(recording.lastMoment).toBe(Date.parse(TIME))
  expect(String(await recording.section(ADDRESS, Date.parse(TIME))?.bytes())).toBe('picture')
})

test.each([
  [HEADINGS, /lists no file/],
  [`published,url,file\n${TIME},${ADDRESS},天気図.png`, /Line 2 .* between tabs/],
  [`${HEADINGS}2026-01-21T11:30:00\t${ADDRESS}\t天気図.png`, /Line 2 .* with a zone/],
  [`${HEADINGS}${TIME}\twww.jma.go.jp/a.png\t天気図.png`, /Line 2 .* https address/],
  [`${HEADINGS}\n${TIME}\t${ADDRESS}\tgone.png`, /Line 3 .* gone.png/],
])('%j is refused with its cause', async (manifest, cause) => {
  await expect(open(manifest)).rejects.toThrow(cause)
})

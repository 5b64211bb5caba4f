// Reading a recording's manifest as editors and spreadsheets save it.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { afterAll, expect, test } from 'vitest'

import { startAgency } from '../src/agency'
import { openRecording } from '../src/agency/recording'

const ADDRESS = 'https://www.jma.go.jp/a.png'
const TIME = '2026-01-21T11:30:00+09:00'
const HEADINGS = 'published\turl\tfile\n'

const folder = mkdtempSync(join(tmpdir(), 'recording-'))
writeFileSync(join(folder, '天気図.png'), 'picture')
afterAll(() => rmSync(folder, { recursive: true }))

function open(manifest: string) {
  writeFileSync(join(folder, 'manifest.tsv'), manifest)
  return openRecording(folder, [])
}

test('a mark of byte order, CRLF, quotes, blank rows and another column order change nothing', async () => {
  const recording = await open(`\uFEFFurl\tpublished\tfile\r\n\t\t\r\n"${ADDRESS}"\t${TIME} \t天気図.png\r\n  \r\n`)
  expect(recording.lastMoment).toBe(Date.parse(TIME))
  expect(String(await recording.section(ADDRESS, Date.parse(TIME))?.bytes())).toBe('picture')
})

test.each(['Published\tURL \t File\n', 'ｐｕｂｌｉｓｈｅｄ\tＵＲＬ　\tfile\n', `\n \n${HEADINGS}`])(
  '%j are headings',
  async (headings) => {
    expect((await open(`${headings}${TIME}\t${ADDRESS}\t天気図.png`)).has(ADDRESS)).toBe(true)
  },
)

test('an address that no chart uses is named, once', async () => {
  const line = (name: string) => `${TIME}\thttps://www.jma.go.jp/bosai/numericmap/data/nwpmap/${name}\t天気図.png\n`
  await open(HEADINGS + ['aupq35_00.pdf', 'aupq53_00.pdf', 'aupq53_00.pdf'].map(line).join(''))
  const { notes, close } = await startAgency({ recording: folder })
  await close()
  expect(notes).toEqual([expect.stringMatching(/^Line 3 .* no chart uses.*aupq53_00.pdf$/)])
})

test.each([
  [HEADINGS, /lists no file/],
  [`published,url,file\n${TIME},${ADDRESS},天気図.png`, /Line 1 .* between tabs/],
  [`\npublished\taddress\tfile\n${TIME}\t${ADDRESS}\t天気図.png`, /Line 2 .* no heading "url"/],
  [`\n${HEADINGS}${TIME}\t${ADDRESS}`, /Line 3 .* needs published, url and file/],
  [`${HEADINGS}2026-01-21T11:30:00\t${ADDRESS}\t天気図.png`, /Line 2 .* with a zone/],
  [`${HEADINGS}${TIME}\twww.jma.go.jp/a.png\t天気図.png`, /Line 2 .* https address/],
  [`${HEADINGS}\n${TIME}\t${ADDRESS}\tgone.png`, /Line 3 .* gone.png/],
])('%j is refused with its cause', async (manifest, cause) => {
  await expect(open(manifest)).rejects.toThrow(cause)
})

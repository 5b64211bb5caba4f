import { findChart } from '@chart-viewer/core'
import { sampleFile } from '@chart-viewer/stand-ins/agency'
import { findCrossing, readStamp } from '@chart-viewer/stand-ins/stamp'
import sharp from 'sharp'
import { expect, test } from 'vitest'

import { printDocument } from '../../mobile/lib/export/printHtml'
import { seriousFaults } from '../support/axe'
import { setOffline } from '../support/browser'
import { browserSuite, NOW } from '../support/suite'
import { readPdf } from './pdf'
import { download } from './steps'

const { open } = browserSuite()

// Landscape, portrait, landscape.
const PINS = ['fsas24', 'aupq35', 'asas']

const idsOn = (pages) => Promise.all(pages.map(async ({ png }) => (await readStamp(png))?.id))

test('three pins become three PNGs, and then offline a PDF of three pages in their order', async () => {
  const page = await open('/export', { pro: true, pins: PINS })
  await page.getByTestId('export-format-png').click()
  expect(await seriousFaults(page)).toEqual([])
  const pngs = await download(page, 'export-run', 3)
  for (const [index, { name, bytes }] of pngs.entries()) {
    const { id, time } = await readStamp(bytes)
    expect(id).toBe(PINS[index])
    expect(name).toBe(`DEMO_${id.toUpperCase()}_${time.slice(0, 16).replace(/[-:]/g, '')}Z.png`)
  }
  const caption = await sharp(pngs[2].bytes).extract({ left: 0, top: 2339, width: 3309, height: 300 }).toBuffer()
  expect((await sharp(caption).stats()).channels[0].min).toBeLessThan(50)

  await setOffline(page, true)
  await page.reload()
  const [pdf] = await download(page, 'export-run')
  expect(pdf.name).toMatch(/^DEMO_FSAS24_\d{8}T\d{4}Z_3-charts\.pdf$/)
  const pages = await readPdf(pdf.bytes)
  expect(await idsOn(pages)).toEqual(PINS)
  for (const [index, { text, png }] of pages.entries()) {
    expect(await findCrossing(png, '30N140E')).not.toBeNull()
    for (const words of [
      findChart(PINS[index]).code,
      'Jan 2026',
      'Demo data',
      'Cached copy',
      'Source: Japan',
      'Unofficial app',
    ]) {
      expect(text).toContain(words)
    }
  }
  await expect.poll(() => page.getByTestId('export-result').innerText()).toContain('Cached — issued 00:00 UTC, 21 Jan')
})

test("the document for a phone's printer gives one page a chart, and no blank last page", async () => {
  const page = await open('/api/health')
  async function printed(ids) {
    const pages = await Promise.all(
      ids.map(async (id) => {
        const png = Buffer.from(await sampleFile(id, NOW, 'png'))
        const caption = Array.from({ length: 9 }, () => ({ text: `<b>${id}</b>` }))
        return { picture: await sharp(png).metadata(), caption, base64: png.toString('base64') }
      }),
    )
    await page.setContent(printDocument(pages).html)
    return readPdf(await page.pdf({ preferCSSPageSize: true }))
  }
  const mixed = await printed(PINS)
  expect(await idsOn(mixed)).toEqual(PINS)
  expect(mixed[1].text).toContain('<b>aupq35</b>')
  expect(await idsOn(await printed(['asas', 'fsas24']))).toEqual(['asas', 'fsas24'])
})

import { findChart } from '@chart-viewer/core'
import { findCrossing, readStamp } from '@chart-viewer/stand-ins/stamp'
import sharp from 'sharp'
import { expect, test } from 'vitest'

import { seriousFaults } from '../support/axe'
import { pictureIn, setOffline } from '../support/browser'
import { browserSuite } from '../support/suite'
import { colourAt, readPdf, RED } from './pdf'
import { download, draw, openAnnotate, saveAs } from './steps'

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
  expect(pages.map(({ paper }) => paper)).toEqual(['842x595', '595x842', '842x595'])
  for (const [index, { text, png }] of pages.entries()) {
    expect(await findCrossing(png, '30N140E')).not.toBeNull()
    for (const words of [
      findChart(PINS[index]).code,
      'Jan 2026',
      'Demo data',
      'Cached copy',
      'Source: Japan',
      'Unofficial app',
      `${index + 1} / 3`,
    ]) {
      expect(text).toContain(words)
    }
  }
  await expect.poll(() => page.getByTestId('export-result').innerText()).toContain('Cached — issued 00:00 UTC, 21 Jan')
})

test('an overlay report keeps its layer and its ink in place in a PDF, and a long note runs on to further A4 pages', async () => {
  const page = await open('/overlay?chart=aupq35', { pro: true })
  await openAnnotate(page)
  await page.getByTestId('ink-width-4').click()
  await draw(page, [0.2, 0.75], [0.3, 0.75])
  await saveAs(page, 'Jet', Array.from({ length: 58 }, (_, index) => `Line ${index} 前線`).join('\n'))
  await page.getByTestId('toast-action').click()
  const render = await pictureIn(page, 'report-image')
  const [{ bytes }] = await download(page, 'report-export-pdf')
  // Finely, so that cutting the chart out at whole pixels does not shift it.
  const pages = await readPdf(bytes, 5)
  expect(pages.map(({ paper }) => paper)).toEqual(Array(3).fill('842x595'))
  const text = pages.map((one) => one.text).join('\n')
  expect(text.match(/Line \d+ 前線/g)).toHaveLength(58)
  expect(pages[0].text).toMatch(/Layer: AUPQ35 · 300 hPa.*Source: Japan.*Unofficial app/s)

  // The chart's own box on the page, from the matrix that places it.
  const { width, height } = await sharp(render).metadata()
  const [scale, x, y] = /q ([\d.]+) 0 0 \1 ([\d.]+) ([\d.]+) cm/.exec(bytes.toString('latin1')).slice(1).map(Number)
  const [left, top, across, down] = [x, y, width * scale, height * scale].map((points) => Math.round(points * 5))
  const chart = await sharp(pages[0].png).extract({ left, top, width: across, height: down }).toBuffer()
  expect(await colourAt(chart, 0.25, 0.75)).toEqual(RED)
  const blurred = (png) => sharp(png).resize(300, 212, { fit: 'fill' }).removeAlpha().greyscale().raw().toBuffer()
  const [printed, saved] = await Promise.all([blurred(chart), blurred(render)])
  expect(printed.reduce((sum, grey, index) => sum + Math.abs(grey - saved[index]), 0) / saved.length).toBeLessThan(2)
})

test('Print opens the browser’s dialog on the PDF, or downloads it where a page cannot show one', async () => {
  const page = await open('/export', { pro: true, pins: PINS })
  await page.getByTestId('export-print').waitFor()
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'pdfViewerEnabled', { get: () => !window.printed })
    // The dialog itself cannot be driven, so the frame's own `print` is replaced as it loads.
    const onLoad = ({ target }) => (target.contentWindow.print = () => (window.printed = target.src))
    document.addEventListener('load', (event) => event.target.contentWindow && onLoad(event), true)
  })
  await page.getByTestId('export-print').click()
  await page.getByText('The PDF was handed to the print dialog.').waitFor()
  const printed = await page.evaluate(async () => (await fetch(window.printed)).text())
  expect(printed.match(/MediaBox/g)).toHaveLength(3)

  const [{ bytes }] = await download(page, 'export-print')
  expect(await idsOn(await readPdf(bytes))).toEqual(PINS)
  await page.getByText(/cannot print a PDF by itself/).waitFor()
})

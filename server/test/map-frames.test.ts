// The catalogue's frames against the sheets: real ones where they are at hand, and the samples.
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { CHARTS, findChart, framedPanels } from '@chart-viewer/core'
import { coastsOf } from '@chart-viewer/core/land'
import { encode } from '@chart-viewer/stand-ins/sheets/encode'
import { layoutOf } from '@chart-viewer/stand-ins/sheets/layouts'
import { sampleSheet } from '@chart-viewer/stand-ins/sheets/sample'
import { describe, expect, test } from 'vitest'

import { ORIGINALS, RECORDING } from '../../e2e/support/stack'
import { isOffFrame } from '../src/lib/render/frame-check'
import { drawPdf } from '../src/lib/render/pdf'
import { drawRaster } from '../src/lib/render/raster'
import { blankSheet, paste, type Sheet } from '../src/lib/render/sheet'

const SLOWLY = 120_000
const TIME = Date.parse('2026-03-10T00:00Z')
const SHIFTS = [15, 0, -15, 0, 0, 15, 0, -15, 11, 11, -11, 11]

/** The rows wrap round, which leaves every map whole. */
function shifted(sheet: Sheet, across: number, down: number): Sheet {
  const offset = 4 * (down * sheet.width + across)
  const pixels = new Uint8Array(sheet.pixels.length).fill(255)
  pixels.set(offset > 0 ? sheet.pixels.subarray(0, -offset) : sheet.pixels.subarray(-offset), Math.max(0, offset))
  return { ...sheet, pixels }
}

function expectFitsOnlyInPlace(chart, sheet: Sheet) {
  expect(framedPanels(chart, { ...sheet, issue: {} })).not.toEqual([])
  expect(isOffFrame(chart, sheet)).toBe(false)
  for (let index = 0; index < SHIFTS.length; index += 2) {
    const [across, down] = SHIFTS.slice(index)
    expect(isOffFrame(chart, shifted(sheet, across, down)), `shifted by ${across}, ${down}`).toBe(true)
  }
}

const sampleOf = async (id: string, layout = layoutOf(id)) =>
  drawRaster(await encode('png', sampleSheet(id, TIME, layout)))

describe('on the samples', () => {
  const framed = CHARTS.filter(({ panels }) => panels[0]?.frame)
  const oneForEachFrame = new Map(framed.map((chart) => [chart.panels[0].frame, chart.id]))

  test.each([...oneForEachFrame.values()])(
    '%s passes, and fails when shifted by 15 px',
    async (id) => expectFitsOnlyInPlace(findChart(id), await sampleOf(id)),
    SLOWLY,
  )

  test(
    'a map turned by ten degrees fails, though its graticule fits',
    async () => {
      const layout = layoutOf('aupq35')
      const panels = layout.panels.map((panel) => ({ ...panel, meridian: 150 }))
      expect(isOffFrame(findChart('aupq35'), await sampleOf('aupq35', { ...layout, panels }))).toBe(true)
    },
    SLOWLY,
  )

  test(
    'a sheet fails when only its last panel has moved',
    async () => {
      const sheet = await sampleOf('aupq35')
      const lower = shifted(sheet, 15, 0).pixels.subarray(4 * sheet.width * 1500)
      paste(sheet, { width: sheet.width, height: sheet.height - 1500, pixels: lower }, { x: 0, y: 1500 })
      expect(isOffFrame(findChart('aupq35'), sheet)).toBe(true)
    },
    SLOWLY,
  )

  test('blank paper fails, unless it has other proportions or the chart has no frame', () => {
    const verdict = (id, width, height) => isOffFrame(findChart(id), blankSheet({ width, height }))
    expect([verdict('spas', 600, 581), verdict('asas', 600, 512), verdict('fbsp39', 1000, 734)]).toEqual([
      true,
      false,
      false,
    ])
  })
})

/** The last file of each framed chart in a folder. The small index pictures of Asia and two crops have no frame. */
function realSheets(folder: string) {
  const names = readdirSync(folder).filter(
    (name) => /\.(pdf|png)$/.test(name) && !/^\w*as\d*-index|crop/.test(name.replace('spas', '')),
  )
  const byId = new Map(
    names.sort().map((name) => [name.replace(/(-index)?(-\d{8,}.*)?\.\w+$/, ''), join(folder, name)]),
  )
  return [...byId].filter(([id]) => findChart(id)?.panels[0].frame)
}

const draw = (file: string) => (file.endsWith('.pdf') ? drawPdf : drawRaster)(readFileSync(file))

/** From the corners of the land's edge to the nearest dark pixel, looking up to 8 px away. */
function medianDistanceToInk(frame, { width, height, pixels }: Sheet): number {
  const { page, box } = frame
  const corners = coastsOf(frame)
    .flat()
    .filter(({ x, y }) => x > box.left + 20 && x < box.right - 20 && y > box.top + 20 && y < box.bottom - 20)
  const distances = corners.map((corner) => {
    const [x, y] = [(corner.x * width) / page.width, (corner.y * height) / page.height]
    let nearest = 8
    for (let row = Math.floor(y) - 8; row <= y + 8; row++)
      for (let column = Math.floor(x) - 8; column <= x + 8; column++)
        if (pixels[4 * (row * width + column) + 1] < 170)
          nearest = Math.min(nearest, Math.hypot(column + 0.5 - x, row + 0.5 - y))
    return nearest
  })
  return distances.sort((a, b) => a - b)[distances.length >> 1]
}

describe.skipIf(!ORIGINALS || !RECORDING)("on the agency's own sheets (skipped without them)", () => {
  const sheets =
    ORIGINALS && RECORDING
      ? [
          ...['files', 'sheets'].flatMap((folder) => realSheets(join(ORIGINALS, folder))),
          ...['files', 'calibration']
            .flatMap((folder) => realSheets(join(RECORDING, folder)))
            .filter(([id]) => /^fb(os|tk)/.test(id)),
        ]
      : []

  test('every chart whose frame is called measured has a sheet here', () => {
    const measured = CHARTS.filter(({ layout, panels }) => layout?.evidence === 'measured' && panels[0].frame)
    expect(sheets.map(([id]) => id)).toEqual(expect.arrayContaining(measured.map(({ id }) => id)))
  })

  test.each(sheets)(
    "%s passes, fails when shifted by 15 px, and any tint's edge lies on its printed coast",
    async (id, file) => {
      const [chart, sheet] = [findChart(id), await draw(file)]
      expectFitsOnlyInPlace(chart, sheet)
      for (const { frame } of chart.layout.isBlackAndWhite ? chart.panels : []) {
        const distance = medianDistanceToInk(frame, sheet)
        expect(distance).toBeLessThan(3)
        // These sheets are so crowded that some line is near any point. The coast must be much nearer than that.
        expect(distance).toBeLessThan(0.6 * medianDistanceToInk(frame, shifted(sheet, 11, 11)))
      }
    },
    SLOWLY,
  )
})

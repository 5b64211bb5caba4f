// The sheets stamped SAMPLE that stand in for real charts.
import { crc32 } from 'node:zlib'

import { findChart, HOUR, placedPanels, toIso } from '@chart-viewer/core'
import { RAIN_COLOURS } from '@chart-viewer/core/catalogue/rainScales'

import { barcode } from './barcode'
import { INK, PAPER, rectangle, text, textWidth, type Drawing, type Shape } from './drawing'
import { RAIN_MAP, type Layout, type Panel } from './layouts'
import { coasts, contourPaths, crossingDots, graticule } from './map'

const IN_COLOUR = { land: '#f1ecdc', coast: '#55684a', graticule: '#9aa4b0' }
const BLACK_ON_WHITE = { land: undefined, coast: INK, graticule: INK }
const SAMPLE_RED = '#b8452e'
const ISOLINES = Array.from({ length: 17 }, (_, index) => index / 4 - 2)

const seedOf = (id: string): number => crc32(id) % 97
const wholePage = ({ width, height }: Layout): string => rectangle({ left: 0, top: 0, right: width, bottom: height })

function caption(id: string, time: number, note: string, { box }: Panel, size: number): Shape[] {
  const lines = [`${id.toUpperCase()} ${note}`.trim(), `${toIso(time).slice(0, 16).replace('T', ' ')} UTC`]
  const left = box.left + size
  const top = box.top + 1.5 * size
  const right = left + Math.max(...lines.map((line) => textWidth(line, size))) + size
  return [
    { path: rectangle({ left, top, right, bottom: top + 5 * size }), fill: PAPER, stroke: INK, width: size / 20 },
    text('SAMPLE', left + size / 2, top + 1.8 * size, 1.7 * size, SAMPLE_RED),
    ...lines.map((line, row) => text(line, left + size / 2, top + (3.2 + 1.2 * row) * size, size)),
  ]
}

/** On a small framed map, it must leave enough of the coast for the server's check. */
const captionSize = ({ box, frame }: Panel, pageWidth: number): number =>
  Math.min(pageWidth / 45, frame ? (box.right - box.left) / 30 : Infinity)

function marks(id: string, time: number, note: string, { width, panels }: Layout): Shape[] {
  return [
    ...panels.slice(0, 1).flatMap((panel) => caption(id, time, note, panel, captionSize(panel, width))),
    ...barcode(id, time, 0.23 * width, 0.003 * width, 0.54 * width),
  ]
}

/** Each panel says which it is, inside the part of it that a tile shows. */
function panelNames(id: string, layout: Layout): Shape[] {
  const chart = findChart(id)
  return (chart ? placedPanels(chart, layout) : []).flatMap(({ id: panel, tileBox }) => {
    const size = ((tileBox.right - tileBox.left) * layout.width) / 22
    const name = `SAMPLE ${panel.toUpperCase()}`
    const [right, bottom] = [tileBox.right * layout.width - size, tileBox.bottom * layout.height - size]
    const left = right - textWidth(name, size) - size
    return [
      { path: rectangle({ left, top: bottom - 1.5 * size, right, bottom }), fill: PAPER },
      text(name, left + size / 2, bottom - 0.4 * size, size, SAMPLE_RED),
    ]
  })
}

/** A different `note` gives a different picture of the same issue, as a correction does. */
export function sampleSheet(id: string, time: number, layout: Layout, note = ''): Drawing {
  const pen = Math.max(1, layout.width / 1300)
  const inks = findChart(id)?.layout?.isBlackAndWhite ? BLACK_ON_WHITE : IN_COLOUR
  const maps = layout.panels.flatMap((panel, index): Shape[] => [
    { path: coasts(panel), fill: inks.land, stroke: inks.coast, width: 0.7 * pen },
    { path: graticule(panel), stroke: inks.graticule, width: 0.7 * pen },
    ...contourPaths(panel, time, seedOf(id + note) + index, ISOLINES).map((path, level) => ({
      path,
      stroke: INK,
      width: level % 4 === 0 ? 2.2 * pen : pen,
    })),
    { path: rectangle(panel.box), stroke: INK, width: 2.4 * pen },
    ...(index === 0 ? crossingDots(panel, 5 * pen) : []),
  ])
  return {
    ...layout,
    shapes: [
      { path: wholePage(layout), fill: PAPER },
      ...maps,
      ...panelNames(id, layout),
      ...marks(id, time, note, layout),
    ],
  }
}

const onRainMap = (draw: (panel: Panel) => Shape[]): Drawing => ({ ...RAIN_MAP, shapes: RAIN_MAP.panels.flatMap(draw) })

export const rainBackground = (): Drawing =>
  onRainMap((panel) => [
    { path: wholePage(RAIN_MAP), fill: '#c9d3de' },
    { path: coasts(panel), fill: '#dfe3d2' },
  ])

export const rainBorders = (): Drawing => onRainMap((panel) => [{ path: coasts(panel), stroke: '#55604c' }])

/** Transparent but for the rain and the stamp. */
export function rainLayer(id: string, time: number, lead: number): Drawing {
  const levels = RAIN_COLOURS.map((_, index) => 0.1 + index * 0.16)
  return onRainMap((panel) => [
    ...contourPaths(panel, time + lead * HOUR, seedOf(id), levels).map((path, index) => ({
      path,
      fill: RAIN_COLOURS[index],
    })),
    ...marks(id, time, lead > 0 ? `+${lead}H` : '', RAIN_MAP),
  ])
}

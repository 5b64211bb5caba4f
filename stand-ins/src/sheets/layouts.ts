// Each sheet's page size and map panels. The overlay's three frames are written out again here, to check core's against.
import { findChart, type Box, type MapFrame, type Point, type Size } from '@chart-viewer/core'

export interface Panel {
  box: Box
  pole: Point
  radius: number
  meridian: number
  /** The catalogue's frame, where the panel is drawn from that. */
  frame?: MapFrame
}
export interface Layout extends Size {
  /** The first is the one that an overlay uses. */
  panels: Panel[]
}

const box = (left: number, top: number, right: number, bottom: number): Box => ({ left, top, right, bottom })

/** A map centred on Japan, for sheets whose frame is not known. */
function aroundJapan(area: Box, japan = area): Panel {
  const radius = 1.9 * Math.min(japan.right - japan.left, japan.bottom - japan.top)
  const pole = { x: (japan.left + japan.right) / 2, y: (japan.top + japan.bottom) / 2 - 0.52 * radius }
  return { box: area, pole, radius, meridian: 137 }
}

export function plainLayout(width: number, height: number, columns = 1, rows = 1): Layout {
  const margin = Math.round(width / 50)
  const header = 3 * margin
  const across = (width - margin) / columns
  const down = (height - header) / rows
  const panels = Array.from({ length: columns * rows }, (_, index) => {
    const left = margin + (index % columns) * across
    const top = header + Math.floor(index / columns) * down
    return aroundJapan(box(left, top, left + across - margin, top + down - margin))
  })
  return { width, height, panels }
}

export const ASIA_SURFACE: Layout = {
  width: 3309,
  height: 2339,
  panels: [{ box: box(88, 76, 3220, 2261), pole: { x: 1659.3, y: -163 }, radius: 2390.1, meridian: 140 }],
}
export const ASIA_UPPER: Layout = {
  width: 2016,
  height: 2946,
  panels: [0, 1394].map((drop) => ({
    box: box(54, 119 + drop, 1960, 1419 + drop),
    pole: { x: 1355, y: -357.2 + drop },
    radius: 2177,
    meridian: 140,
  })),
}
export const PACIFIC_UPPER: Layout = {
  width: 2048,
  height: 1760,
  panels: [{ box: box(102, 185, 2026, 1740), pole: { x: 1070.5, y: 296.2 }, radius: 1633.9, meridian: 141 }],
}
export const INDEX_ASIA = plainLayout(600, 512)
export const A4 = plainLayout(1653, 2339, 1, 2)
export const A4_LANDSCAPE = plainLayout(2339, 1653)
export const RAIN_MAP: Layout = { width: 940, height: 783, panels: [aroundJapan(box(0, 0, 940, 783))] }

const FRAMED = [ASIA_SURFACE, ASIA_UPPER, PACIFIC_UPPER]
const layouts = new Map<object, Layout>()

/** The page and panels that the catalogue gives a chart, or `otherwise` where it has none. */
export function layoutOf(id: string, otherwise = A4_LANDSCAPE): Layout {
  const chart = findChart(id)
  if (!chart?.layout) return otherwise
  const { page } = chart.layout
  const inPixels = ({ left, top, right, bottom }: Box, inset = 0): Box =>
    box(left * page.width + inset, top * page.height + inset, right * page.width - inset, bottom * page.height - inset)
  // Sister sheets share one layout, and so the coasts that are traced for it.
  const layout = layouts.get(page) ??
    FRAMED.find(({ width, height }) => width === page.width && height === page.height) ?? {
      ...page,
      panels: chart.panels.map((panel) =>
        panel.frame
          ? { ...panel.frame, frame: panel.frame }
          : aroundJapan(inPixels(panel.box!, page.width / 200), inPixels(panel.tileBox!)),
      ),
    }
  layouts.set(page, layout)
  return layout
}

export const INDEX_NEAR = layoutOf('spas')

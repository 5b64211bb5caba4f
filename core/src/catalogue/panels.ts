// Where a chart's panels lie on a given picture of it.
import { hasProportions, scaleFrame, type Box, type MapFrame, type Point, type Size } from '../frames'
import type { Issue } from '../issue'
import type { ChartDef, Panel } from './chart'

export type PlacedPanel = Panel & { box: Box; tileBox: Box }

const isPlaced = (panel: Panel): panel is PlacedPanel => panel.box !== null && panel.tileBox !== null

/** None where the layout is not known, or the picture is of other proportions, as a small fallback is. */
export const placedPanels = (chart: ChartDef, picture: Size): PlacedPanel[] =>
  chart.layout && hasProportions(picture, chart.layout.page) ? chart.panels.filter(isPlaced) : []

export type FramedPanel = PlacedPanel & { frame: MapFrame }

/** A picture, with the issue that came with it. */
export type IssuePicture = Size & { issue: Pick<Issue, 'isOffFrame'> }

/** The map panels, with their frames in this picture's pixels. None if it is not placed, or failed the server's check. */
export const framedPanels = (chart: ChartDef, picture: IssuePicture): FramedPanel[] =>
  picture.issue.isOffFrame
    ? []
    : placedPanels(chart, picture).flatMap((panel) =>
        panel.frame ? { ...panel, frame: scaleFrame(panel.frame, picture) } : [],
      )

/** The panel whose `tileBox` a tile shows at first, or null for the whole sheet. */
export const tilePanel = (chart: ChartDef, picture: Size): PlacedPanel | null =>
  placedPanels(chart, picture).find(({ id }) => id === chart.mainPanel?.id) ?? null

/** How far one panel lies from another, in fractions of the page. Undefined unless the two are of one size. */
export function shiftBetween({ box: from }: PlacedPanel, { box: to }: PlacedPanel): Point | undefined {
  const [x, y] = [to.left - from.left, to.top - from.top]
  return Math.hypot(to.right - from.right - x, to.bottom - from.bottom - y) < 0.01 ? { x, y } : undefined
}

const area = ({ left, top, right, bottom }: Box): number => Math.max(0, right - left) * Math.max(0, bottom - top)
const overlap = (a: Box, b: Box): Box => ({
  left: Math.max(a.left, b.left),
  top: Math.max(a.top, b.top),
  right: Math.min(a.right, b.right),
  bottom: Math.min(a.bottom, b.bottom),
})

const MOST = 0.8

/** The panel that a view (in 0 to 1) shows, or null where it takes in much of another too. */
export function panelInView(chart: ChartDef, picture: Size, view: Box): PlacedPanel | null {
  const panels = placedPanels(chart, picture)
  const seen = ({ box }: PlacedPanel): number => area(overlap(box, view))
  const total = panels.reduce((sum, panel) => sum + seen(panel), 0)
  return panels.find((panel) => seen(panel) > MOST * total) ?? null
}

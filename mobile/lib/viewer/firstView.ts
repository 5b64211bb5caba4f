// Where the viewer opens on a sheet.
import { framedPanels, placedPanels, type ChartDef, type IssuePicture } from '@chart-viewer/core'

import { partOf } from '@/lib/pins/tilePart'
import type { PageView, TileView } from '@/lib/pins/views'

import type { CarriedView } from './carriedView'
import { viewOn } from './useZoom'
import { viewOfArea } from './viewAreas'
import { viewMovedTo, viewOfBox, viewOfPanel } from './viewBoxes'
import { WHOLE_VIEW, type Stage, type ZoomView } from './zoomMath'

export interface Opening extends CarriedView {
  /** The index in `chart.panels` of the panel asked for. */
  panel?: number
  /** Where the pin was left. */
  left?: PageView
  /** The tile that was tapped or stepped to. */
  tile?: { key: string; pick?: TileView }
}

/** On the area asked for; else on a view carried here or left before; else on what the tile shows; else whole. */
export function firstView(chart: ChartDef, picture: IssuePicture, stage: Stage, opening: Opening): ZoomView {
  const { area, onPage, left, tile } = opening
  const panels = placedPanels(chart, picture)
  const askedId = chart.panels[opening.panel ?? -1]?.id
  const asked = panels.length > 1 ? panels.find(({ id }) => id === askedId) : undefined
  const inAsked = (view: ZoomView): ZoomView => (asked ? viewMovedTo(asked, view, panels, stage) : view)

  const map = framedPanels(chart, picture).find(({ id }) => id === (askedId ?? chart.mainPanel?.id))
  const ofArea = area && map && viewOfArea(area, map, stage)
  if (ofArea) return ofArea
  // A link to a panel means all of that panel, unless it comes from a tile.
  const earlier = viewOn(picture, onPage) ?? (asked && !tile ? undefined : viewOn(picture, left))
  if (earlier || !tile) return inAsked(earlier ?? WHOLE_VIEW)

  const { box, panel } = partOf(chart, picture, tile)
  if (box === tile.pick?.box) return inAsked(viewOfBox(box, stage))
  // A table or a section that is alone on its sheet is read whole.
  const shown = asked ?? panel
  return shown && (shown.frame || panels.length > 1) ? viewOfPanel(shown, stage) : WHOLE_VIEW
}

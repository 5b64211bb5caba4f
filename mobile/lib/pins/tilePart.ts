// Which part of a sheet a pin's tile shows.
import {
  boxAround,
  framedPanels,
  hasProportions,
  isOffMap,
  panelInView,
  panelsOfPin,
  placedPanels,
  shiftBetween,
  spotOf,
  WHOLE_BOX,
  type Box,
  type ChartDef,
  type IssuePicture,
  type Panel,
  type PlacedPanel,
  type Point,
  type SetPlace,
} from '@chart-viewer/core'

import { TILE_ASPECT, type TileView } from './views'

export interface TilePart {
  /** In fractions of the sheet. */
  box: Box
  /** Its width over its height, in pixels. */
  aspect: number
  /** The panel that it lies in. */
  panel: PlacedPanel | null
  /** Where a named place lies, in fractions of the box. */
  mark?: Point
  /** It is a map that does not reach the set's place. */
  missesPlace?: boolean
}

export interface TileRequest {
  key: string
  /** The panel for the time chosen on Home. */
  timed?: Panel
  place?: SetPlace
  /** The view that the user gave this tile. */
  pick?: TileView
}

/** The pin's panel for the chosen time; else the one that holds the user's pick; else the one that stands for the pin. */
export function panelOfTile(chart: ChartDef, { key, timed, pick }: TileRequest): Panel | undefined {
  const own = panelsOfPin(key)
  const picked = pick && panelInView(chart, pick.page, pick.box)
  const usual = own.find(({ id }) => id === picked?.id) ?? own.find((panel) => panel === chart.mainPanel) ?? own[0]
  const isSameTime = timed?.leadHours === usual?.leadHours && timed?.periodHours === usual?.periodHours
  return timed && !isSameTime ? timed : usual
}

const moved = ({ left, top, right, bottom }: Box, { x, y }: Point): Box => ({
  left: left + x,
  top: top + y,
  right: right + x,
  bottom: bottom + y,
})

/** The user's pick, else the catalogue's part of the panel, else the top of the sheet. */
function ownPart(
  chart: ChartDef,
  picture: IssuePicture,
  panel: PlacedPanel | null,
  request: TileRequest,
): Pick<TilePart, 'box' | 'panel'> {
  const { pick, timed } = request
  // A box holds only on a page of its proportions.
  const picked = pick && hasProportions(picture, pick.page) ? pick.box : undefined
  const pickedPanel = picked ? panelInView(chart, picture, picked) : null
  const isOneOfSeveral = timed !== undefined && chart.panels.length > 1
  if (picked && !isOneOfSeveral) return { box: picked, panel: pickedPanel }
  const shift = pickedPanel && panel && shiftBetween(pickedPanel, panel)
  if (picked && shift) return { box: moved(picked, shift), panel }
  if (panel) return { box: panel.tileBox, panel }
  const bottom = isOneOfSeveral ? 1 : Math.min(1, picture.width / picture.height / TILE_ASPECT)
  return { box: { ...WHOLE_BOX, bottom }, panel: null }
}

/** A map shows the set's place where it reaches it. */
export function partOf(chart: ChartDef, picture: IssuePicture, request: TileRequest): TilePart {
  const { place } = request
  const wantedId = panelOfTile(chart, request)?.id
  const panel = placedPanels(chart, picture).find(({ id }) => id === wantedId) ?? null
  const frame = place && framedPanels(chart, picture).find(({ id }) => id === wantedId)?.frame
  const spot = frame && spotOf(frame, place)
  const { box, ...rest } = spot
    ? { box: boxAround(frame, spot, TILE_ASPECT), panel }
    : { ...ownPart(chart, picture, panel, request), missesPlace: frame && isOffMap(frame, place) }
  const [width, height] = [picture.width * (box.right - box.left), picture.height * (box.bottom - box.top)]
  const mark =
    spot && place.locationId
      ? { x: (spot.x - box.left * picture.width) / width, y: (spot.y - box.top * picture.height) / height }
      : undefined
  return { box, aspect: width / height, mark, ...rest }
}

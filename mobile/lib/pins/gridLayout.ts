// How the tiles share a window: how many columns, how high a picture, and where a tile's row lies.
import { Dimensions } from 'react-native'

import { space, TAB_BAR_HEIGHT, TOUCH_TARGET, typeScale } from '@/constants/theme'

import { homeView } from './store'
import { TILE_ASPECT } from './views'

export const MARGIN = space.md
export const CAPTION_PADDING = 6

/** Text grows this much before tiles widen for it. */
const TEXT_SLACK = 1.3
const FLATTEST_PICTURE = 1.75

const SIZES = {
  regular: { narrowest: 160, roomy: 260, columns: 5, rows: 3, gap: 10, title: typeScale.small },
  compact: { narrowest: 100, roomy: 180, columns: 7, rows: 4, gap: 6, title: typeScale.caption },
}

interface Room {
  /** The window's, less its safe insets. */
  width: number
  height: number
  fontScale: number
  hasTabs: boolean
  isCompact: boolean
}

export interface GridLayout {
  columns: number
  gap: number
  isCompact: boolean
  pictureHeight: number
  pictureAspect: number
  /** Of a title and two times, so that no tile shifts as its times arrive. A long name makes it higher. */
  captionHeight: number
  tileHeight: number
  /** The tiles that are at least partly in view. */
  screenful: number
}

/** Pictures flatten a little, so that a phone shows three whole rows, or four compact ones. */
export function gridLayout({ width, height, fontScale, hasTabs, isCompact }: Room): GridLayout {
  const { narrowest, roomy, rows, gap, title, ...size } = SIZES[isCompact ? 'compact' : 'regular']
  const across = width - 2 * MARGIN + gap
  const fitting = Math.floor(across / (narrowest * Math.max(1, fontScale / TEXT_SLACK) + gap))
  const columns = Math.max(1, Math.min(fitting, Math.max(size.columns, Math.floor(across / roomy))))
  const tileWidth = across / columns - gap

  const captionHeight = 2 * CAPTION_PADDING + (title.lineHeight + 2 * typeScale.micro.lineHeight) * fontScale
  const down = height - TAB_BAR_HEIGHT - (hasTabs ? 3 : 2) * (TOUCH_TARGET + space.xs)
  const wholeRows = columns < size.columns ? rows : rows - 1
  const spare = down / wholeRows - gap - captionHeight
  const pictureHeight = Math.floor(Math.min(tileWidth / TILE_ASPECT, Math.max(tileWidth / FLATTEST_PICTURE, spare)))
  const pictureAspect = tileWidth / pictureHeight
  const tileHeight = pictureHeight + captionHeight
  const screenful = columns * Math.max(1, Math.ceil(down / (tileHeight + gap)))
  return { columns, gap, isCompact, pictureHeight, pictureAspect, captionHeight, tileHeight, screenful }
}

/** Before Home has measured its room: no fewer than will be in view. */
export const tilesAtLaunch = (): number =>
  gridLayout({ ...Dimensions.get('window'), hasTabs: false, isCompact: homeView.getState().isCompact }).screenful

/** The top and bottom of the row that holds a tile. A row is as high as its highest tile. */
export function rowSpan(heights: number[], index: number, { columns, gap }: GridLayout): [number, number] {
  const heightOf = (row: number): number => Math.max(...heights.slice(row * columns, (row + 1) * columns))
  const row = Math.floor(index / columns)
  const top = Array.from({ length: row }, (_, above) => heightOf(above) + gap).reduce((sum, one) => sum + one, 0)
  return [top, top + heightOf(row)]
}

// The viewer's link for a pin of the shown set, at the time chosen on Home.
import { chartOfPin, panelNearest } from '@chart-viewer/core'

import { keysIn } from '@/lib/pins/sets'
import { shownSet } from '@/lib/pins/store'
import { panelOfTile } from '@/lib/pins/tilePart'
import { tileViews } from '@/lib/pins/views'

import { chosenTime } from './chosenTime'
import { pastTimeOf, pinIssuesOf } from './pinIssues'

/** Each is present even when undefined, so that a step clears what the last link had. */
export interface PinLink {
  id: string
  pin: string | undefined
  time: string | undefined
  panel: number | undefined
}

export function pinLink(key: string): PinLink {
  const id = chartOfPin(key)
  const link = { id, pin: key === id ? undefined : key, time: undefined, panel: undefined }
  const set = shownSet()
  const pin = pinIssuesOf(set).find((one) => one.key === key)
  if (!pin) return link
  const time = chosenTime()
  const timed = time === undefined ? undefined : panelNearest(pin, time)
  const panel = panelOfTile(pin.chart, { key, timed: timed?.panel, pick: tileViews.getState()[key] })
  // A pin that stands for its whole sheet opens wherever it was left.
  const isWholeSheet = !timed && !set.place && keysIn(set).every((other) => chartOfPin(other) !== id || other === id)
  return {
    ...link,
    time: pastTimeOf(pin, timed),
    panel: panel && !isWholeSheet && pin.chart.panels.length > 1 ? pin.chart.panels.indexOf(panel) : undefined,
  }
}

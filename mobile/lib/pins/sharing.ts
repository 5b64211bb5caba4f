// The user's sets as a link, and a link's sets as this app can take them.
import { chartOfPin, distinct, findChart, panelsOfPin, pinKeyOfPanel } from '@chart-viewer/core'
import { writeSetFragment, type SharedSet } from '@chart-viewer/core/setLink'

import { serverAddress } from '@/lib/platform/serverAddress'

import { cleanName, keysIn, type PinSet } from './sets'
import type { TileView } from './views'

/** The sets are in the fragment, which a browser never sends to a server. */
export const linkTo = (sets: PinSet[], views: Record<string, TileView>): string =>
  `${serverAddress}/set#${writeSetFragment(sets.map((set) => ({ name: set.name, keys: keysIn(set), place: set.place, views })))}`

/** Undefined for a chart that this release does not have. A level that its sheet lacks becomes the main one. */
function knownKey(key: string): string | undefined {
  const chart = findChart(chartOfPin(key))
  const [panel] = panelsOfPin(key)
  return chart && panel ? pinKeyOfPanel(chart, panel) : chart?.id
}

export function received(sets: SharedSet[]): { offers: SharedSet[]; unknownIds: string[] } {
  const offers = sets.map((set) => ({
    ...set,
    name: set.name && cleanName(set.name),
    keys: distinct(set.keys.flatMap((key) => knownKey(key) ?? [])),
  }))
  const unknown = sets.flatMap(({ keys }) => keys.filter((key) => !knownKey(key)))
  return { offers, unknownIds: distinct(unknown.map(chartOfPin)) }
}

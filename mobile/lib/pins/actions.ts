// Pinning as the user meets it: with the Paywall, Undo, haptics and announcements.
import { labelOf } from '@/lib/charts/wording'
import { showToast } from '@/lib/feedback/toast'
import { words } from '@/lib/i18n/language'
import { withAccess } from '@/lib/plan/access'
import { announce } from '@/lib/platform/announce'
import { lightHaptic } from '@/lib/platform/haptics'

import { addPin, movePin, removePin } from './changes'
import { pinnedIds } from './store'

export function unpin(chartId: string): void {
  const { t } = words()
  const undo = removePin(chartId)
  showToast(t('pins.removed', { chart: labelOf(chartId) }), {
    label: t('common.undo'),
    run: () => undo() || withAccess({ action: 'pin', chartId }, undo),
  })
}

export function togglePin(chartId: string): void {
  lightHaptic()
  if (pinnedIds().includes(chartId)) return unpin(chartId)
  withAccess({ action: 'pin', chartId }, () => {
    if (addPin(chartId)) announce(words().t('pins.added', { chart: labelOf(chartId) }))
  })
}

export const MOVES = ['first', 'earlier', 'later', 'last'] as const
export type Move = (typeof MOVES)[number]

export const moveTarget = (move: Move, index: number, count: number): number =>
  ({ first: 0, earlier: Math.max(index - 1, 0), later: Math.min(index + 1, count - 1), last: count - 1 })[move]

export function placePin(chartId: string, index: number): void {
  movePin(chartId, index)
  announce(words().t('pins.moved', { chart: labelOf(chartId), place: index + 1, total: pinnedIds().length }))
}

export function stepPin(chartId: string, move: Move): void {
  const ids = pinnedIds()
  lightHaptic()
  placePin(chartId, moveTarget(move, ids.indexOf(chartId), ids.length))
}

// A chart's state in words: its tile's one badge, and all of it for a screen reader.
import { ageWords } from '@/lib/charts/wording'
import type { Words } from '@/lib/i18n/language'

import type { ChartState } from './useChartState'

/** Where a chart cannot be had, its status in a word or two is the reason. */
export const statusWords = ({ status, failure }: ChartState, { t }: Words): string =>
  status === 'missing' && failure ? t(`offline.reason.${failure}`) : t(`charts.state.${status}`)

/** A later issue is out, and something keeps its picture from coming. */
const isLeftBehind = ({ hasNewer, failure, hold }: ChartState): boolean => Boolean(hasNewer && (failure ?? hold))

export interface Badge {
  label: string
  /** New has none. */
  look?: { icon: 'warning' | 'cloud-offline' | 'time' | 'alert-circle'; tone: 'danger' | 'warning' }
}

/**
 * The gravest thing to say of a tile's picture: first that it is not the weather of now, then that it will not open
 * offline, and last that it is unread. A tile with no picture has no badge, and says why in its caption.
 */
export function tileBadge(state: ChartState, words: Words): Badge | undefined {
  const { issue, age, status, isSaved, isNew, hold } = state
  const { t } = words
  if (!issue) return undefined
  if (age) return { label: ageWords(age, words), look: { icon: 'time', tone: 'danger' } }
  if (status === 'late') return { label: t('charts.state.late'), look: { icon: 'warning', tone: 'danger' } }
  if (isLeftBehind(state)) return { label: t('charts.notLatest'), look: { icon: 'time', tone: 'warning' } }
  if (status === 'newerReport')
    return { label: t('charts.state.newerReport'), look: { icon: 'alert-circle', tone: 'warning' } }
  if (!isSaved && (hold || status === 'previewOnly'))
    return { label: t('offline.notSaved'), look: { icon: 'cloud-offline', tone: 'warning' } }
  return isNew ? { label: t('offline.new') } : undefined
}

/** All that a tile's marks mean, for a screen reader. */
export function stateWords(state: ChartState, words: Words): string {
  const { status, issue, age, isNew, isSaved, failure } = state
  const { t } = words
  const marks = [
    age && ageWords(age, words),
    isLeftBehind(state) && t('charts.notLatest'),
    isNew && t('offline.new'),
    // "Current" would only mean that the source has nothing later.
    !(age && status === 'current') && t(`charts.state.${status}`),
    issue && t(isSaved ? 'offline.saved' : 'offline.notSaved'),
    failure && t(`offline.reason.${failure}`),
  ]
  return marks.filter(Boolean).join(t('offline.comma'))
}

// Home's line about the pins: how many are saved, and what is under way, missing or next.
import { formatInZone, type ChartDef, type Zone } from '@chart-viewer/core'
import { useSyncExternalStore } from 'react'
import { useShallow } from 'zustand/react/shallow'

import { isUnanswered, type FailureKind } from '@/lib/api/failure'
import { checkOf } from '@/lib/charts/checks'
import { downloadProgress, pictureKey } from '@/lib/charts/downloads'
import { useZone } from '@/lib/charts/zone'
import { useWords, type Words } from '@/lib/i18n/language'
import { stoppingAll } from '@/lib/platform/watching'

import { saving, type Hold } from './saving'
import { chartStateOf, onChartStateChange, type ChartState } from './useChartState'

export interface Summary {
  kind: 'saved' | 'checking' | 'saving' | 'held' | 'failed' | 'cutOff'
  /** "8 of 8 saved" */
  count: string
  detail: string
  /** From 0 to 1, while saving. */
  progress?: number
  /** The charts that can be saved. With none, there is no line. */
  total: number
}

type Kept = ChartState & { chart: ChartDef }

const NAMES_LISTED = 3

function namesOf(states: Kept[], { t, language }: Words): string {
  const names = states.slice(0, NAMES_LISTED).map(({ chart }) => chart.code ?? chart.shortNames[language])
  const listed = names.join(t('offline.comma'))
  return states.length > names.length ? t('offline.andMore', { listed, more: states.length - names.length }) : listed
}

/** The first reason that any chart has, and the charts that it holds for. */
function trouble(states: Kept[], reasonOf: (state: Kept) => FailureKind | Hold | null, words: Words): string | null {
  const reason = states.map(reasonOf).find(Boolean)
  if (!reason) return null
  const affected = states.filter((state) => reasonOf(state) === reason)
  const why = words.t(`offline.reason.${reason}`)
  const isForAll = affected.length === states.length && states.length > 1
  return isForAll ? why : words.t('offline.because', { charts: namesOf(affected, words), reason: why })
}

function describe(states: Kept[], words: Words, zone: Zone): Pick<Summary, 'kind' | 'detail' | 'progress'> {
  const { t, language } = words
  const { current } = saving.getState()
  const inHand = states.find(({ chart }) => chart.id === current?.chartId)
  if (current && inHand && !inHand.isUpToDate) {
    const part = downloadProgress.getState()[pictureKey(current)] ?? 0
    const progress = (states.filter(({ isUpToDate }) => isUpToDate).length + part) / states.length
    const detail = t('offline.saving', { chart: namesOf([inHand], words), percent: Math.round(100 * part) })
    return { kind: 'saving', detail, progress }
  }
  if (states.some(({ chart }) => checkOf(chart.id).waiting)) return { kind: 'checking', detail: t('offline.checking') }

  const link = states.map(({ failure }) => failure).find((failure) => failure && isUnanswered(failure))
  if (link) {
    const unsaved = states.filter(({ isSaved }) => !isSaved)
    const missing = unsaved.length > 0 && t('offline.missing', { charts: namesOf(unsaved, words) })
    return { kind: 'cutOff', detail: [t(`offline.reason.${link}`), missing].filter(Boolean).join(' · ') }
  }
  const failed = trouble(states, ({ failure }) => failure, words)
  if (failed) return { kind: 'failed', detail: failed }
  const held = trouble(states, ({ hold }) => hold, words)
  if (held) return { kind: 'held', detail: held }
  if (states.some(({ status }) => status === 'checking')) return { kind: 'checking', detail: t('offline.checking') }
  if (states.some(({ isUpToDate }) => !isUpToDate)) return { kind: 'checking', detail: t('offline.waiting') }

  const overdue = states.filter(({ status }) => status === 'due' || status === 'late')
  if (overdue.length > 0) return { kind: 'saved', detail: t('offline.due', { charts: namesOf(overdue, words) }) }
  const next = Math.min(...states.map(({ nextAt }) => nextAt ?? Infinity))
  const detail = next < Infinity ? t('offline.next', { time: formatInZone(next, zone, language) }) : ''
  return { kind: 'saved', detail }
}

function summaryOf(chartIds: readonly string[], words: Words, zone: Zone): Summary {
  const states = chartIds
    .map(chartStateOf)
    .filter((state): state is Kept => !['locked', 'mapPage', 'retired'].includes(state.status))
  const saved = states.filter(({ isSaved }) => isSaved).length
  const total = states.length
  return { ...describe(states, words, zone), total, count: words.t('offline.count', { saved, total }) }
}

const onSummaryChange = (listener: () => void): (() => void) =>
  stoppingAll(onChartStateChange(listener), downloadProgress.subscribe(listener))

export function useSummary(chartIds: readonly string[]): Summary {
  const words = useWords()
  const zone = useZone()
  const read = useShallow((ids: readonly string[]) => summaryOf(ids, words, zone))
  return useSyncExternalStore(onSummaryChange, () => read(chartIds))
}

// Home's line about the pins: how many are saved, and what is old, under way, missing or next.
import { briefLabel, formatInZone, nextExpectedAt, type ChartDef, type Zone } from '@chart-viewer/core'
import { useSyncExternalStore } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { isUnanswered, type FailureKind } from '@/lib/api/failure'
import type { Hold } from '@/lib/charts/allowance'
import { pictureKey } from '@/lib/charts/cacheIndex'
import { onFactsChange, pictureStateOf } from '@/lib/charts/chartFacts'
import { downloadProgress } from '@/lib/charts/downloadJob'
import type { PictureState } from '@/lib/charts/pictureState'
import { useZone } from '@/lib/charts/zone'
import { useWords, type Words } from '@/lib/i18n/language'
import { readableCharts } from '@/lib/pins/readable'
import { onPlanChange } from '@/lib/plan/entitlement'
import { useAppCodeState, type AppCodeState } from '@/lib/platform/appCode'

export interface Summary {
  /** `old` stands in for `saved`, `checking` and `saving` while any chart has expired or been replaced twice. */
  kind: 'saved' | 'checking' | 'saving' | 'old' | 'held' | 'failed' | 'cutOff'
  /** "8 of 8 saved" */
  count: string
  detail: string
  /** From 0 to 1, while saving. */
  progress?: number
  /** The charts that can be saved. With none, there is no line. */
  total: number
}

interface Pin {
  chart: ChartDef
  state: PictureState
}
type Line = Pick<Summary, 'kind' | 'detail' | 'progress'>

const NAMES_LISTED = 3

function namesOf(pins: Pin[], { t, language }: Words): string {
  const names = pins.slice(0, NAMES_LISTED).map(({ chart }) => briefLabel(chart, language))
  const listed = names.join(names.some((name) => name.includes(',')) ? '; ' : t('offline.comma'))
  return pins.length > names.length ? t('offline.andMore', { listed, more: pins.length - names.length }) : listed
}

/** The first reason that any chart has, and the charts that it holds for. */
function trouble(
  pins: Pin[],
  reasonOf: (state: PictureState) => FailureKind | Hold | null,
  words: Words,
): string | null {
  const reason = pins.map(({ state }) => reasonOf(state)).find(Boolean)
  if (!reason) return null
  const affected = pins.filter(({ state }) => reasonOf(state) === reason)
  const why = words.t(`offline.reason.${reason}`)
  const isForAll = affected.length === pins.length && pins.length > 1
  return isForAll ? why : words.t('offline.because', { charts: namesOf(affected, words), reason: why })
}

const isUpToDate = ({ state }: Pin): boolean => state.sheet !== undefined && !state.toFetch

function whileSaving(pins: Pin[], pin: Pin, part: number, words: Words): Line {
  const detail = words.t('offline.saving', { chart: namesOf([pin], words), percent: Math.round(100 * part) })
  return { kind: 'saving', detail, progress: (pins.filter(isUpToDate).length + part) / pins.length }
}

function whileNotSaving(pins: Pin[], words: Words, zone: Zone): Line {
  const { t, language } = words
  const where = (holds: (state: PictureState) => unknown): Pin[] => pins.filter(({ state }) => holds(state))
  if (where(({ waiting }) => waiting).length > 0) return { kind: 'checking', detail: t('offline.checking') }

  const link = pins.map(({ state }) => state.failure).find((failure) => failure && isUnanswered(failure))
  if (link) {
    const unsaved = where(({ sheet }) => !sheet)
    const missing = unsaved.length > 0 && t('offline.missing', { charts: namesOf(unsaved, words) })
    return { kind: 'cutOff', detail: [t(`offline.reason.${link}`), missing].filter(Boolean).join(' · ') }
  }
  const failed = trouble(pins, ({ failure }) => failure, words)
  if (failed) return { kind: 'failed', detail: failed }
  const held = trouble(pins, ({ hold }) => hold, words)
  if (held) return { kind: 'held', detail: held }
  if (where(({ status }) => status === 'checking').length > 0)
    return { kind: 'checking', detail: t('offline.checking') }
  if (!pins.every(isUpToDate)) return { kind: 'checking', detail: t('offline.waiting') }

  const overdue = where(({ status }) => status === 'due' || status === 'late')
  // An old chart has been named already.
  const recent = overdue.filter(({ state }) => !state.age)
  if (overdue.length > 0)
    return { kind: 'saved', detail: recent.length > 0 ? t('offline.due', { charts: namesOf(recent, words) }) : '' }
  const next = Math.min(
    ...pins.map(
      ({ chart, state: { issue } }) => (issue && nextExpectedAt(chart.schedule, issue.issueTimeUtc)) ?? Infinity,
    ),
  )
  return {
    kind: 'saved',
    detail: next < Infinity ? t('offline.next', { time: formatInZone(next, zone, language) }) : '',
  }
}

function withOldCharts(line: Line, pins: Pin[], words: Words): Line {
  const old = pins.filter(({ state }) => state.age)
  if (old.length === 0) return line
  const isAll = old.length === pins.length && pins.length > 1
  const named = isAll ? words.t('offline.allOld') : words.t('offline.old', { charts: namesOf(old, words) })
  const detail = [named, line.detail].filter(Boolean).join(' · ')
  const isCalm = line.kind === 'saved' || line.kind === 'checking' || line.kind === 'saving'
  return { ...line, kind: isCalm ? 'old' : line.kind, detail }
}

/** Saved charts are of no use offline until a browser has saved the app that opens them. */
function withAppCode(line: Line, appCode: AppCodeState, { t }: Words): Line {
  if (appCode === 'saved') return line
  if (line.kind === 'cutOff') return { ...line, detail: `${line.detail} · ${t('offline.appNotSaved')}` }
  if (line.kind !== 'saved') return line
  return appCode === 'saving'
    ? { kind: 'saving', detail: t('offline.savingApp') }
    : { kind: 'failed', detail: t('offline.appNotSaved') }
}

export function useSummary(chartIds: readonly string[]): Summary {
  const words = useWords()
  const zone = useZone()
  const appCode = useAppCodeState()
  const readable = useShallow(readableCharts)
  const charts = useSyncExternalStore(onPlanChange, () => readable([...chartIds]))
  const read = useShallow((all: ChartDef[]) => all.map((chart) => pictureStateOf(chart)))
  const states = useSyncExternalStore(
    (listener) => onFactsChange(chartIds, listener),
    () => read(charts),
  )
  const pins = charts.flatMap((chart, at) => (states[at] ? { chart, state: states[at] } : []))
  const keys = pins.map(
    ({ chart, state: { toFetch } }) => toFetch && pictureKey({ chartId: chart.id, issue: toFetch, size: 'full' }),
  )
  const key = useStore(downloadProgress, (progress) => keys.find((one) => one && progress[one] !== undefined))
  const part = useStore(downloadProgress, (progress) => (key && progress[key]) || 0)
  const beingSaved = key && pins[keys.indexOf(key)]
  const line = beingSaved ? whileSaving(pins, beingSaved, part, words) : whileNotSaving(pins, words, zone)
  const saved = states.filter(({ sheet }) => sheet).length
  const total = pins.length
  const count = words.t(appCode === 'saved' ? 'offline.count' : 'offline.downloadedCount', { saved, total })
  return { ...withOldCharts(withAppCode(line, appCode, words), pins, words), total, count }
}

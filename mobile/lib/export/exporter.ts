// A screen's exports, one at a time, with their progress and a true account of their end. Leaving cancels.
import type { Report } from '@chart-viewer/core/reportRecord'
import { useEffect, useRef, useState } from 'react'

import { words } from '@/lib/i18n/language'
import { share } from '@/lib/platform/share'
import type { Delivery, ExportFormat, OutgoingFile } from '@/lib/platform/shareTypes'

import { chartFigure, fileStem, reportFigure, type Figure } from './figure'
import { gather, type Choice, type Found, type Missing } from './gather'
import { pagesOf, pngOf } from './layout'
import { pdfFile } from './pdfFile'

export type ExportState =
  | { step: 'fetching' | 'making'; done: number; total: number }
  | { step: 'missing'; missing: Missing[]; found: Found[] }
  | { step: 'ended'; outcome: Delivery | 'failed'; fileCount?: number; unchecked?: Found[] }

interface Job {
  format: ExportFormat
  show: (state: ExportState) => void
  signal: AbortSignal
}

async function makeFiles(figures: Figure[], { format, show, signal }: Job): Promise<OutgoingFile[]> {
  async function eachFigure<T>(make: (figure: Figure) => Promise<T>): Promise<T[]> {
    const made: T[] = []
    for (const figure of figures) {
      if (signal.aborted) throw new Error('The export was cancelled')
      show({ step: 'making', done: made.length, total: figures.length })
      made.push(await make(figure))
    }
    return made
  }
  if (format === 'png')
    return eachFigure(async (one) => ({ stem: fileStem(one.scene, one.title), format, bytes: await pngOf(one) }))
  const { scene, title } = figures[0]!
  const stem = fileStem(scene, figures.length > 1 ? `${figures.length} charts` : title)
  return [{ stem, format, bytes: pdfFile((await eachFigure(pagesOf)).flat()) }]
}

async function deliver(figures: Figure[], job: Job, unchecked?: Found[]): Promise<void> {
  const outgoing = await makeFiles(figures, job)
  if (job.signal.aborted) return
  job.show({ step: 'ended', outcome: await share(outgoing, job.signal), fileCount: outgoing.length, unchecked })
}

async function sendCharts(choices: Choice[], job: Job): Promise<void> {
  let done = 0
  const showProgress = (): void => job.show({ step: 'fetching', done: done++, total: choices.length })
  showProgress()
  const results = await gather(choices, showProgress, job.signal)
  const found = results.filter((result) => 'image' in result)
  const missing = results.filter((result) => 'reason' in result)
  if (missing.length > 0) return job.show({ step: 'missing', missing, found })
  const figures = found.map((one) => chartFigure(one, words()))
  const unchecked = found.filter(({ isUnchecked }) => isUnchecked)
  await deliver(figures, job, unchecked)
}

/** What is chosen now, less the charts that the last try could not get. Those that it did get are not fetched again. */
export function withoutMissing(chosen: Choice[], state: ExportState | null): Choice[] {
  if (state?.step !== 'missing') return chosen
  return chosen
    .filter(({ chart }) => !state.missing.some((one) => one.chart === chart))
    .map((choice) => state.found.find(({ chart }) => chart === choice.chart) ?? choice)
}

export interface Exporter {
  state: ExportState | null
  isBusy: boolean
  exportCharts: (choices: Choice[], format: ExportFormat) => void
  exportReport: (report: Report, format: ExportFormat) => void
  cancel: () => void
}

export function useExporter(): Exporter {
  const [state, setState] = useState<ExportState | null>(null)
  const running = useRef<AbortController>(null)
  useEffect(() => () => running.current?.abort(), [])

  function start(format: ExportFormat, work: (job: Job) => Promise<void>): void {
    running.current?.abort()
    running.current = new AbortController()
    const { signal } = running.current
    const show = (next: ExportState): void => void (signal.aborted || setState(next))
    work({ format, show, signal }).catch(() => show({ step: 'ended', outcome: 'failed' }))
  }

  return {
    state,
    isBusy: state?.step === 'fetching' || state?.step === 'making',
    exportCharts: (choices, format) => start(format, (job) => sendCharts(choices, job)),
    exportReport: (report, format) => start(format, async (job) => deliver([await reportFigure(report, words())], job)),
    cancel() {
      running.current?.abort()
      setState({ step: 'ended', outcome: 'cancelled' })
    },
  }
}

// A screen's exports, one at a time, with their progress and a true account of their end. Leaving cancels.
import type { Report } from '@chart-viewer/core/reportRecord'
import { useEffect, useRef, useState } from 'react'

import { logFault } from '@/lib/feedback/log'
import { words } from '@/lib/i18n/language'
import { CanvasBlockedError } from '@/lib/platform/canvasBlocked'
import { print } from '@/lib/platform/print'
import { share } from '@/lib/platform/share'
import type { Delivery, ExportFormat, OutgoingFile } from '@/lib/platform/shareTypes'

import { chartFigure, fileStem, reportFigure, safeWords, type Figure } from './figure'
import { gather, type Choice, type Found, type Missing } from './gather'
import { pagesOf, pngsOf } from './layout'
import { pdfFile } from './pdfFile'

export type ExportState =
  | { step: 'fetching' | 'making'; done: number; total: number }
  | { step: 'missing'; missing: Missing[]; found: Found[] }
  | { step: 'ended'; outcome: Delivery | 'failed' | 'canvasBlocked'; fileCount?: number; unchecked?: Found[] }

/** Print takes the PDF. */
export type Output = ExportFormat | 'print'

interface Job {
  output: Output
  /** The name of the set that the charts are from. */
  setName?: string
  show: (state: ExportState) => void
  signal: AbortSignal
}

async function pngFilesOf(figure: Figure): Promise<OutgoingFile[]> {
  const stem = fileStem(figure.scene, figure.title)
  const pngs = await pngsOf(figure)
  return pngs.map((bytes, index) => ({ stem: index === 0 ? stem : `${stem}_${index + 1}`, format: 'png', bytes }))
}

async function makeFiles(figures: Figure[], { output, setName = '', show, signal }: Job): Promise<OutgoingFile[]> {
  async function eachFigure<T>(make: (figure: Figure) => Promise<T>): Promise<T[]> {
    const made: T[] = []
    for (const figure of figures) {
      if (signal.aborted) throw new Error('The export was cancelled')
      show({ step: 'making', done: made.length, total: figures.length })
      made.push(await make(figure))
    }
    return made
  }
  if (output === 'png') return (await eachFigure(pngFilesOf)).flat()
  const { scene, title } = figures[0]!
  const stem = fileStem(scene, figures.length > 1 ? safeWords(setName) || `${figures.length} charts` : title)
  return [{ stem, format: 'pdf', bytes: pdfFile((await eachFigure(pagesOf)).flat()) }]
}

async function deliver(figures: Figure[], job: Job, unchecked?: Found[]): Promise<void> {
  const outgoing = await makeFiles(figures, job)
  if (job.signal.aborted) return
  const outcome = await (job.output === 'print' ? print(outgoing[0]!, job.signal) : share(outgoing, job.signal))
  job.show({ step: 'ended', outcome, fileCount: outgoing.length, unchecked })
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
  exportCharts: (choices: Choice[], output: Output, setName?: string) => void
  exportReport: (report: Report, output: Output) => void
  cancel: () => void
}

export function useExporter(): Exporter {
  const [state, setState] = useState<ExportState | null>(null)
  const running = useRef<AbortController>(null)
  useEffect(() => () => running.current?.abort(), [])

  function start(what: Pick<Job, 'output' | 'setName'>, work: (job: Job) => Promise<void>): void {
    running.current?.abort()
    running.current = new AbortController()
    const { signal } = running.current
    const show = (next: ExportState): void => void (signal.aborted || setState(next))
    work({ ...what, show, signal }).catch((error: unknown) => {
      if (!signal.aborted) logFault('export', error)
      show({ step: 'ended', outcome: error instanceof CanvasBlockedError ? 'canvasBlocked' : 'failed' })
    })
  }

  return {
    state,
    isBusy: state?.step === 'fetching' || state?.step === 'making',
    exportCharts: (choices, output, setName) => start({ output, setName }, (job) => sendCharts(choices, job)),
    exportReport: (report, output) =>
      start({ output }, async (job) => deliver([await reportFigure(report, words())], job)),
    cancel() {
      running.current?.abort()
      setState({ step: 'ended', outcome: 'cancelled' })
    },
  }
}

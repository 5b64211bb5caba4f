// One export at a time, from the choice to the user's hands, with its progress and a true account of its end.
import { useEffect, useRef, useState } from 'react'

import { words } from '@/lib/i18n/language'
import { capture } from '@/lib/platform/capture'
import { printPdf } from '@/lib/platform/print'
import { share } from '@/lib/platform/share'
import type { Delivery, ExportFormat, OutgoingFile } from '@/lib/platform/shareTypes'
import type { Report } from '@/lib/reports/store'
import { plainScene } from '@/lib/viewer/scene'

import { fileStem } from './fileName'
import { gather, type Choice, type Found, type Missing } from './gather'
import { chartPage, reportPage, type ExportPage } from './page'

export type ExportState =
  | { step: 'fetching' | 'making'; done: number; total: number }
  | { step: 'missing'; missing: Missing[]; found: Found[]; format: ExportFormat }
  | { step: 'ended'; outcome: Delivery | 'failed'; fileCount?: number; unchecked?: Found[] }

export interface Exporter {
  state: ExportState | null
  isBusy: boolean
  exportCharts: (choices: Choice[], format: ExportFormat) => void
  /** Goes on without the charts that are missing. */
  exportFound: (found: Found[], format: ExportFormat) => void
  exportReport: (report: Report, format: ExportFormat) => void
  cancel: () => void
}

interface Run {
  show: (state: ExportState) => void
  signal: AbortSignal
}

async function makeFiles(
  pages: ExportPage[],
  format: ExportFormat,
  title: string,
  { show, signal }: Run,
): Promise<OutgoingFile[]> {
  if (format === 'pdf') {
    show({ step: 'making', done: 0, total: 1 })
    const stem = fileStem(pages[0]!.picture, pages.length > 1 ? `${pages.length} charts` : title)
    return [{ stem, format, bytes: await printPdf(pages) }]
  }
  const made: OutgoingFile[] = []
  for (const { picture, caption } of pages) {
    if (signal.aborted) break
    show({ step: 'making', done: made.length, total: pages.length })
    const { picture: bytes } = await capture({ scene: plainScene(picture), caption })
    made.push({ stem: fileStem(picture, title), format, bytes })
  }
  return made
}

async function deliver(outgoing: OutgoingFile[], { show, signal }: Run, unchecked?: Found[]): Promise<void> {
  if (!signal.aborted) show({ step: 'ended', outcome: await share(outgoing), fileCount: outgoing.length, unchecked })
}

async function sendCharts(found: Found[], format: ExportFormat, run: Run): Promise<void> {
  const pages = found.map(({ image, isUnchecked }) => chartPage(image, isUnchecked, words()))
  await deliver(
    await makeFiles(pages, format, '', run),
    run,
    found.filter(({ isUnchecked }) => isUnchecked),
  )
}

async function gatherAndSend(choices: Choice[], format: ExportFormat, run: Run): Promise<void> {
  let done = 0
  const showProgress = (): void => run.show({ step: 'fetching', done: done++, total: choices.length })
  showProgress()
  const results = await gather(choices, showProgress, run.signal)
  const found = results.filter((result) => 'image' in result)
  const missing = results.filter((result) => 'reason' in result)
  if (missing.length > 0) run.show({ step: 'missing', missing, found, format })
  else if (!run.signal.aborted) await sendCharts(found, format, run)
}

export function useExport(): Exporter {
  const [state, setState] = useState<ExportState | null>(null)
  const running = useRef<AbortController>(null)
  useEffect(() => () => running.current?.abort(), [])

  function start(work: (run: Run) => Promise<void>): void {
    running.current?.abort()
    running.current = new AbortController()
    const { signal } = running.current
    const show = (next: ExportState): void => void (signal.aborted || setState(next))
    work({ show, signal }).catch(() => show({ step: 'ended', outcome: 'failed' }))
  }

  return {
    state,
    isBusy: state?.step === 'fetching' || state?.step === 'making',
    exportCharts: (choices, format) => start((run) => gatherAndSend(choices, format, run)),
    exportFound: (found, format) => start((run) => sendCharts(found, format, run)),
    exportReport: (report, format) =>
      start(async (run) => deliver(await makeFiles([reportPage(report, words())], format, report.title, run), run)),
    cancel() {
      running.current?.abort()
      setState({ step: 'ended', outcome: 'cancelled' })
    },
  }
}

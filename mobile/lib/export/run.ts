// An export, from the choice to the user's hands, with its progress and a true account of its end.
import { words } from '@/lib/i18n/language'
import { capture } from '@/lib/ink/capture'
import { printPdf } from '@/lib/export/print'
import { share } from '@/lib/platform/share'
import type { Delivery, ExportFormat, OutgoingFile } from '@/lib/platform/shareTypes'
import type { Report } from '@/lib/reports/record'
import { plainScene } from '@/lib/viewer/scene'

import { fileStem } from './fileName'
import { gather, type Choice, type Found, type Missing } from './gather'
import { chartPage, reportPage, type ExportPage } from './page'

export type ExportState =
  | { step: 'fetching' | 'making'; done: number; total: number }
  | { step: 'missing'; missing: Missing[]; found: Found[]; format: ExportFormat }
  | { step: 'ended'; outcome: Delivery | 'failed'; fileCount?: number; unchecked?: Found[] }

export interface Run {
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
  if (!signal.aborted)
    show({ step: 'ended', outcome: await share(outgoing, signal), fileCount: outgoing.length, unchecked })
}

export async function sendCharts(found: Found[], format: ExportFormat, run: Run): Promise<void> {
  const pages = found.map(({ image, isUnchecked }) => chartPage(image, isUnchecked, words()))
  await deliver(
    await makeFiles(pages, format, '', run),
    run,
    found.filter(({ isUnchecked }) => isUnchecked),
  )
}

export async function gatherAndSend(choices: Choice[], format: ExportFormat, run: Run): Promise<void> {
  let done = 0
  const showProgress = (): void => run.show({ step: 'fetching', done: done++, total: choices.length })
  showProgress()
  const results = await gather(choices, showProgress, run.signal)
  const found = results.filter((result) => 'image' in result)
  const missing = results.filter((result) => 'reason' in result)
  if (missing.length > 0) run.show({ step: 'missing', missing, found, format })
  else if (!run.signal.aborted) await sendCharts(found, format, run)
}

export async function sendReport(report: Report, format: ExportFormat, run: Run): Promise<void> {
  await deliver(await makeFiles([reportPage(report, words())], format, report.title, run), run)
}

// A screen's exports, one at a time. Leaving the screen cancels the one under way.
import { useEffect, useRef, useState } from 'react'

import type { ExportFormat } from '@/lib/platform/shareTypes'
import type { Report } from '@/lib/reports/record'

import type { Choice, Found } from './gather'
import { gatherAndSend, sendCharts, sendReport, type ExportState, type Run } from './run'

export interface Exporter {
  state: ExportState | null
  isBusy: boolean
  exportCharts: (choices: Choice[], format: ExportFormat) => void
  /** Goes on without the charts that are missing. */
  exportFound: (found: Found[], format: ExportFormat) => void
  exportReport: (report: Report, format: ExportFormat) => void
  cancel: () => void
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
    exportReport: (report, format) => start((run) => sendReport(report, format, run)),
    cancel() {
      running.current?.abort()
      setState({ step: 'ended', outcome: 'cancelled' })
    },
  }
}

// The parts of one viewer, for the Chart Viewer and each half of Split View to lay out.
import type { ChartDef } from '@chart-viewer/core'
import { useState, type ReactNode } from 'react'

import { useTimeChoices } from '@/lib/charts/issues'
import { useOpenedChart, type ChartImageState } from '@/lib/charts/useChartImage'
import { useWords } from '@/lib/i18n/language'
import type { Zoom } from '@/lib/viewer/useZoom'
import { useNoteRead } from '@/lib/viewer/useNoteRead'

import { TimePicker } from './TimePicker'
import { ViewerActions } from './ViewerActions'

interface ViewerParts {
  state: ChartImageState
  actionsWith: (zoom: Zoom) => ReactNode
  timePicker: ReactNode
}

/** Choosing the newest time gives `onTime` none, so that the viewer follows the latest again. */
export function useViewerParts(
  chart: ChartDef,
  time: string | undefined,
  onTime: (time: string | undefined) => void,
): ViewerParts {
  const { t } = useWords()
  const state = useOpenedChart(chart, time)
  const choices = useTimeChoices(chart)
  const [isPicking, setIsPicking] = useState(false)
  useNoteRead(state.image)
  function pickTime(): void {
    choices.retry()
    setIsPicking(true)
  }
  return {
    state,
    actionsWith: (zoom) => (
      <ViewerActions chart={chart} image={state.image} zoom={zoom} time={time} onTimes={pickTime} />
    ),
    timePicker: isPicking && (
      <TimePicker
        title={t('viewer.issueTime')}
        choices={choices}
        chosen={state.image?.issue.issueTimeUtc ?? time}
        onChoose={(chosen) => onTime(chosen === choices.times[0] && !state.earlier ? undefined : chosen)}
        onClose={() => setIsPicking(false)}
      />
    ),
  }
}

// The parts of one viewer, for the Chart Viewer and each half of Split View to lay out.
import type { ChartDef } from '@chart-viewer/core'
import { useState, type ReactNode } from 'react'

import { useChartImage, type ChartImageState } from '@/lib/charts/useChartImage'
import { useWords } from '@/lib/i18n/language'
import type { Zoom } from '@/lib/viewer/useZoom'
import { useNoteRead } from '@/lib/viewer/useNoteRead'
import { useTimeChoices } from '@/lib/viewer/useTimeChoices'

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
  const state = useChartImage(chart, time)
  const choices = useTimeChoices(chart)
  const [isPicking, setIsPicking] = useState(false)
  useNoteRead(state.image)
  return {
    state,
    actionsWith: (zoom) => (
      <ViewerActions chart={chart} image={state.image} zoom={zoom} time={time} onTimes={() => setIsPicking(true)} />
    ),
    timePicker: isPicking && (
      <TimePicker
        title={t('viewer.issueTime')}
        choices={choices}
        chosen={state.image?.issue.issueTimeUtc ?? time}
        onChoose={(chosen) => onTime(chosen === choices.times[0] ? undefined : chosen)}
        onClose={() => setIsPicking(false)}
      />
    ),
  }
}

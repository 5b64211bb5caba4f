// The Chart Viewer. Offline it shows the cached picture with its date, or says that there is none.
import { chartLabel, type ChartDef } from '@chart-viewer/core'
import { useIsFocused } from 'expo-router'
import { useEffect, type ReactNode } from 'react'

import { PinStepper } from '@/components/pins/PinStepper'
import { Screen } from '@/components/ui/Screen'
import { noteOpened } from '@/lib/charts/history'
import { useChartImage } from '@/lib/charts/useChartImage'
import { useWords } from '@/lib/i18n/language'
import { usePinRound } from '@/lib/pins/usePinRound'
import { useZoom } from '@/lib/viewer/useZoom'

import { ChartPane } from './ChartPane'
import { Credit } from './Credit'
import { ViewerActions } from './ViewerActions'

interface Props {
  chart: ChartDef
  time?: string
  fromHome: boolean
}

export function ChartViewer({ chart, time, fromHome }: Props): ReactNode {
  const { language } = useWords()
  const state = useChartImage(chart, time)
  const { image } = state
  const zoom = useZoom()
  const round = usePinRound(chart.id, fromHome, image !== undefined)
  const isFocused = useIsFocused()

  useEffect(() => {
    if (image && isFocused) noteOpened(chart.id, image.issue.issueTimeUtc, image.demo)
  }, [chart.id, image, isFocused])

  return (
    <Screen title={chartLabel(chart, language)} footer={<ViewerActions chart={chart} />}>
      <ChartPane chart={chart} state={state} zoom={zoom} onSwipe={round?.step} />
      {round && <PinStepper round={round} />}
      <Credit chart={chart} />
    </Screen>
  )
}

// The Chart Viewer. Offline it shows the cached picture with its date, or says that there is none.
import { chartLabel, neighboursOf, type ChartDef } from '@chart-viewer/core'
import { router, Stack } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { GuideBesideChart } from '@/components/guide/GuideBesideChart'
import { PinStepper } from '@/components/pins/PinStepper'
import { IconButton } from '@/components/ui/IconButton'
import { useWords } from '@/lib/i18n/language'
import { usePinRound } from '@/lib/pins/usePinRound'
import { withAccess } from '@/lib/plan/access'
import { useCanSplit } from '@/lib/split/useCanSplit'
import { useChartView, type ChartView } from '@/lib/viewer/useChartView'
import { stepTo } from '@/lib/viewer/viewActions'
import { viewOfPanel } from '@/lib/viewer/viewBoxes'
import { WHOLE_VIEW } from '@/lib/viewer/zoomMath'

import { Action } from './ActionBar'
import { ChartCaption } from './ChartCaption'
import { ChartLayout } from './ChartLayout'
import { ChartPicture } from './ChartPicture'
import { Credit } from './Credit'
import { useViewerParts } from './useViewerParts'
import { ViewTools } from './ViewTools'

interface Props {
  chart: ChartDef
  time?: string
  panel?: number
  fromHome: boolean
}

const showTime = (time: string | undefined): void => router.setParams({ time })

export function ChartViewer({ chart, time, panel, fromHome }: Props): ReactNode {
  const { t, language } = useWords()
  const { state, actionsWith, timePicker } = useViewerParts(chart, time, showTime)
  const view = useChartView(chart, state.image, panel)
  const [isGuideOpen, setIsGuideOpen] = useState(false)
  const header = { headerRight: () => <GuideButton onPress={() => setIsGuideOpen((isOpen) => !isOpen)} /> }
  const round = usePinRound(chart.id, fromHome, state.image !== undefined)
  const canSplit = useCanSplit()
  const split = (): void =>
    withAccess({ action: 'split' }, () =>
      router.navigate({ pathname: '/split', params: { left: chart.id, leftTime: time } }),
    )

  return (
    <ChartLayout
      title={chartLabel(chart, language)}
      caption={<ChartCaption chart={chart} state={state} leadHours={view.panel?.leadHours ?? undefined} />}
      controls={
        <>
          <ViewTools chart={chart} view={view} />
          {round && <PinStepper round={round} />}
        </>
      }
      credit={<Credit chart={chart} />}
      guide={
        isGuideOpen && (
          <GuideBesideChart
            chart={chart}
            panels={view.panels}
            panel={view.panel}
            onPanel={(chosen) => view.show(chosen && view.stage ? viewOfPanel(chosen, view.stage) : WHOLE_VIEW)}
            onClose={() => setIsGuideOpen(false)}
          />
        )
      }
      actions={
        <>
          <SeriesStep way="previous" chart={chart} view={view} />
          {actionsWith(view.zoom)}
          {canSplit && (
            <Action icon="browsers-outline" label={t('split.title')} testID="action-split" onPress={split} />
          )}
          <SeriesStep way="next" chart={chart} view={view} />
        </>
      }
    >
      <Stack.Screen options={header} />
      <ChartPicture
        chart={chart}
        state={state}
        zoom={view.zoom}
        onStage={view.onStage}
        onSwipe={round?.step}
        onTime={showTime}
      />
      {timePicker}
    </ChartLayout>
  )
}

function GuideButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useWords()
  return (
    <IconButton icon="book-outline" label={t('viewer.guide')} testID="open-guide" repeats={false} onPress={onPress} />
  )
}

interface StepProps {
  way: 'previous' | 'next'
  chart: ChartDef
  view: ChartView
}

function SeriesStep({ way, chart, view }: StepProps): ReactNode {
  const { t, language } = useWords()
  const other = neighboursOf(chart)[way]
  if (!other?.step) return null
  return (
    <Action
      icon={way === 'next' ? 'play-forward-outline' : 'play-back-outline'}
      label={t(`viewer.series.${way}`, { chart: chartLabel(other, language) })}
      caption={other.step.label[language]}
      testID={`series-${way}`}
      onPress={() => stepTo(other, view)}
    />
  )
}

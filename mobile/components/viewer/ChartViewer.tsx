// The Chart Viewer. Offline it shows the cached picture with its date, or says that there is none.
import { ANALYSIS_LABEL, chartLabel, leadLabel, neighboursOf, type ChartDef } from '@chart-viewer/core'
import { router, Stack } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { GuideBesideChart } from '@/components/guide/GuideBesideChart'
import { IconButton } from '@/components/ui/IconButton'
import { useChipTime } from '@/lib/charts/chipTime'
import { useMissedTime, usePinIssues } from '@/lib/home/pinIssues'
import { useWords } from '@/lib/i18n/language'
import { useShownSet } from '@/lib/pins/store'
import { withAccess } from '@/lib/plan/access'
import { useCanSplit } from '@/lib/split/useCanSplit'
import { useChartView, type ChartView, type ViewRequest } from '@/lib/viewer/useChartView'
import { useGridSteps, type GridSteps } from '@/lib/viewer/useGridSteps'
import { usePinRound } from '@/lib/viewer/usePinRound'
import { stepTo } from '@/lib/viewer/viewActions'
import { WHOLE_VIEW } from '@/lib/viewer/zoomMath'

import { Action } from './ActionBar'
import { ChartCaption } from './ChartCaption'
import { ChartLayout } from './ChartLayout'
import { ChartPicture } from './ChartPicture'
import { ChartTitle } from './ChartTitle'
import { Credit } from './Credit'
import { useViewerParts } from './useViewerParts'
import { ViewControls } from './ViewControls'

interface Props {
  chart: ChartDef
  time?: string
  request: ViewRequest
}

const showTime = (time: string | undefined): void => router.setParams({ time })

export function ChartViewer({ chart, time, request }: Props): ReactNode {
  const { t, language } = useWords()
  const { state, actionsWith, timePicker } = useViewerParts(chart, time, showTime)
  const view = useChartView(chart, state.image, request)
  const [isGuideOpen, setIsGuideOpen] = useState(false)
  const header = {
    headerTitle: () => <ChartTitle chart={chart} />,
    headerRight: () => <GuideButton onPress={() => setIsGuideOpen((isOpen) => !isOpen)} />,
  }
  const pins = usePinIssues(useShownSet())
  const round = usePinRound(pins, request.pinKey, view)
  const grid = useGridSteps(chart, view, request)
  const missedTime = useMissedTime(pins.find(({ key }) => key === request.pinKey))
  const chipTime = useChipTime()
  const remark = missedTime
    ? t('pins.time.lacks', { time: chipTime({ from: missedTime, to: missedTime }) })
    : view.missesArea
      ? t('pins.place.outside')
      : undefined
  const canSplit = useCanSplit()
  const split = (): void =>
    withAccess({ action: 'split' }, () =>
      router.navigate({ pathname: '/split', params: { left: chart.id, leftTime: time } }),
    )

  return (
    <ChartLayout
      title={chartLabel(chart, language)}
      caption={<ChartCaption chart={chart} state={state} panel={view.panel ?? undefined} remark={remark} />}
      controls={<ViewControls chart={chart} issue={state.image?.issue} view={view} round={round} grid={grid} />}
      credit={<Credit chart={chart} picture={state.image ?? state.preview} />}
      guide={
        isGuideOpen && (
          <GuideBesideChart
            chart={chart}
            panels={view.panels}
            panel={view.panel}
            onPanel={(chosen) => (chosen ? view.showPanel(chosen) : view.show(WHOLE_VIEW))}
            onClose={() => setIsGuideOpen(false)}
          />
        )
      }
      actions={
        <>
          <SeriesStep way="previous" chart={chart} view={view} grid={grid} />
          {actionsWith(view.zoom)}
          {canSplit && (
            <Action icon="browsers-outline" label={t('split.title')} testID="action-split" onPress={split} />
          )}
          <SeriesStep way="next" chart={chart} view={view} grid={grid} />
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
  grid: GridSteps | null
}

function SeriesStep({ way, chart, view, grid }: StepProps): ReactNode {
  const { t, language } = useWords()
  const cell = grid?.[way]
  const other = grid ? cell?.chart : neighboursOf(chart)[way]
  if (!other) return null
  const label = cell ? (cell.lead === 0 ? ANALYSIS_LABEL : leadLabel([cell.lead])) : other.step?.label
  return (
    <Action
      icon={way === 'next' ? 'play-forward-outline' : 'play-back-outline'}
      label={t(`viewer.series.${way}`, { chart: chartLabel(other, language) })}
      caption={label?.[language]}
      testID={`series-${way}`}
      onPress={() => (cell ? grid?.go(cell) : stepTo(other, view))}
    />
  )
}

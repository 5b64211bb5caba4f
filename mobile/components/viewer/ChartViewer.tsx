// The Chart Viewer. Offline it shows the cached picture with its date, or says that there is none.
import { chartLabel, type ChartDef } from '@chart-viewer/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { PinStepper } from '@/components/pins/PinStepper'
import { useWords } from '@/lib/i18n/language'
import { usePinRound } from '@/lib/pins/usePinRound'
import { withAccess } from '@/lib/plan/access'
import { useCanSplit } from '@/lib/split/useCanSplit'
import { useZoom } from '@/lib/viewer/useZoom'

import { Action } from './ActionBar'
import { ChartCaption } from './ChartCaption'
import { ChartLayout } from './ChartLayout'
import { ChartPicture } from './ChartPicture'
import { Credit } from './Credit'
import { useViewerParts } from './useViewerParts'

interface Props {
  chart: ChartDef
  time?: string
  fromHome: boolean
}

export function ChartViewer({ chart, time, fromHome }: Props): ReactNode {
  const { t, language } = useWords()
  const { state, actions, timePicker } = useViewerParts(chart, time, (chosen) => router.setParams({ time: chosen }))
  const zoom = useZoom()
  const round = usePinRound(chart.id, fromHome, state.image !== undefined)
  const canSplit = useCanSplit()
  const split = (): void =>
    withAccess({ action: 'split' }, () =>
      router.navigate({ pathname: '/split', params: { left: chart.id, leftTime: time } }),
    )

  return (
    <ChartLayout
      title={chartLabel(chart, language)}
      caption={<ChartCaption chart={chart} state={state} />}
      controls={round && <PinStepper round={round} />}
      credit={<Credit chart={chart} />}
      actions={
        <>
          {actions}
          {canSplit && (
            <Action icon="browsers-outline" label={t('split.title')} testID="action-split" onPress={split} />
          )}
        </>
      }
    >
      <ChartPicture chart={chart} state={state} zoom={zoom} onSwipe={round?.step} />
      {timePicker}
    </ChartLayout>
  )
}

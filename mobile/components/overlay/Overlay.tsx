// Overlay: one layer on a surface analysis. Offline it works from cached pictures.
import type { ChartDef } from '@chart-viewer/core'
import { Stack } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { Action } from '@/components/viewer/ActionBar'
import { AnnotateAction } from '@/components/viewer/AnnotateAction'
import { ChartLayout } from '@/components/viewer/ChartLayout'
import { ChartPicture } from '@/components/viewer/ChartPicture'
import { Credit } from '@/components/viewer/Credit'
import { TrialRemark } from '@/components/viewer/Remark'
import { SceneView } from '@/components/viewer/SceneView'
import { TimePicker } from '@/components/viewer/TimePicker'
import { ZoomSurface } from '@/components/viewer/ZoomSurface'
import { useWords } from '@/lib/i18n/language'
import { firstPair, useOverlay, type Pair } from '@/lib/overlay/overlay'
import { FIRST_OPACITY, plainScene } from '@/lib/viewer/scene'
import { useSpendTrial } from '@/lib/viewer/trialVisit'
import { useZoom } from '@/lib/viewer/useZoom'
import { pictureWords } from '@/lib/viewer/wording'
import { WHOLE_VIEW } from '@/lib/viewer/zoomMath'

import { OpacityControl } from './OpacityControl'
import { OverlayCaption } from './OverlayCaption'
import { PairDialog } from './PairDialog'

// On a small phone the captions have no line to spare.
const HEADER = { headerRight: () => <TrialRemark /> }

export function Overlay({ first, firstTime }: { first: Pair; firstTime: string | undefined }): ReactNode {
  const words = useWords()
  const { t } = words
  const [pair, setPair] = useState(first)
  const [time, setTime] = useState(firstTime)
  const [opacity, setOpacity] = useState(FIRST_OPACITY)
  const [swapped, setSwapped] = useState(false)
  const [dialog, setDialog] = useState<'pair' | 'time' | null>(null)
  const zoom = useZoom()
  const state = useOverlay(pair, time)
  const { base, placed } = state
  useSpendTrial('overlay', placed !== null)

  const scene = base.image && { ...plainScene(base.image), layer: placed, opacity, swapped }

  function changeBase(chart: ChartDef): void {
    if (chart === pair.base) return
    setPair(firstPair(chart) ?? pair)
    setTime(undefined)
    zoom.set(WHOLE_VIEW)
  }

  return (
    <ChartLayout
      testID="overlay"
      isBusy
      title={t('overlay.title')}
      caption={<OverlayCaption pair={pair} state={state} swapped={swapped} onMatch={() => setTime(undefined)} />}
      controls={<OpacityControl value={opacity} onChange={setOpacity} />}
      credit={<Credit chart={pair.base} edited />}
      actions={
        <>
          <Action
            icon="layers-outline"
            label={t('overlay.charts')}
            testID="overlay-charts"
            onPress={() => setDialog('pair')}
          />
          <Action
            icon="time-outline"
            label={t('viewer.times')}
            testID="action-times"
            onPress={() => setDialog('time')}
          />
          <Action
            icon="swap-vertical"
            label={t('overlay.swap')}
            testID="overlay-swap"
            checked={swapped}
            onPress={() => setSwapped(!swapped)}
          />
          <AnnotateAction scene={placed ? scene : undefined} zoom={zoom} />
        </>
      }
    >
      <Stack.Screen options={HEADER} />
      {scene ? (
        <ZoomSurface
          zoom={zoom}
          picture={scene.base}
          testID="chart-image"
          label={[
            pictureWords(pair.base, scene.base.issue, words),
            placed && pictureWords(pair.layer, placed.issue, words),
          ]
            .filter(Boolean)
            .join('; ')}
        >
          {({ fitted }) => <SceneView scene={scene} width={fitted.width} />}
        </ZoomSurface>
      ) : (
        <ChartPicture chart={pair.base} state={base} zoom={zoom} />
      )}
      {dialog === 'pair' && (
        <PairDialog
          pair={pair}
          onBase={changeBase}
          onLayer={(layer) => setPair({ ...pair, layer })}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'time' && (
        <TimePicker
          title={t('overlay.baseTime')}
          choices={state.baseChoices}
          chosen={base.image?.issue.issueTimeUtc ?? time}
          onChoose={setTime}
          onClose={() => setDialog(null)}
        />
      )}
    </ChartLayout>
  )
}

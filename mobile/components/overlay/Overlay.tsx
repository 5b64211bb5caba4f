// Overlay: one layer on a surface analysis. Offline it works from cached pictures.
import { chartLabel } from '@chart-viewer/core'
import { useState, type ReactNode } from 'react'

import { Action } from '@/components/viewer/ActionBar'
import { AnnotateAction } from '@/components/viewer/AnnotateAction'
import { ChartCaption } from '@/components/viewer/ChartCaption'
import { ChartLayout } from '@/components/viewer/ChartLayout'
import { ChartPicture } from '@/components/viewer/ChartPicture'
import { Credit } from '@/components/viewer/Credit'
import { SceneView } from '@/components/viewer/SceneView'
import { TimePicker } from '@/components/viewer/TimePicker'
import { ZoomSurface } from '@/components/viewer/ZoomSurface'
import { useWords } from '@/lib/i18n/language'
import type { Pair } from '@/lib/overlay/pairs'
import { useOverlay } from '@/lib/overlay/useOverlay'
import { layerWords } from '@/lib/overlay/wording'
import { FIRST_OPACITY, plainScene } from '@/lib/viewer/scene'
import { useSpendTrial } from '@/lib/viewer/trialVisit'
import { useZoom } from '@/lib/viewer/useZoom'
import { pictureWords } from '@/lib/viewer/wording'

import { LayerCaption } from './LayerCaption'
import { LayerChips } from './LayerChips'
import { OpacityControl } from './OpacityControl'

export function Overlay({ first, firstTime }: { first: Pair; firstTime: string | undefined }): ReactNode {
  const words = useWords()
  const { t, language } = words
  const [pair, setPair] = useState(first)
  const [time, setTime] = useState(firstTime)
  const [opacity, setOpacity] = useState(FIRST_OPACITY)
  const [swapped, setSwapped] = useState(false)
  const [isPicking, setIsPicking] = useState(false)
  const zoom = useZoom()
  const state = useOverlay(pair, time)
  const { base, placed } = state
  useSpendTrial('overlay', placed !== null)

  const scene = base.image && { ...plainScene(base.image), layer: placed, opacity, swapped }
  const named = (name: string, isOnTop: boolean): string => (isOnTop && placed ? t('overlay.onTop', { name }) : name)
  const baseName = named(chartLabel(pair.base, language), swapped)

  return (
    <ChartLayout
      testID="overlay"
      isBusy
      title={t('overlay.title')}
      caption={
        <>
          <ChartCaption chart={pair.base} state={base} name={baseName} testID="overlay-base" />
          <LayerCaption pair={pair} state={state} name={named(layerWords(pair.layer, words), !swapped)} />
        </>
      }
      controls={
        <>
          <OpacityControl value={opacity} onChange={setOpacity} />
          <LayerChips pair={pair} onChoose={(layer) => setPair({ ...pair, layer })} />
        </>
      }
      credit={<Credit chart={pair.base} edited />}
      actions={
        <>
          <Action
            icon="time-outline"
            label={t('viewer.times')}
            testID="action-times"
            onPress={() => setIsPicking(true)}
          />
          <Action
            icon="swap-vertical"
            label={t('overlay.swap')}
            testID="overlay-swap"
            checked={swapped}
            onPress={() => setSwapped(!swapped)}
          />
          <AnnotateAction scene={placed ? scene : undefined} />
        </>
      }
    >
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
      {isPicking && (
        <TimePicker
          title={t('overlay.baseTime')}
          choices={state.baseChoices}
          chosen={base.image?.issue.issueTimeUtc ?? time}
          onChoose={setTime}
          onClose={() => setIsPicking(false)}
        />
      )}
    </ChartLayout>
  )
}

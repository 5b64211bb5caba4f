// The chart with its ink. The stroke under the finger has a layer of its own, so that the rest is not redrawn.
import { POINT_LIMIT, type Box, type Size, type Stroke } from '@chart-viewer/core'
import { useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { createStore, useStore, type StoreApi } from 'zustand'

import { SceneView } from '@/components/viewer/SceneView'
import { ZoomSurface } from '@/components/viewer/ZoomSurface'
import { ERASER_TRAIL } from '@/constants/ink'
import { labelIn } from '@/lib/charts/wording'
import { showToast } from '@/lib/feedback/toast'
import { useWords, words } from '@/lib/i18n/language'
import type { Editor } from '@/lib/ink/editor'
import { inkTracer, lineOf } from '@/lib/ink/lines'
import { drawingHand } from '@/lib/ink/pen'
import type { Scene } from '@/lib/viewer/scene'
import { useHandedZoom, type Zoom } from '@/lib/viewer/useZoom'
import { pictureAt, type Stage } from '@/lib/viewer/zoomMath'

import { InkLayer } from './InkLayer'
import { StylusInput } from './StylusInput'

type Live = StoreApi<Stroke | null>

export function InkCanvas({ editor, scene }: { editor: Editor; scene: Scene }): ReactNode {
  const { t, language } = useWords()
  const zoom = useHandedZoom(scene.base)
  const [live] = useState(() => createStore<Stroke | null>(() => null))
  // The hand and the tracer below hold state, so each must be made once.
  const hand = useMemo(() => {
    const add = (stroke: Stroke): unknown =>
      editor.add(stroke) || showToast(words().t('ink.full', { limit: POINT_LIMIT }))
    return drawingHand(zoom, live, add)
  }, [zoom, live, editor])
  return (
    <StylusInput hand={hand}>
      <ZoomSurface
        twoFingers
        isHeldStill={hand.isStylusDown}
        zoom={zoom}
        picture={scene.base}
        gestureFor={hand.gestureOn}
        testID="ink-canvas"
        label={t('ink.canvas', { chart: labelIn(language, scene.base.chartDefId) })}
        above={(stage) => <PaneInk editor={editor} live={live} picture={scene.base} zoom={zoom} stage={stage} />}
      >
        {({ fitted }) => <SceneView scene={scene} width={fitted.width} />}
      </ZoomSurface>
    </StylusInput>
  )
}

interface PaneProps {
  editor: Editor
  live: Live
  picture: Size
  zoom: Zoom
  stage: Stage
}

// A phone rasterises an SVG at its own size, so ink that was scaled with the chart would blur.
function PaneInk({ editor, live, picture, zoom, stage }: PaneProps): ReactNode {
  const [view, setView] = useState(() => zoom.get())
  useAnimatedReaction(
    () => zoom.get(),
    (now) => scheduleOnRN(setView, now),
    [zoom],
  )
  const strokes = useStore(editor, (state) => state.strokes)
  const trace = useMemo(() => inkTracer(picture), [picture])
  const lines = trace(strokes)
  const from = pictureAt(view, stage, { x: 0, y: 0 })
  const to = pictureAt(view, stage, { x: stage.pane.width, y: stage.pane.height })
  const { width, height } = picture
  const box = { left: from.x * width, top: from.y * height, right: to.x * width, bottom: to.y * height }
  return (
    <>
      <View style={styles.layer}>
        <InkLayer testID="ink-lines" box={box} lines={lines} />
      </View>
      <LiveInk live={live} picture={picture} box={box} />
    </>
  )
}

function LiveInk({ live, picture, box }: { live: Live; picture: Size; box: Box }): ReactNode {
  const stroke = useStore(live)
  return (
    <View style={styles.layer}>
      <InkLayer
        box={box}
        lines={stroke ? [lineOf(stroke, picture)] : []}
        color={stroke?.tool === 'eraser' ? ERASER_TRAIL : undefined}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  // A hidden back face makes a browser paint the layer apart from what lies under it.
  layer: { ...StyleSheet.absoluteFill, backfaceVisibility: 'hidden', pointerEvents: 'none' },
})

// The chart with its ink. The stroke under the finger has a layer of its own, so that the rest is not redrawn.
import { POINT_LIMIT, type Size, type Stroke } from '@chart-viewer/core'
import { useCallback, useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { createStore, useStore, type StoreApi } from 'zustand'

import { SceneView } from '@/components/viewer/SceneView'
import { ZoomSurface } from '@/components/viewer/ZoomSurface'
import { ERASER_TRAIL } from '@/constants/ink'
import { showToast } from '@/lib/feedback/toast'
import { useWords } from '@/lib/i18n/language'
import type { Editor } from '@/lib/ink/editor'
import { lineOf } from '@/lib/ink/geometry'
import { drawingHand, inkGesture } from '@/lib/ink/pen'
import { inkTracer } from '@/lib/ink/tracer'
import { labelOf } from '@/lib/charts/wording'
import type { Scene } from '@/lib/viewer/scene'
import { useZoom } from '@/lib/viewer/useZoom'
import type { Stage } from '@/lib/viewer/zoomMath'

import { InkLayer } from './InkLayer'

export function InkCanvas({ editor, scene }: { editor: Editor; scene: Scene }): ReactNode {
  const { t } = useWords()
  const zoom = useZoom()
  const [live] = useState(() => createStore<Stroke | null>(() => null))
  const gestureFor = useCallback(
    (stage: Stage) =>
      inkGesture(
        drawingHand(
          zoom,
          stage,
          live,
          (stroke) => editor.add(stroke) || showToast(t('ink.full', { limit: POINT_LIMIT })),
        ),
      ),
    [zoom, live, editor, t],
  )
  return (
    <ZoomSurface
      twoFingers
      zoom={zoom}
      picture={scene.base}
      gestureFor={gestureFor}
      testID="ink-canvas"
      label={t('ink.canvas', { chart: labelOf(scene.base.chartDefId) })}
    >
      {({ fitted }) => (
        <>
          <SceneView scene={scene} width={fitted.width} />
          <SettledInk editor={editor} picture={scene.base} />
          <LiveInk live={live} picture={scene.base} />
        </>
      )}
    </ZoomSurface>
  )
}

function SettledInk({ editor, picture }: { editor: Editor; picture: Size }): ReactNode {
  const strokes = useStore(editor, (state) => state.strokes)
  const trace = useMemo(() => inkTracer(picture), [picture])
  return (
    <View style={styles.layer}>
      <InkLayer testID="ink-lines" picture={picture} lines={trace(strokes)} />
    </View>
  )
}

function LiveInk({ live, picture }: { live: StoreApi<Stroke | null>; picture: Size }): ReactNode {
  const stroke = useStore(live)
  return (
    <View style={styles.layer}>
      <InkLayer
        picture={picture}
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

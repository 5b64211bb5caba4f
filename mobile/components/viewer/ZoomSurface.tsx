// The one zoomable surface. Its children are drawn at the fitted size, and moved as a whole.
import type { Size } from '@chart-viewer/core'
import { useLayoutEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector, type GestureType } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { colors, radius, space } from '@/constants/theme'
import { useIsCovered } from '@/lib/viewer/useIsCovered'
import { useMeasuredSize } from '@/lib/viewer/useMeasuredSize'
import type { Zoom } from '@/lib/viewer/useZoom'
import { useZoomGestures, type ZoomOptions } from '@/lib/viewer/useZoomGestures'
import { held, stageFor, type Stage } from '@/lib/viewer/zoomMath'

import { SurfaceZoom } from './SmallCopy'
import { ZoomButtons } from './ZoomButtons'
import { ZoomInput } from './ZoomInput'

interface Props extends ZoomOptions {
  zoom: Zoom
  picture: Size
  label: string
  /** A further gesture on the pane, such as ink. `pictureAt` turns its points into the picture's. Keep it stable. */
  gestureFor?: (stage: Stage) => GestureType
  children: (stage: Stage) => ReactNode
  /** Drawn over the pane, and not zoomed. */
  above?: (stage: Stage) => ReactNode
  /** Stands in for the children while another screen is in front, since each decoded sheet holds about 31 MB. */
  whileCovered?: ReactNode
  /** For a screen with zoom controls of its own, which then take the place of the buttons on the map. */
  onStage?: (stage: Stage) => void
  testID?: string
}

export function ZoomSurface({ picture: { width, height }, ...props }: Props): ReactNode {
  const { size: pane, ref, onLayout } = useMeasuredSize()
  const stage = pane && stageFor(pane, { width, height })
  return (
    <View ref={ref} testID="zoom-pane" style={styles.pane} onLayout={onLayout}>
      {stage && <Staged {...props} stage={stage} />}
    </View>
  )
}

function Staged({
  zoom,
  stage,
  label,
  gestureFor,
  twoFingers,
  isHeldStill,
  onSwipe,
  children,
  above,
  whileCovered,
  onStage,
  testID,
}: Omit<Props, 'picture'> & { stage: Stage }): ReactNode {
  const isCovered = useIsCovered()
  useLayoutEffect(() => onStage?.(stage), [onStage, stage])
  const zooming = useZoomGestures(zoom, stage, { twoFingers, isHeldStill, onSwipe })
  const gesture = gestureFor ? Gesture.Simultaneous(zooming, gestureFor(stage)) : zooming
  const placement = useAnimatedStyle(() => {
    const { scale, x, y } = held(zoom.get(), stage)
    const { width, height } = stage.fitted
    return {
      transform: [{ translateX: (0.5 - x) * width * scale }, { translateY: (0.5 - y) * height * scale }, { scale }],
    }
  })
  return (
    <ZoomInput zoom={zoom} stage={stage}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.centre}>
          <Animated.View accessible role="img" aria-label={label} testID={testID} style={[stage.fitted, placement]}>
            {isCovered ? whileCovered : <SurfaceZoom value={zoom}>{children(stage)}</SurfaceZoom>}
          </Animated.View>
        </View>
      </GestureDetector>
      {above?.(stage)}
      {!onStage && <ZoomButtons zoom={zoom} stage={stage} style={styles.buttons} />}
    </ZoomInput>
  )
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: 'hidden' },
  buttons: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  centre: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
})

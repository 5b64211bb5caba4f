// One view of two charts: the latest left of the divider, the earlier right of it.
import type { ChartDef } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'

import { StoredImage } from '@/components/viewer/StoredImage'
import { ZoomSurface } from '@/components/viewer/ZoomSurface'
import { colors } from '@/constants/theme'
import type { ChartImage } from '@/lib/charts/cacheIndex'
import { useWords } from '@/lib/i18n/language'
import type { Zoom } from '@/lib/viewer/useZoom'
import { pictureWords } from '@/lib/viewer/wording'
import { pictureAt, type Stage } from '@/lib/viewer/zoomMath'

import { Divider } from './Divider'

interface Props {
  chart: ChartDef
  latest: ChartImage
  earlier: ChartImage
  zoom: Zoom
  /** The divider's, as a fraction of the pane's width. */
  position: SharedValue<number>
}

export function DividedCharts({ chart, latest, earlier, zoom, position }: Props): ReactNode {
  const words = useWords()
  return (
    <ZoomSurface
      zoom={zoom}
      picture={latest}
      testID="chart-image"
      label={[latest, earlier].map(({ issue }) => pictureWords(chart, issue, words)).join('; ')}
      above={({ pane }) => <Divider position={position} width={pane.width} />}
    >
      {(stage) => (
        <View style={styles.paper}>
          <StoredImage path={latest.localUri} />
          <RightOfDivider position={position} zoom={zoom} stage={stage}>
            <StoredImage path={earlier.localUri} />
          </RightOfDivider>
        </View>
      )}
    </ZoomSurface>
  )
}

interface ClipProps {
  position: SharedValue<number>
  zoom: Zoom
  stage: Stage
  children: ReactNode
}

// A window slides right while its content slides left by as much: a moving clip that needs no layout.
function RightOfDivider({ position, zoom, stage, children }: ClipProps): ReactNode {
  const edge = (view: ReturnType<Zoom['get']>, at: number): number => {
    'worklet'
    return Math.max(0, pictureAt(view, stage, { x: at * stage.pane.width, y: 0 }).x) * stage.fitted.width
  }
  const clip = useAnimatedStyle(() => ({ transform: [{ translateX: edge(zoom.get(), position.get()) }] }))
  const content = useAnimatedStyle(() => ({ transform: [{ translateX: -edge(zoom.get(), position.get()) }] }))
  return (
    <Animated.View testID="right-of-divider" style={[styles.paper, clip]}>
      <Animated.View style={[StyleSheet.absoluteFill, content]}>{children}</Animated.View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  paper: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: colors.paper },
})

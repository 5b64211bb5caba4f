// Android draws a bitmap with no mipmaps, so a sheet's thin lines break up until it is magnified.
import { createContext, use, useState, type ReactNode } from 'react'
import { PixelRatio, Platform, StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import type { Zoom } from '@/lib/viewer/useZoom'

import { Bitmap, type BitmapProps } from './Bitmap'

/** The zoom of the surface that a picture lies on. */
export const SurfaceZoom = createContext<Zoom | null>(null)

// Decoded at this many times its size on screen, the copy is sharp enough up to the scale at which it gives way.
const DETAIL = 1.5
const GIVES_WAY_AT = 2

/** Asked for half of a picture's width or less, Android's decoder skips rows instead of averaging them. */
const LEAST_WIDTH = 0.51

interface Props extends BitmapProps {
  /** The picture's size on screen before any zoom, over its size in layout. */
  drawnAt: number
}

/** A picture, and on Android a smaller copy that takes its place while it is small on screen. */
export function WithSmallCopy(props: Props): ReactNode {
  const zoom = use(SurfaceZoom)
  return Platform.OS === 'android' && zoom ? <Copy {...props} zoom={zoom} /> : <Bitmap {...props} />
}

// Only one of the two shows at a time. Android fades each child of a translucent view separately, so together they
// would make a 50% overlay 75%. `needsOffscreenAlphaCompositing` would mend that, but blurs the layer under zoom.
function Copy({ drawnAt, zoom, ...picture }: Props & { zoom: Zoom }): ReactNode {
  const [isLoaded, setIsLoaded] = useState(false)
  const [fullPixels, setFullPixels] = useState(0)
  const [layoutPixels, setLayoutPixels] = useState(0)
  const isMeasured = fullPixels > 0 && layoutPixels > 0
  const share = Math.max(drawnAt * DETAIL, isMeasured ? (LEAST_WIDTH * fullPixels) / layoutPixels : 0)
  const side = `${share * 100}%` as const
  const full = useAnimatedStyle(() => ({ opacity: isLoaded && zoom.get().scale < GIVES_WAY_AT ? 0 : 1 }))
  const small = useAnimatedStyle(() => ({ opacity: isLoaded && zoom.get().scale < GIVES_WAY_AT ? 1 : 0 }))
  return (
    <>
      <Animated.View
        testID="full-copy"
        style={[StyleSheet.absoluteFill, full]}
        onLayout={({ nativeEvent }) => setLayoutPixels(nativeEvent.layout.width * PixelRatio.get())}
      >
        <Bitmap {...picture} onDecoded={setFullPixels} />
      </Animated.View>
      <Animated.View
        testID="small-copy"
        style={[styles.copy, { width: side, height: side, transform: [{ scale: 1 / share }] }, small]}
      >
        {/* `contain` decodes at the view's size. */}
        {isMeasured && <Bitmap uri={picture.uri} contentFit="contain" onDisplay={() => setIsLoaded(true)} />}
      </Animated.View>
    </>
  )
}

const styles = StyleSheet.create({ copy: { position: 'absolute', left: 0, top: 0, transformOrigin: [0, 0, 0] } })

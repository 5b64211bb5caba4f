// Draws a scene at a given width, with the layer cropped to its map box and registered on the base.
import { inPlace, type Placement } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { PixelRatio, Platform, StyleSheet, View } from 'react-native'

import { colors } from '@/constants/theme'
import type { Scene, ScenePicture } from '@/lib/viewer/scene'

import { StoredImage } from './StoredImage'

interface Props {
  scene: Scene
  width: number
  /** Called as each of the scene's pictures is on screen. */
  onDisplay?: (which: 'base' | 'layer') => void
}

export function SceneView({ scene: { base, layer, opacity, swapped }, width, onDisplay }: Props): ReactNode {
  const fit = width / base.width
  const onTop = { opacity: opacity / 100, zIndex: 1 }
  return (
    <View style={[styles.paper, { width, height: base.height * fit }]}>
      <View testID="scene-base" style={[StyleSheet.absoluteFill, layer && swapped && onTop]}>
        <Placed picture={base} placement={inPlace(base)} fit={fit} onDisplay={() => onDisplay?.('base')} />
      </View>
      {layer && (
        <View testID="scene-layer" style={[StyleSheet.absoluteFill, !swapped && onTop]}>
          <Placed picture={layer} placement={layer.placement} fit={fit} onDisplay={() => onDisplay?.('layer')} />
        </View>
      )}
    </View>
  )
}

interface PlacedProps {
  picture: ScenePicture
  placement: Placement
  fit: number
  onDisplay: () => void
}

// Layout rounds to the screen's pixels and zoom would magnify that, so a picture is laid out pixel for pixel and
// placed by transforms alone. A point for each pixel would make a view larger than a phone's largest texture.
function Placed({ picture, placement: { crop, scale, radians, shift }, fit, onDisplay }: PlacedProps): ReactNode {
  const pixel = Platform.OS === 'web' ? 1 : 1 / PixelRatio.get()
  const placed = [
    { translateX: shift.x * fit },
    { translateY: shift.y * fit },
    { rotate: `${radians}rad` },
    { scale: (scale * fit) / pixel },
    { translateX: crop.left * pixel },
    { translateY: crop.top * pixel },
  ]
  const box = { width: (crop.right - crop.left) * pixel, height: (crop.bottom - crop.top) * pixel, transform: placed }
  const uncropped = [{ translateX: -crop.left * pixel }, { translateY: -crop.top * pixel }]
  return (
    <View style={[styles.crop, box]}>
      <View style={{ width: picture.width * pixel, height: picture.height * pixel, transform: uncropped }}>
        <StoredImage path={picture.localUri} drawnAt={(scale * fit) / pixel} onDisplay={onDisplay} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  paper: { overflow: 'hidden', backgroundColor: colors.paper, pointerEvents: 'none' },
  crop: { position: 'absolute', overflow: 'hidden', transformOrigin: [0, 0, 0] },
})

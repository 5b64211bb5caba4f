// Draws a scene at a given width, with the layer cropped to its map box and registered on the base.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors } from '@/constants/theme'
import type { Scene } from '@/lib/viewer/scene'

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
      <View style={[StyleSheet.absoluteFill, layer && swapped && onTop]}>
        <StoredImage path={base.localUri} onDisplay={() => onDisplay?.('base')} />
      </View>
      {layer && (
        <View style={[StyleSheet.absoluteFill, !swapped && onTop]}>
          <PlacedLayer layer={layer} fit={fit} onDisplay={() => onDisplay?.('layer')} />
        </View>
      )}
    </View>
  )
}

interface LayerProps {
  layer: NonNullable<Scene['layer']>
  fit: number
  onDisplay: () => void
}

// Laid out in the layer's own pixels and placed by transforms alone: layout rounds to the screen's pixels, and zoom would magnify that.
function PlacedLayer({ layer, fit, onDisplay }: LayerProps): ReactNode {
  const { crop, scale, radians, shift } = layer.placement
  const placed = [
    { scale: fit },
    { translateX: shift.x },
    { translateY: shift.y },
    { rotate: `${radians}rad` },
    { scale },
    { translateX: crop.left },
    { translateY: crop.top },
  ]
  const uncropped = [{ translateX: -crop.left }, { translateY: -crop.top }]
  return (
    <View style={[styles.crop, { width: crop.right - crop.left, height: crop.bottom - crop.top, transform: placed }]}>
      <View style={{ width: layer.width, height: layer.height, transform: uncropped }}>
        <StoredImage path={layer.localUri} onDisplay={onDisplay} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  paper: { overflow: 'hidden', backgroundColor: colors.paper, pointerEvents: 'none' },
  crop: { position: 'absolute', overflow: 'hidden', transformOrigin: [0, 0, 0] },
})

// A tile's picture: its part of the thumbnail, then the sharp crop, with the mark of a named place.
import { useState, type ReactNode } from 'react'
import { StyleSheet, View, type DimensionValue, type ViewStyle } from 'react-native'

import { LandTint } from '@/components/viewer/LandTint'
import { StoredImage } from '@/components/viewer/StoredImage'
import { colors } from '@/constants/theme'
import type { TilePicture } from '@/lib/home/useTile'
import type { TilePart } from '@/lib/pins/tilePart'

const percent = (fraction: number): DimensionValue => `${100 * fraction}%`

/** Where the whole page lies, for its part to fill the parent. */
function pageAround({ box }: TilePart): ViewStyle {
  const [across, down] = [box.right - box.left, box.bottom - box.top]
  return {
    position: 'absolute',
    left: percent(-box.left / across),
    top: percent(-box.top / down),
    width: percent(1 / across),
    height: percent(1 / down),
  }
}

export function PartOfChart({ picture, frameAspect }: { picture: TilePicture; frameAspect: number }): ReactNode {
  const { part, measuredOn, thumbnail, crop } = picture
  // The thumbnail stays under a new crop until that has been drawn.
  const [drawnCrop, setDrawnCrop] = useState(crop)
  if (!part) return thumbnail && <StoredImage path={thumbnail} contentFit="cover" />
  const { aspect, box, panel, mark } = part
  const isWholeAndTall = box.bottom - box.top === 1 && aspect < 1
  // A tile is a little flatter than its part. A table or a section loses only its foot.
  const isLabelledOnTop = panel !== null && !panel.frame
  const width = isWholeAndTall ? aspect / frameAspect : 1
  return (
    <View style={[styles.part, isLabelledOnTop && styles.top, { width: percent(width), aspectRatio: aspect }]}>
      {thumbnail && (!crop || crop !== drawnCrop) && (
        <View style={pageAround(part)}>
          <StoredImage path={thumbnail} contentFit="contain" />
        </View>
      )}
      {crop && <StoredImage path={crop} contentFit="contain" onDisplay={() => setDrawnCrop(crop)} />}
      <LandTint picture={measuredOn} box={box} shownAs="tile" />
      {mark && <View testID="place-mark" style={[styles.mark, { left: percent(mark.x), top: percent(mark.y) }]} />}
    </View>
  )
}

const MARK = 10
const styles = StyleSheet.create({
  part: { position: 'absolute', overflow: 'hidden' },
  top: { top: 0 },
  mark: {
    position: 'absolute',
    width: MARK,
    height: MARK,
    margin: -MARK / 2,
    borderRadius: MARK / 2,
    borderWidth: 2,
    borderColor: colors.screen,
    backgroundColor: colors.accent,
  },
})

// Tints the land of a black-and-white chart. It fills its parent, over a picture that does the same.
import { WHOLE_BOX, type Box } from '@chart-viewer/core'
import { landOf } from '@chart-viewer/core/land'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { colors } from '@/constants/theme'
import { useTintedFrames, type TintablePicture } from '@/lib/charts/landTint'

const ASPECT_RULES = { fill: 'none', contain: 'xMidYMid meet', cover: 'xMidYMin slice' }

// On a small picture the lines run together into grey, and Japan needs a stronger tint to show through them.
const LOOKS = {
  sheet: { fill: colors.land, outline: 'path' },
  tile: { fill: colors.landSmall, outline: 'path' },
  row: { fill: colors.landSmall, outline: 'coarsePath' },
} as const

interface Props {
  picture: TintablePicture | undefined
  /** The part of the picture that the parent shows, in 0 to 1. */
  box?: Box
  /** As the picture under it has. */
  contentFit?: keyof typeof ASPECT_RULES
  shownAs?: keyof typeof LOOKS
}

// A phone draws an SVG once, into a bitmap of its size in layout. So this is never laid out larger than what is shown:
// a crop is cut out by the view box, and a zoom only scales the bitmap.
export function LandTint({ picture, box = WHOLE_BOX, contentFit = 'fill', shownAs = 'sheet' }: Props): ReactNode {
  const frames = useTintedFrames(picture)
  if (!frames[0]) return null
  const { fill, outline } = LOOKS[shownAs]
  const { width, height } = frames[0].page
  const [left, top, right, bottom] = [box.left * width, box.top * height, box.right * width, box.bottom * height]
  const inView = frames.filter(
    ({ box: map }) => map.left < right && map.right > left && map.top < bottom && map.bottom > top,
  )
  return (
    <View testID="land-tint" aria-hidden style={styles.tint}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${left} ${top} ${right - left} ${bottom - top}`}
        preserveAspectRatio={ASPECT_RULES[contentFit]}
      >
        {inView.map((frame) => {
          const corner = `${frame.box.left} ${frame.box.top}`
          return (
            <Path
              key={corner}
              d={landOf(frame)[outline]}
              transform={`translate(${corner})`}
              fill={fill}
              fillRule="evenodd"
            />
          )
        })}
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  // Multiplying keeps black lines black. Android 9 and earlier ignore it, so the colour is also translucent.
  tint: { ...StyleSheet.absoluteFill, mixBlendMode: 'multiply', pointerEvents: 'none' },
})

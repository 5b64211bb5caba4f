// Lines of ink over the part of a picture that fills the parent.
import type { Box } from '@chart-viewer/core'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { inkColors } from '@/constants/ink'
import { pathOf, type InkLine } from '@/lib/ink/lines'

interface Props {
  /** In the picture's pixels. */
  box: Box
  lines: InkLine[]
  /** In place of each line's own. */
  color?: string
  testID?: string
}

const InkPath = memo(function InkPath({
  line,
  color = inkColors[line.color],
}: {
  line: InkLine
  color?: string
}): ReactNode {
  return (
    <Path
      d={pathOf(line)}
      stroke={color}
      strokeWidth={line.width}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  )
})

export function InkLayer({ box: { left, top, right, bottom }, lines, color, testID }: Props): ReactNode {
  return (
    <Svg
      testID={testID}
      width="100%"
      height="100%"
      viewBox={`${left} ${top} ${right - left} ${bottom - top}`}
      preserveAspectRatio="none"
      style={styles.layer}
    >
      {lines.map((line, index) => (
        <InkPath key={index} line={line} color={color} />
      ))}
    </Svg>
  )
}

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } })

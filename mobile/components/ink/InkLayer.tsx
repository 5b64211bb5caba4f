// Lines of ink over a picture that fills the parent.
import type { Size } from '@chart-viewer/core'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { inkColors } from '@/constants/ink'
import { pathOf, type Line } from '@/lib/ink/geometry'

interface Props {
  picture: Size
  lines: Line[]
  /** In place of each line's own. */
  color?: string
  testID?: string
}

const InkPath = memo(function InkPath({
  line,
  color = inkColors[line.color],
}: {
  line: Line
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

export function InkLayer({ picture, lines, color, testID }: Props): ReactNode {
  return (
    <Svg
      testID={testID}
      width="100%"
      height="100%"
      viewBox={`0 0 ${picture.width} ${picture.height}`}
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

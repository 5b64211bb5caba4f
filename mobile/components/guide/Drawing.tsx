// A sample of a chart's marks, on white paper. The words beside it say the same, so a screen reader skips it.
import type { Size } from '@chart-viewer/core'
import type { Mark } from '@chart-viewer/core/glossary'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path, Text } from 'react-native-svg'

import { fonts } from '@/constants/fonts'
import { colors, radius } from '@/constants/theme'

const drawMark = (mark: Mark, index: number): ReactNode =>
  'path' in mark ? (
    <Path
      key={index}
      d={mark.path}
      fill={mark.fill ?? 'none'}
      stroke={mark.colour}
      strokeWidth={mark.width}
      strokeDasharray={mark.dash}
      strokeLinecap={mark.dash ? 'butt' : 'round'}
    />
  ) : (
    <Text
      key={index}
      x={mark.x}
      y={mark.y}
      textAnchor="middle"
      fontFamily={fonts.regular}
      fontSize={mark.size}
      fill={mark.colour}
    >
      {mark.text}
    </Text>
  )

export const Drawing = ({ size, marks }: { size: Size; marks: Mark[] }): ReactNode => (
  <View aria-hidden style={[styles.paper, size]}>
    <Svg {...size}>{marks.map(drawMark)}</Svg>
  </View>
)

const styles = StyleSheet.create({
  paper: { borderRadius: radius.badge, overflow: 'hidden', backgroundColor: colors.paper },
})

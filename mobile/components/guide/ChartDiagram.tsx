// A small square diagram of a chart's panels. It is drawn from the catalogue, so a locked chart has one too.
import type { ChartDef } from '@chart-viewer/core'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path, Text } from 'react-native-svg'

import { Icon } from '@/components/ui/Icon'
import { fonts } from '@/constants/fonts'
import { colors, radius } from '@/constants/theme'

import { CAPTION_TOP, diagramOf } from './diagram'

export const ChartDiagram = memo(function ChartDiagram({ chart, size }: { chart: ChartDef; size: number }): ReactNode {
  const { frames, lines, accent, caption } = diagramOf(chart)
  // About a point wide in a row, and under two when large.
  const pen = 1 + 60 / size
  return (
    <View aria-hidden style={[styles.square, { width: size, height: size }]}>
      {chart.isExternalPage ? (
        <Icon name="map-outline" size={size / 2} />
      ) : (
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path d={frames} fill={colors.screen} />
          <Path d={lines} fill="none" stroke={colors.quiet} strokeWidth={pen} />
          <Path d={accent} fill="none" stroke={colors.accent} strokeWidth={1.4 * pen} strokeLinecap="round" />
          {caption !== '' && (
            <Text
              x={50}
              y={CAPTION_TOP + 20}
              textAnchor="middle"
              fontSize={21}
              fontFamily={fonts.figures}
              fill={colors.text}
            >
              {caption}
            </Text>
          )}
        </Svg>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  square: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
})

// A small square diagram of a chart's panels. It is drawn from the catalogue, so a locked chart has one too.
import type { ChartDef } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path, Text as SvgText } from 'react-native-svg'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { fonts } from '@/constants/fonts'
import { colors, radius } from '@/constants/theme'

import { CAPTION_TOP, diagramOf } from './diagram'

interface Props {
  chart: ChartDef
  size: number
  /** A name for each panel, where the diagram is large enough. */
  labels?: string[]
}

export function ChartDiagram({ chart, size, labels }: Props): ReactNode {
  const { frames, lines, accent, caption, corners } = diagramOf(chart)
  // About a point wide in a row, and under two when large.
  const pen = 0.4 + 85 / size
  const captionSize = Math.min(21, 150 / caption.length, 1400 / size)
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
            <SvgText
              x={50}
              y={(CAPTION_TOP + 100) / 2 + captionSize / 4}
              textAnchor="middle"
              fontSize={captionSize}
              fontFamily={fonts.figures}
              fill={colors.text}
            >
              {caption}
            </SvgText>
          )}
        </Svg>
      )}
      {labels?.map((label, index) => (
        <Text
          key={label}
          size="micro"
          maxFontSizeMultiplier={1}
          style={[styles.label, { left: `${corners[index]!.x}%`, top: `${corners[index]!.y}%` }]}
        >
          {label}
        </Text>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  square: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  label: { position: 'absolute', paddingHorizontal: 2, backgroundColor: colors.screen },
})

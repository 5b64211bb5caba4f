// A small square picture of what a chart covers. It is drawn from the catalogue, so a locked chart has one too.
import type { ChartDef, Panel } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { Icon, type IconName } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { colors, radius } from '@/constants/theme'

import { coverageOf, leadCaption, levelCaption, panelBoxes } from './diagram'

function iconOf({ isExternalPage, topics, family }: ChartDef): IconName {
  if (isExternalPage) return 'map-outline'
  if (topics.includes('commentary')) return 'document-text-outline'
  return family === 'outlook' ? 'calendar-outline' : 'globe-outline'
}

interface AreaProps {
  chart: ChartDef
  panel: Panel | null
  width: number
  height: number
  isUnmarked?: boolean
}

function Area({ chart, panel, width, height, isUnmarked }: AreaProps): ReactNode {
  const map = coverageOf(chart, panel)
  if (!map) return <Icon name={iconOf(chart)} size={Math.min(width, height) * 0.42} tone="quiet" />
  return (
    <Svg width={width} height={height} viewBox={`0 0 ${map.width} ${map.height}`}>
      <Path d={`M0 0H${map.width}V${map.height}H0z`} fill={colors.diagramSea} />
      <Path d={map.land} fill={colors.diagramLand} fillRule="evenodd" />
      {map.marks !== '' && !isUnmarked && (
        <Path
          d={map.marks}
          fill="none"
          stroke={colors.accent}
          strokeWidth={map.width / (map.marks.split(' ').length > 2 ? 22 : 9)}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  )
}

function Caption({ text, corner, isSmall }: { text: string; corner: 'top' | 'bottom'; isSmall?: boolean }): ReactNode {
  if (text === '') return null
  return (
    <Text size="micro" maxFontSizeMultiplier={1} style={[styles.caption, styles[corner], isSmall && styles.small]}>
      {text}
    </Text>
  )
}

interface Props {
  chart: ChartDef
  size: number
  /** With a name for each panel, the whole sheet is drawn, and not only its main panel. */
  labels?: string[]
  /** Leaves out the place, level and lead, which differ through a series. */
  isSeries?: boolean
}

const GAP = 2

export function ChartDiagram({ chart, size, labels, isSeries }: Props): ReactNode {
  return (
    <View aria-hidden style={[styles.square, { width: size, height: size }]}>
      {labels ? (
        panelBoxes(chart).map(({ left, top, right, bottom }, index) => {
          const [width, height] = [(right - left) * size - GAP, (bottom - top) * size - GAP]
          return (
            <View
              key={index}
              style={[styles.panel, { left: left * size + GAP / 2, top: top * size + GAP / 2, width, height }]}
            >
              <Area chart={chart} panel={chart.panels[index] ?? null} width={width} height={height} />
              <Caption text={labels[index] ?? ''} corner="top" />
            </View>
          )
        })
      ) : (
        <>
          <Area chart={chart} panel={chart.mainPanel} width={size} height={size} isUnmarked={isSeries} />
          {!isSeries && <Caption text={levelCaption(chart)} corner="top" isSmall />}
          {!isSeries && <Caption text={leadCaption(chart)} corner="bottom" isSmall />}
        </>
      )}
    </View>
  )
}

const centred = { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } as const
const styles = StyleSheet.create({
  square: { ...centred, borderRadius: radius.badge, backgroundColor: colors.raised },
  panel: { ...centred, position: 'absolute', backgroundColor: colors.screen },
  caption: { position: 'absolute', paddingHorizontal: 3, backgroundColor: colors.raised },
  small: { fontSize: 9, lineHeight: 12 },
  top: { left: 0, top: 0 },
  bottom: { right: 0, bottom: 0 },
})

// Two captioned pictures, stacked or side by side. The pictures get equal room whatever their captions need.
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Band, LEAST_SHARE } from '@/components/viewer/ChartLayout'
import { space } from '@/constants/theme'
import { useIsShort, useIsTablet } from '@/lib/platform/window'

type Two = readonly [ReactNode, ReactNode]

export function Panes({ captions, pictures }: { captions: Two; pictures: Two }): ReactNode {
  const isTablet = useIsTablet()
  const isShort = useIsShort()
  const isAcross = isTablet || isShort
  const room = [styles.fill, { minHeight: (useWindowDimensions().height * LEAST_SHARE) / (isAcross ? 1 : 2) }]
  return (
    <View testID={isAcross ? 'panes-across' : 'panes-stacked'} style={styles.fill}>
      {isAcross && <SideBySide>{captions}</SideBySide>}
      <View style={[styles.fill, isAcross && styles.row]}>
        {!isAcross && <Band>{captions[0]}</Band>}
        <View style={room}>{pictures[0]}</View>
        {!isAcross && <Band>{captions[1]}</Band>}
        <View style={room}>{pictures[1]}</View>
      </View>
    </View>
  )
}

export const SideBySide = ({ children: [left, right] }: { children: Two }): ReactNode => (
  <Band>
    <View style={styles.row}>
      <View style={styles.fill}>{left}</View>
      <View style={styles.fill}>{right}</View>
    </View>
  </Band>
)

const styles = StyleSheet.create({ fill: { flex: 1 }, row: { flexDirection: 'row', gap: space.xs } })

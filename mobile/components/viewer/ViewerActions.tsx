// The viewer's actions, each shown only where it applies.
import type { ChartDef } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { PinToggle } from '@/components/pins/PinToggle'
import { colors, space } from '@/constants/theme'

export function ViewerActions({ chart }: { chart: ChartDef }): ReactNode {
  return (
    <View style={styles.bar}>
      <PinToggle chartId={chart.id} testID="action-pin" captioned />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-evenly', paddingVertical: space.xs, backgroundColor: colors.bar },
})

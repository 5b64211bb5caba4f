// One of the agency's own map pages. It needs a connection.
import type { ChartDef } from '@chart-viewer/core'
import { useEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { PinToggle } from '@/components/pins/PinToggle'
import { Screen } from '@/components/ui/Screen'
import { colors, space } from '@/constants/theme'
import { noteOpened } from '@/lib/charts/history'
import { useWords } from '@/lib/i18n/language'

import { Credit } from './Credit'
import { MapPage } from './MapPage'

export function MapPageScreen({ chart }: { chart: ChartDef }): ReactNode {
  const { language } = useWords()
  useEffect(() => noteOpened(chart.id, null, false), [chart.id])
  const footer = (
    <View style={styles.footer}>
      <View style={styles.credit}>
        <Credit chart={chart} />
      </View>
      <PinToggle chartId={chart.id} testID="action-pin" />
    </View>
  )
  return (
    <Screen title={chart.names[language]} testID="map-page" footer={footer}>
      <MapPage chart={chart} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm, backgroundColor: colors.bar },
  credit: { flex: 1 },
})

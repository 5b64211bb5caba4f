// The charts opened last, one tap away.
import { chartLabel, findChart } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { Chip } from '@/components/ui/Chip'
import { Heading } from '@/components/ui/Heading'
import { space } from '@/constants/theme'
import { history } from '@/lib/charts/history'
import { useWords } from '@/lib/i18n/language'
import { openChart } from '@/lib/shell/navigation'

const SHOWN = 6

export function RecentCharts(): ReactNode {
  const { t, language } = useWords()
  const charts = useStore(
    history,
    useShallow((visits) =>
      [...new Set(visits.flatMap(({ chartDefId }) => findChart(chartDefId) ?? []))].slice(0, SHOWN),
    ),
  )
  if (charts.length === 0) return null
  return (
    <View style={styles.recent}>
      <Heading>{t('catalogue.recent')}</Heading>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {charts.map((chart) => (
          <Chip
            key={chart.id}
            label={chartLabel(chart, language)}
            testID={`recent-${chart.id}`}
            onPress={() => openChart(chart.id)}
          />
        ))}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  recent: { gap: space.sm, paddingLeft: space.lg, paddingVertical: space.sm },
  chips: { gap: space.sm, paddingRight: space.lg },
})

// The charts opened last, one tap away.
import { chartLabel, findChart, type ChartDef } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { Chip } from '@/components/ui/Chip'
import { Icon } from '@/components/ui/Icon'
import { space } from '@/constants/theme'
import { history } from '@/lib/charts/history'
import { useWords } from '@/lib/i18n/language'
import { useIsLocked } from '@/lib/plan/access'
import { openChart } from '@/lib/shell/navigation'

const SHOWN = 6

function RecentChip({ chart }: { chart: ChartDef }): ReactNode {
  const { t, language } = useWords()
  const isLocked = useIsLocked(chart.id)
  const label = chartLabel(chart, language)
  return (
    <Chip
      label={isLocked ? `${label} · ${t('plan.pro')}` : label}
      icon={isLocked ? 'lock-closed' : undefined}
      testID={`recent-${chart.id}`}
      onPress={() => openChart(chart.id)}
    />
  )
}

export function RecentCharts(): ReactNode {
  const { t } = useWords()
  const charts = useStore(
    history,
    useShallow((visits) =>
      [...new Set(visits.flatMap(({ chartDefId }) => findChart(chartDefId) ?? []))].slice(0, SHOWN),
    ),
  )
  if (charts.length === 0) return null
  return (
    <View role="group" aria-label={t('catalogue.recent')} style={styles.recent}>
      <Icon name="time-outline" tone="quiet" />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {charts.map((chart) => (
          <RecentChip key={chart.id} chart={chart} />
        ))}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  recent: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.lg, paddingTop: space.xs },
  chips: { gap: space.sm, paddingRight: space.md },
})

// Draws one line of the list, so that the lines under a heading read as one card.
import { FAMILY_NAMES, type ChartDef } from '@chart-viewer/core'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Heading } from '@/components/ui/Heading'
import { Text } from '@/components/ui/Text'
import { colors, radius, space } from '@/constants/theme'
import type { Line } from '@/lib/catalogue/lines'
import { issueOf, type Latest } from '@/lib/charts/useLatest'
import { useWords } from '@/lib/i18n/language'

import { ChartRow } from './ChartRow'
import { SeriesRow } from './SeriesRow'

interface Props {
  line: Line
  columns: number
  opensCard: boolean
  closesCard: boolean
  latest: Latest | undefined
  onInfo: (chart: ChartDef) => void
  onToggleSeries: (seriesId: string) => void
}

export const CatalogueLine = memo(function CatalogueLine({
  line,
  columns,
  opensCard,
  closesCard,
  latest,
  onInfo,
  onToggleSeries,
}: Props): ReactNode {
  const { language } = useWords()
  if (line.kind === 'heading') {
    return (
      <View style={styles.heading}>
        <Heading>{`${FAMILY_NAMES[line.family][language]} · ${line.count}`}</Heading>
      </View>
    )
  }
  const isMember = line.kind === 'group' || (line.kind === 'charts' && line.inSeries)
  return (
    <View
      style={[
        styles.line,
        opensCard ? styles.opens : styles.ruled,
        closesCard && styles.closes,
        isMember && styles.member,
      ]}
    >
      {line.kind === 'series' && (
        <SeriesRow series={line.series} members={line.members} isOpen={line.isOpen} onToggle={onToggleSeries} />
      )}
      {line.kind === 'group' && (
        <Text role="heading" aria-level={3} size="small" face="strong" style={styles.group}>
          {line.name[language]}
        </Text>
      )}
      {line.kind === 'charts' &&
        Array.from({ length: columns }, (_, column) => {
          const chart = line.charts[column]
          return chart ? (
            <ChartRow
              key={column}
              chart={chart}
              inSeries={line.inSeries}
              validAt={issueOf(latest?.[chart.id])?.validFrom}
              onInfo={onInfo}
            />
          ) : (
            <View key={column} style={styles.gap} />
          )
        })}
    </View>
  )
})

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
    backgroundColor: colors.screen,
  },
  line: { flexDirection: 'row', marginHorizontal: space.lg, overflow: 'hidden', backgroundColor: colors.card },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.hairline },
  opens: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  closes: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card, marginBottom: space.sm },
  member: { paddingLeft: space.lg, backgroundColor: colors.bar },
  group: { paddingHorizontal: space.md, paddingVertical: space.sm },
  gap: { flex: 1 },
})

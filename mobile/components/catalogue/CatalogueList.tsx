// The catalogue's scrolling list. The items under a sticky family heading read as one card.
import { FAMILY_NAMES, type ChartDef } from '@chart-viewer/core'
import { memo, useEffect, useMemo, useRef, useState, type ReactNode } from 'react'
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { Heading } from '@/components/ui/Heading'
import { Text } from '@/components/ui/Text'
import { colors, radius, space } from '@/constants/theme'
import type { Item } from '@/lib/catalogue/items'
import { useLatestIssues, type LatestIssues } from '@/lib/charts/issues'
import { useWords } from '@/lib/i18n/language'
import { useGradualCount } from '@/lib/shell/useGradualCount'

import { ChartRow, ROW_HEIGHT, SeriesRow } from './ChartRow'

interface Shared {
  columns: number
  /** While the user types, only the items in view are kept, so that a keystroke has little to redraw. */
  isTyping: boolean
  /** The chart whose guide is beside the list. */
  explained: ChartDef | null
  onExplain: (chart: ChartDef) => void
  onToggleSeries: (seriesId: string) => void
}

interface ItemProps extends Shared {
  item: Item
  opensCard: boolean
  closesCard: boolean
  latest: LatestIssues
}

const ListItem = memo(function ListItem(props: ItemProps): ReactNode {
  const { item, columns, opensCard, closesCard, latest, isTyping, explained, onExplain, onToggleSeries } = props
  const { language } = useWords()
  if (item.kind === 'heading') {
    return (
      <View style={styles.heading}>
        <Heading>{`${FAMILY_NAMES[item.family][language]} · ${item.count}`}</Heading>
      </View>
    )
  }
  const isMember = item.kind === 'group' || (item.kind === 'charts' && item.inSeries)
  return (
    <View
      style={[
        styles.item,
        opensCard ? styles.opens : styles.ruled,
        closesCard && styles.closes,
        isMember && styles.member,
      ]}
    >
      {item.kind === 'series' && (
        <SeriesRow series={item.series} members={item.members} isOpen={item.isOpen} onToggle={onToggleSeries} />
      )}
      {item.kind === 'group' && (
        <Text role="heading" aria-level={3} size="small" face="strong" style={styles.group}>
          {item.name[language]}
        </Text>
      )}
      {item.kind === 'charts' &&
        Array.from({ length: columns }, (_, column) => {
          const match = item.matches[column]
          return match ? (
            <ChartRow
              key={column}
              chart={match.chart}
              inSeries={item.inSeries}
              validAt={latest[match.chart.id]?.validFrom}
              why={match.reasons.map((reason) => reason[language]).join(' · ')}
              panel={match.panel}
              isTyping={isTyping}
              isExplained={match.chart === explained}
              onExplain={onExplain}
            />
          ) : (
            <View key={column} style={styles.gap} />
          )
        })}
    </View>
  )
})

interface Props extends Shared {
  items: Item[]
  /** When this changes, the list starts again from the top. */
  question: object
  /** Scrolls away with the first rows. */
  header: ReactNode
}

/** The header, the search field, the filters and the tab bar. */
const HEIGHT_AROUND = 200

const isInCard = (item: Item | undefined): boolean => item !== undefined && item.kind !== 'heading'

/** An item is reused for the next of its kind to take its place, which is far quicker than making a new one. */
function reusingKeys(items: Item[]): string[] {
  const counts = { heading: 0, series: 0, group: 0, charts: 0 }
  return items.map(({ kind }) => `${kind}${counts[kind]++}`)
}

/** The open members whose valid day can be worked out from a run. */
const datedMembers = (items: Item[]): string[] =>
  items
    .flatMap((item) => (item.kind === 'charts' && item.inSeries ? item.matches : []))
    .flatMap(({ chart }) => (chart.timeBasis === 'base' && (chart.leadHours[0] ?? 0) >= 24 ? chart.id : []))

export const CatalogueList = memo(function CatalogueList({ items, question, header, ...shared }: Props): ReactNode {
  const list = useRef<ScrollView>(null)
  const { height } = useWindowDimensions()
  const latest = useLatestIssues(datedMembers(items))
  const [scrolledFor, setScrolledFor] = useState<object>()
  const isPaused = shared.isTyping && scrolledFor !== question
  const subject = useMemo(() => ({ question, isPaused }), [question, isPaused])
  const screenful = Math.max(4, Math.ceil((height - HEIGHT_AROUND) / ROW_HEIGHT))
  const count = useGradualCount({ total: items.length, screenful, isPaused, subject })
  const drawn = items.slice(0, count)
  const keys = reusingKeys(drawn)
  useEffect(() => {
    if (scrolledFor && scrolledFor !== question) list.current?.scrollTo({ y: 0, animated: false })
  }, [question, scrolledFor])
  return (
    <ScrollView
      ref={list}
      testID="catalogue-list"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => setScrolledFor(nativeEvent.contentOffset.y > 0 ? question : undefined)}
      keyboardShouldPersistTaps="handled"
      // A browser would take the jump back to the top for a drag, and drop the focus in mid-word.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      stickyHeaderIndices={drawn.flatMap((item, index) => (item.kind === 'heading' ? index + 1 : []))}
    >
      <View>{header}</View>
      {drawn.map((item, index) => (
        <ListItem
          key={keys[index]}
          item={item}
          opensCard={!isInCard(drawn[index - 1])}
          closesCard={!isInCard(items[index + 1])}
          latest={latest}
          {...shared}
        />
      ))}
      <View style={{ height: (items.length - drawn.length) * ROW_HEIGHT }} />
    </ScrollView>
  )
})

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.md, paddingVertical: space.sm, backgroundColor: colors.screen },
  item: { flexDirection: 'row', marginHorizontal: space.md, overflow: 'hidden', backgroundColor: colors.card },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.hairline },
  opens: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  closes: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card, marginBottom: space.md },
  member: { paddingLeft: space.md, backgroundColor: colors.bar },
  group: { paddingHorizontal: space.md, paddingVertical: space.sm },
  gap: { flex: 1 },
})

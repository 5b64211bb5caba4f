// The catalogue's scrolling list, with sticky family headings.
import type { ChartDef } from '@chart-viewer/core'
import { memo, useEffect, useMemo, useRef, useState, type ReactNode } from 'react'
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native'

import type { Line } from '@/lib/catalogue/lines'
import { useLatest } from '@/lib/charts/useLatest'
import { useGradualCount } from '@/lib/shell/useGradualCount'

import { CatalogueLine } from './CatalogueLine'
import { RecentCharts } from './RecentCharts'
import { ROW_HEIGHT } from './rowStyles'

interface Props {
  lines: Line[]
  columns: number
  /** When this changes, the list starts again from the top. */
  question: object
  showsRecent: boolean
  /** While the user types, only the lines in view are kept, so that a keystroke has little to redraw. */
  isTyping: boolean
  onInfo: (chart: ChartDef) => void
  onToggleSeries: (seriesId: string) => void
}

/** The header, the search field, the filters and the tab bar. */
const HEIGHT_AROUND = 200

/** Headings are lower than rows, so more of their lines fit. */
const linesToFill = (lines: Line[], windowHeight: number): number =>
  Math.max(4, Math.ceil((windowHeight - HEIGHT_AROUND) / ROW_HEIGHT)) + (lines[0]?.kind === 'heading' ? 3 : 0)

const isInCard = (line: Line | undefined): boolean => line !== undefined && line.kind !== 'heading'

/** The open members whose valid day can be worked out from a run. */
const datedMembers = (lines: Line[]): string[] =>
  lines
    .flatMap((line) => (line.kind === 'charts' && line.inSeries ? line.charts : []))
    .flatMap(({ id, timeBasis }) => (timeBasis === 'base' ? id : []))

export const CatalogueList = memo(function CatalogueList({
  lines,
  columns,
  question,
  showsRecent,
  isTyping,
  onInfo,
  onToggleSeries,
}: Props): ReactNode {
  const list = useRef<ScrollView>(null)
  const { height } = useWindowDimensions()
  const { data: latest } = useLatest(datedMembers(lines))
  const [scrolledFor, setScrolledFor] = useState<object>()
  const isPaused = isTyping && scrolledFor !== question
  const subject = useMemo(() => ({ question, isPaused }), [question, isPaused])
  const count = useGradualCount({ total: lines.length, screenful: linesToFill(lines, height), isPaused, subject })
  const drawn = lines.slice(0, count)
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
      stickyHeaderIndices={drawn.flatMap((line, index) => (line.kind === 'heading' ? index + 1 : []))}
    >
      <View>{showsRecent && <RecentCharts />}</View>
      {drawn.map((line, index) => (
        <CatalogueLine
          // A line is reused for whatever takes its place, which is far quicker than making a new one.
          key={index}
          line={line}
          columns={columns}
          opensCard={!isInCard(lines[index - 1])}
          closesCard={!isInCard(lines[index + 1])}
          latest={latest}
          onInfo={onInfo}
          onToggleSeries={onToggleSeries}
        />
      ))}
      <View style={{ height: (lines.length - drawn.length) * ROW_HEIGHT }} />
    </ScrollView>
  )
})

// The catalogue's scrolling list, with sticky family headings.
import type { ChartDef } from '@chart-viewer/core'
import { useEffect, useRef, type ReactNode } from 'react'
import { FlatList, View } from 'react-native'

import type { Line } from '@/lib/catalogue/lines'
import { useLatest } from '@/lib/charts/useLatest'

import { CatalogueLine } from './CatalogueLine'
import { RecentCharts } from './RecentCharts'

interface Props {
  lines: Line[]
  columns: number
  /** When this changes, the list starts again from the top. */
  question: string
  showsRecent: boolean
  /** While the user types, only the lines in view are kept, so that a keystroke has little to redraw. */
  isTyping: boolean
  onInfo: (chart: ChartDef) => void
  onToggleSeries: (seriesId: string) => void
}

const isInCard = (line: Line | undefined): boolean => line !== undefined && line.kind !== 'heading'

/** The open members whose valid day can be worked out from a run. */
const datedMembers = (lines: Line[]): string[] =>
  lines
    .flatMap((line) => (line.kind === 'charts' && line.inSeries ? line.charts : []))
    .flatMap(({ id, timeBasis }) => (timeBasis === 'base' ? id : []))

export function CatalogueList({
  lines,
  columns,
  question,
  showsRecent,
  isTyping,
  onInfo,
  onToggleSeries,
}: Props): ReactNode {
  const list = useRef<FlatList<Line>>(null)
  const { data: latest } = useLatest(datedMembers(lines))
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [question])
  return (
    <FlatList
      ref={list}
      testID="catalogue-list"
      data={lines}
      // A line is reused for whatever takes its place, which is far quicker than making a new one.
      keyExtractor={(_, index) => String(index)}
      initialNumToRender={isTyping ? 6 : 10}
      maxToRenderPerBatch={isTyping ? 3 : 10}
      windowSize={isTyping ? 1.5 : 21}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      removeClippedSubviews={false}
      ListHeaderComponent={<View>{showsRecent && <RecentCharts />}</View>}
      // The list's header takes index 0.
      stickyHeaderIndices={lines.flatMap((line, index) => (line.kind === 'heading' ? index + 1 : []))}
      renderItem={({ item, index }) => (
        <CatalogueLine
          line={item}
          columns={columns}
          opensCard={!isInCard(lines[index - 1])}
          closesCard={!isInCard(lines[index + 1])}
          latest={latest}
          onInfo={onInfo}
          onToggleSeries={onToggleSeries}
        />
      )}
    />
  )
}

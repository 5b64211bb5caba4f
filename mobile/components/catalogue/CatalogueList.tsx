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
  onInfo: (chart: ChartDef) => void
  onToggleSeries: (seriesId: string) => void
}

const isInCard = (line: Line | undefined): boolean => line !== undefined && line.kind !== 'heading'

/** The open members whose valid day can be worked out from a run. */
const datedMembers = (lines: Line[]): string[] =>
  lines
    .flatMap((line) => (line.kind === 'charts' && line.inSeries ? line.charts : []))
    .flatMap(({ id, timeBasis }) => (timeBasis === 'base' ? id : []))

export function CatalogueList({ lines, columns, question, showsRecent, onInfo, onToggleSeries }: Props): ReactNode {
  const list = useRef<FlatList<Line>>(null)
  const { data: latest } = useLatest(datedMembers(lines))
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [question])
  return (
    <FlatList
      ref={list}
      testID="catalogue-list"
      data={lines}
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

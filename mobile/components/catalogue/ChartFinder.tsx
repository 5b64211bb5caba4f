// The search field and what it finds; with nothing typed, the list or a grid.
import { CATALOGUE, type ChartDef } from '@chart-viewer/core'
import type { Answer } from '@chart-viewer/core/search'
import { useDeferredValue, useRef, useState, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native'

import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { Notice } from '@/components/ui/Notice'
import { space, TOUCH_TARGET } from '@/constants/theme'
import { passes, useAnswer, type Filter } from '@/lib/catalogue/finding'
import { familyItems, keyOf, matchItems } from '@/lib/catalogue/items'
import { useWords } from '@/lib/i18n/language'
import { usePinnedIds } from '@/lib/pins/store'
import { useIsShort, useIsTablet } from '@/lib/platform/window'
import { openGlossary, openGuide } from '@/lib/shell/navigation'

import { AnswerNotes, hasOnlyNearest } from './AnswerNotes'
import { CatalogueList } from './CatalogueList'
import { ChartGrid } from './ChartGrid'
import { FamilyTiles, FilterChips, filterName, FreeCounts, PlanAndPinFilters } from './Filters'
import { GuidePane, useExplained } from './GuidePane'
import { RecentCharts } from './RecentCharts'
import { SearchField } from './SearchField'
import { ViewSwitch, type CatalogueView } from './ViewSwitch'

const NARROWEST_COLUMN = 360
const LIST_PANE = 400

const showGuide = ({ id }: ChartDef): void => openGuide(id)

interface EmptyProps {
  query: string
  answer: Answer | null
  filter: Filter
  onShowAll: () => void
  onClear: () => void
}

function EmptyList({ query, answer, filter, onShowAll, onClear }: EmptyProps): ReactNode {
  const words = useWords()
  const { t } = words
  const clear = <Button label={t('catalogue.clearFilters')} testID="clear-filters" onPress={onClear} />
  if (!answer) {
    return (
      <Notice
        icon="pin-outline"
        testID="no-match"
        title={t('catalogue.nonePinned')}
        message={t('catalogue.nonePinnedHint')}
      >
        {clear}
      </Notice>
    )
  }
  const total = answer.matches.length
  if (total > 0) {
    return (
      <Notice
        icon="funnel-outline"
        testID="filtered-out"
        title={t('catalogue.filteredOut', { filter: filterName(filter, words) })}
      >
        <Button kind="primary" label={t('catalogue.showOthers', { total })} testID="show-all" onPress={onShowAll} />
        {clear}
      </Notice>
    )
  }
  // The notes above have said why there is no chart.
  if (answer.absent.length + answer.marks.length > 0) return null
  return (
    <Notice
      icon="search"
      testID="no-match"
      title={t('catalogue.noMatch', { query })}
      message={t('catalogue.noMatchHint')}
    >
      {clear}
    </Notice>
  )
}

export function ChartFinder(): ReactNode {
  const { t } = useWords()
  const { width, fontScale } = useWindowDimensions()
  const isShort = useIsShort()
  const isWide = useIsTablet()
  const field = useRef<TextInput>(null)
  const [typed, setTyped] = useState('')
  const [hasHadFocus, setHasHadFocus] = useState(false)
  const [view, setView] = useState<CatalogueView>('list')
  const [filter, setFilter] = useState<Filter>('all')
  const [openSeries, setOpenSeries] = useState<string[]>([])
  const pinnedIds = usePinnedIds()
  // A key that comes while the rows are being drawn is not kept waiting.
  const query = useDeferredValue(typed)
  const answer = useAnswer(query, hasHadFocus)

  const grid = answer || view === 'list' ? null : view
  const columns = isShort ? Math.max(1, Math.floor(width / (NARROWEST_COLUMN * Math.max(1, fontScale)))) : 1
  const shows = (chart: ChartDef): boolean => passes(filter, chart, pinnedIds)
  const matches = answer?.matches.filter(({ chart }) => shows(chart))
  const charts = matches?.map(({ chart }) => chart) ?? CATALOGUE.filter(shows)
  const items = matches
    ? matchItems(matches, columns)
    : familyItems(charts, columns, filter === 'pinned' ? null : openSeries)
  const listKey = `${filter} ${matches ? items.map(keyOf).join() : ''}`
  const hasPane = isWide && !isShort && !grid
  const [explained, explain] = useExplained((hasPane && charts[0]) || null, listKey)

  const toggleSeries = (id: string): void =>
    setOpenSeries((open) => (open.includes(id) ? open.filter((other) => other !== id) : [...open, id]))
  function clearSearch(): void {
    field.current?.clear()
    setTyped('')
  }
  function clearAll(): void {
    clearSearch()
    setFilter('all')
  }

  const filtering = { pinnedIds, chosen: filter, onChoose: setFilter }
  const header = answer ? (
    <AnswerNotes answer={answer} hasRows={items.length > 0} />
  ) : (
    <>
      <FamilyTiles {...filtering} />
      {filter === 'free' && <FreeCounts />}
      {filter === 'all' && !isShort && <RecentCharts />}
    </>
  )
  const isInOneRow = isWide || isShort
  return (
    <>
      <View style={[styles.controls, isInOneRow && styles.oneRow]}>
        <View style={[styles.row, isInOneRow && (isShort ? styles.fill : { width: LIST_PANE - 2 * space.md })]}>
          <SearchField
            ref={field}
            hasText={typed !== ''}
            onChange={setTyped}
            onClear={clearSearch}
            onFocus={() => setHasHadFocus(true)}
          />
          <IconButton
            icon="book-outline"
            label={t('guide.glossary.title')}
            caption={t('catalogue.glossary')}
            testID="open-glossary"
            repeats={false}
            onPress={openGlossary}
            style={styles.glossary}
          />
        </View>
        <View style={[styles.choices, answer && styles.spaced, isInOneRow && styles.fill]}>
          {answer ? (
            (answer.matches.length > 0 || filter !== 'all') && (
              <FilterChips found={answer.matches.map(({ chart }) => chart)} {...filtering} />
            )
          ) : (
            <>
              <ViewSwitch chosen={view} onChoose={setView} />
              {!grid && <PlanAndPinFilters {...filtering} />}
            </>
          )}
        </View>
      </View>
      <View style={[styles.fill, styles.row]}>
        <View style={hasPane ? { width: LIST_PANE } : styles.fill}>
          {grid ? (
            <ChartGrid key={grid} by={grid} />
          ) : (
            <CatalogueList
              key={answer ? 'results' : 'families'}
              items={items}
              columns={columns}
              listKey={listKey}
              header={header}
              empty={
                <EmptyList
                  query={query.trim()}
                  answer={answer}
                  filter={filter}
                  onShowAll={() => setFilter('all')}
                  onClear={clearAll}
                />
              }
              areNearest={!!answer && hasOnlyNearest(answer)}
              explained={explained}
              onExplain={hasPane ? explain : showGuide}
              onToggleSeries={toggleSeries}
            />
          )}
        </View>
        {explained && <GuidePane chart={explained} onChoose={explain} />}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.md, paddingTop: space.xs },
  oneRow: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingBottom: space.xs },
  glossary: { marginLeft: space.sm, gap: 0 },
  choices: { minHeight: TOUCH_TARGET, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  spaced: { paddingVertical: space.sm },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
})

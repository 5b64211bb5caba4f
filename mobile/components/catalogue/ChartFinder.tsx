// The search field and what it finds; with nothing typed, the list or a grid. A keystroke redraws nothing outside it.
import { CATALOGUE, type ChartDef } from '@chart-viewer/core'
import { memo, useCallback, useDeferredValue, useEffect, useMemo, useRef, useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native'

import { ChartGuide } from '@/components/guide/ChartGuide'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { colors, readingColumn, space, TOUCH_TARGET } from '@/constants/theme'
import { passes, searchCatalogue, type Filter } from '@/lib/catalogue/finding'
import { familyItems, matchItems } from '@/lib/catalogue/items'
import { useWords } from '@/lib/i18n/language'
import { usePinnedIds } from '@/lib/pins/store'
import { useIsShort, useIsTablet } from '@/lib/platform/window'
import { openGuide } from '@/lib/shell/navigation'

import { CatalogueList } from './CatalogueList'
import { ChartGrid } from './ChartGrid'
import { FilterChips, FilterTiles, ViewSwitch, type CatalogueView } from './Filters'
import { RecentCharts } from './RecentCharts'
import { SearchField } from './SearchField'

const NARROWEST_COLUMN = 360
const LIST_PANE = 400
/** How long the results must stand before the guide beside them follows. */
const TYPING_PAUSE = 400

const showGuide = ({ id }: ChartDef): void => openGuide(id)

const GuidePane = memo(function GuidePane(props: { chart: ChartDef; onChoose: (chart: ChartDef) => void }): ReactNode {
  return (
    // Keyed, so that another chart's guide starts at its top.
    <ScrollView
      key={props.chart.id}
      testID="guide-pane"
      style={[styles.fill, styles.pane]}
      contentContainerStyle={styles.guide}
    >
      <ChartGuide {...props} />
    </ScrollView>
  )
})

export function ChartFinder(): ReactNode {
  const { t } = useWords()
  const { width, fontScale } = useWindowDimensions()
  const isShort = useIsShort()
  const isWide = useIsTablet()
  const field = useRef<TextInput>(null)
  const [query, setQuery] = useState('')
  const [view, setView] = useState<CatalogueView>('list')
  const [filter, setFilter] = useState<Filter>('all')
  const [openSeries, setOpenSeries] = useState<string[]>([])
  const [isTyping, setTyping] = useState(false)
  const [chosen, setChosen] = useState<ChartDef>(CATALOGUE[0]!)
  const pinnedIds = usePinnedIds()

  const answer = useMemo(() => (query.trim() === '' ? null : searchCatalogue(query)), [query])
  const grid = answer || view === 'list' ? null : view
  const hasPane = isWide && !isShort && !grid
  const columns = isShort ? Math.max(1, Math.floor(width / (NARROWEST_COLUMN * Math.max(1, fontScale)))) : 1
  const items = useMemo(() => {
    const shows = (chart: ChartDef): boolean => passes(filter, chart, pinnedIds)
    if (!answer) return familyItems(CATALOGUE.filter(shows), columns, filter === 'pinned' ? null : openSeries)
    return matchItems(
      answer.matches.filter(({ chart }) => shows(chart)),
      columns,
    )
  }, [answer, filter, pinnedIds, columns, openSeries])
  const question = useMemo(() => ({ filter, answer }), [filter, answer])
  // The rows come first; the counts and the field's cross follow a frame later.
  const hasText = useDeferredValue(query !== '')
  const found = useDeferredValue(useMemo(() => answer?.matches.map(({ chart }) => chart), [answer]))

  const following = useRef<ReturnType<typeof setTimeout>>(undefined)
  const best = hasPane ? answer?.matches[0]?.chart : undefined
  useEffect(() => {
    following.current = best && setTimeout(() => setChosen(best), TYPING_PAUSE)
    return () => clearTimeout(following.current)
  }, [best])
  const choose = useCallback((chart: ChartDef) => {
    clearTimeout(following.current)
    setChosen(chart)
  }, [])

  const header = useMemo(() => {
    if (!answer) {
      return (
        <>
          <FilterTiles pinnedIds={pinnedIds} chosen={filter} onChoose={setFilter} />
          {filter === 'all' && !isShort && <RecentCharts />}
        </>
      )
    }
    const words = answer.leftOut.map((word) => t('catalogue.quoted', { word })).join(' ')
    return (
      words !== '' && (
        <Text role="status" testID="left-out" size="small" tone="warning" style={styles.leftOut}>
          {t('catalogue.leftOut', { words })}
        </Text>
      )
    )
  }, [answer, pinnedIds, filter, isShort, t])

  const toggleSeries = useCallback(
    (id: string) => setOpenSeries((open) => (open.includes(id) ? open.filter((other) => other !== id) : [...open, id])),
    [],
  )
  const clearSearch = useCallback(() => {
    field.current?.clear()
    setQuery('')
  }, [])
  function clearAll(): void {
    clearSearch()
    setFilter('all')
  }

  const isInOneRow = isWide || isShort
  const total = answer?.matches.length ?? 0
  return (
    <>
      <View style={[styles.controls, isInOneRow && styles.row]}>
        <View style={isInOneRow && (isShort ? styles.fill : { width: LIST_PANE - 2 * space.md })}>
          <SearchField ref={field} hasText={hasText} onChange={setQuery} onClear={clearSearch} onTyping={setTyping} />
        </View>
        <View style={[styles.choices, isInOneRow && styles.fill]}>
          {found ? (
            <FilterChips found={found} pinnedIds={pinnedIds} chosen={filter} onChoose={setFilter} />
          ) : (
            <ViewSwitch chosen={view} onChoose={setView} />
          )}
        </View>
      </View>
      <View style={[styles.fill, styles.row]}>
        <View style={hasPane ? { width: LIST_PANE } : styles.fill}>
          {grid ? (
            <ChartGrid by={grid} onExplain={showGuide} />
          ) : items.length > 0 ? (
            <CatalogueList
              items={items}
              columns={columns}
              question={question}
              header={header}
              isTyping={isTyping}
              explained={hasPane ? chosen : null}
              onExplain={hasPane ? choose : showGuide}
              onToggleSeries={toggleSeries}
            />
          ) : (
            <Notice
              icon={answer ? 'search' : 'pin-outline'}
              testID="no-match"
              title={answer ? t('catalogue.noMatch', { query: query.trim() }) : t('catalogue.nonePinned')}
              message={t(answer ? 'catalogue.noMatchHint' : 'catalogue.nonePinnedHint')}
            >
              {total > 0 && <Button label={t('catalogue.showOthers', { total })} onPress={() => setFilter('all')} />}
              <Button label={t('catalogue.clearFilters')} testID="clear-filters" onPress={clearAll} />
            </Notice>
          )}
        </View>
        {hasPane && <GuidePane chart={chosen} onChoose={choose} />}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  controls: { columnGap: space.md, rowGap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  choices: { minHeight: TOUCH_TARGET },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  pane: { borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: colors.hairline },
  guide: { ...readingColumn, padding: space.lg, paddingTop: space.sm },
  leftOut: { paddingHorizontal: space.lg, paddingBottom: space.sm },
})

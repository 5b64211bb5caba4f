// The search field, the filters and the charts that pass them. A keystroke redraws nothing outside it.
import { CATALOGUE, type ChartDef } from '@chart-viewer/core'
import { useCallback, useDeferredValue, useMemo, useRef, useState, type ReactNode } from 'react'
import { useWindowDimensions, type TextInput } from 'react-native'
import { useShallow } from 'zustand/react/shallow'

import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { passes, searchCatalogue, type Filter } from '@/lib/catalogue/filters'
import { chartLines, familyLines } from '@/lib/catalogue/lines'
import { useWords } from '@/lib/i18n/language'
import { usePinnedIds } from '@/lib/pins/store'

import { CatalogueList } from './CatalogueList'
import { FilterChips } from './FilterChips'
import { SearchField } from './SearchField'

const NARROWEST_COLUMN = 370

export function ChartFinder({ onInfo }: { onInfo: (chart: ChartDef) => void }): ReactNode {
  const { t } = useWords()
  const { width, fontScale } = useWindowDimensions()
  const columns = Math.max(1, Math.floor(width / (NARROWEST_COLUMN * Math.max(1, fontScale))))
  const field = useRef<TextInput>(null)
  const [query, setQuery] = useState('')
  const [filter, setFilter] = useState<Filter>('all')
  const [openSeries, setOpenSeries] = useState<string[]>([])
  const [isTyping, setTyping] = useState(false)
  const pinnedIds = usePinnedIds()

  const isSearching = query.trim() !== ''
  // Most keystrokes leave the results as they were, and then they keep their identity.
  const found = useShallow((typed: string) => (isSearching ? searchCatalogue(typed) : CATALOGUE))(query)
  // The rows come first; the counts follow a frame later.
  const counted = useDeferredValue(found)
  const lines = useMemo(() => {
    const shown = found.filter((chart) => passes(filter, chart, pinnedIds))
    return isSearching
      ? chartLines(shown, columns)
      : familyLines(shown, columns, filter === 'pinned' ? null : openSeries)
  }, [found, filter, pinnedIds, isSearching, columns, openSeries])
  const question = useMemo(() => ({ filter, found }), [filter, found])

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

  return (
    <>
      <SearchField ref={field} hasText={query !== ''} onChange={setQuery} onClear={clearSearch} onTyping={setTyping} />
      <FilterChips found={counted} pinnedIds={pinnedIds} chosen={filter} onChoose={setFilter} />
      {lines.length > 0 ? (
        <CatalogueList
          lines={lines}
          columns={columns}
          question={question}
          showsRecent={!isSearching && filter === 'all'}
          isTyping={isTyping}
          onInfo={onInfo}
          onToggleSeries={toggleSeries}
        />
      ) : (
        <Notice
          icon="search"
          testID="no-match"
          title={isSearching ? t('catalogue.noMatch', { query: query.trim() }) : t('catalogue.nonePinned')}
          message={t('catalogue.noMatchHint')}
        >
          {isSearching && found.length > 0 && (
            <Button label={t('catalogue.showOthers', { total: found.length })} onPress={() => setFilter('all')} />
          )}
          <Button label={t('catalogue.clearFilters')} testID="clear-filters" onPress={clearAll} />
        </Notice>
      )}
    </>
  )
}

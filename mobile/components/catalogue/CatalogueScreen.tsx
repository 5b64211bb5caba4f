// The catalogue. It ships in the app, so browsing and search work offline.
import { CATALOGUE, type ChartDef } from '@chart-viewer/core'
import { useCallback, useDeferredValue, useMemo, useRef, useState, type ReactNode } from 'react'
import { useWindowDimensions, type TextInput } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { Screen } from '@/components/ui/Screen'
import { passes, searchCatalogue, type Filter } from '@/lib/catalogue/filters'
import { chartLines, familyLines } from '@/lib/catalogue/lines'
import { useWords } from '@/lib/i18n/language'
import { usePinnedIds } from '@/lib/pins/store'

import { CatalogueList } from './CatalogueList'
import { FilterChips } from './FilterChips'
import { InfoSheet } from './InfoSheet'
import { SearchField } from './SearchField'

const NARROWEST_COLUMN = 370

export function CatalogueScreen(): ReactNode {
  const { t } = useWords()
  const { width, fontScale } = useWindowDimensions()
  const columns = Math.max(1, Math.floor(width / (NARROWEST_COLUMN * Math.max(1, fontScale))))
  const field = useRef<TextInput>(null)
  const [query, setQuery] = useState('')
  const [filter, setFilter] = useState<Filter>('all')
  const [openSeries, setOpenSeries] = useState<string[]>([])
  const [explained, setExplained] = useState<ChartDef | null>(null)
  const [isTyping, setTyping] = useState(false)
  const pinnedIds = usePinnedIds()

  const isSearching = query.trim() !== ''
  const found = useMemo(() => (isSearching ? searchCatalogue(query) : CATALOGUE), [isSearching, query])
  // The rows come first; the counts follow a frame later.
  const counted = useDeferredValue(found)
  const lines = useMemo(() => {
    const shown = found.filter((chart) => passes(filter, chart, pinnedIds))
    return isSearching
      ? chartLines(shown, columns)
      : familyLines(shown, columns, filter === 'pinned' ? null : openSeries)
  }, [found, filter, pinnedIds, isSearching, columns, openSeries])

  const toggleSeries = useCallback(
    (id: string) => setOpenSeries((open) => (open.includes(id) ? open.filter((other) => other !== id) : [...open, id])),
    [],
  )
  function clearSearch(): void {
    field.current?.clear()
    setQuery('')
  }
  function clearAll(): void {
    clearSearch()
    setFilter('all')
  }

  return (
    <Screen title={t('catalogue.title')}>
      <SearchField ref={field} hasText={query !== ''} onChange={setQuery} onClear={clearSearch} onTyping={setTyping} />
      <FilterChips found={counted} pinnedIds={pinnedIds} chosen={filter} onChoose={setFilter} />
      {lines.length > 0 ? (
        <CatalogueList
          lines={lines}
          columns={columns}
          question={`${filter} ${query}`}
          showsRecent={!isSearching && filter === 'all'}
          isTyping={isTyping}
          onInfo={setExplained}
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
      {explained && <InfoSheet chart={explained} onClose={() => setExplained(null)} />}
    </Screen>
  )
}

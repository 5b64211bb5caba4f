// The filters, each with the number of charts that it would show for the present search.
import { FAMILY_NAMES, type ChartDef } from '@chart-viewer/core'
import { memo, type ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Chip } from '@/components/ui/Chip'
import { space } from '@/constants/theme'
import { FILTERS, passes, type Filter } from '@/lib/catalogue/filters'
import { useWords } from '@/lib/i18n/language'

import { FAMILY_ICONS } from './familyIcons'

interface Props {
  found: readonly ChartDef[]
  pinnedIds: string[]
  chosen: Filter
  onChoose: (filter: Filter) => void
}

export const FilterChips = memo(function FilterChips({ found, pinnedIds, chosen, onChoose }: Props): ReactNode {
  const { t, language } = useWords()
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('catalogue.filters')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          {...(filter === 'all' || filter === 'free' || filter === 'pinned'
            ? { label: t(`catalogue.filter.${filter}`) }
            : { label: FAMILY_NAMES[filter][language], icon: FAMILY_ICONS[filter] })}
          count={found.filter((chart) => passes(filter, chart, pinnedIds)).length}
          chosen={filter === chosen}
          testID={`filter-${filter}`}
          onPress={() => onChoose(filter)}
        />
      ))}
    </ScrollView>
  )
})

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
})

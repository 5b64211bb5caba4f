// The catalogue's filters with their counts: switches while browsing, and chips for a search.
import { CATALOGUE, CHARTS, FAMILIES, FAMILY_NAMES, type ChartDef } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { Chip } from '@/components/ui/Chip'
import { Icon } from '@/components/ui/Icon'
import { Pressable } from '@/components/ui/Pressable'
import { Strip } from '@/components/ui/Strip'
import { Text } from '@/components/ui/Text'
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme'
import { FILTERS, passes, type Filter } from '@/lib/catalogue/finding'
import { useWords, type Words } from '@/lib/i18n/language'
import { lightHaptic } from '@/lib/platform/haptics'

import { FAMILY_ICONS } from './familyIcons'

interface Props {
  pinnedIds: string[]
  chosen: Filter
  onChoose: (filter: Filter) => void
}

/** Map pages are free too, but are not charts. */
const FREE_CHARTS = CHARTS.filter(({ tier }) => tier === 'free').length
const PAGES = CATALOGUE.length - CHARTS.length

export const filterName = (filter: Filter, { t, language }: Words): string =>
  filter === 'all' || filter === 'free' || filter === 'pinned'
    ? t(`catalogue.filter.${filter}`)
    : FAMILY_NAMES[filter][language]

interface SwitchProps extends Omit<Props, 'pinnedIds'> {
  filter: Filter
  style: StyleProp<ViewStyle>
  children: ReactNode
}

/** A second tap on the chosen one shows all again. */
function FilterSwitch({ filter, chosen, onChoose, style, children }: SwitchProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-checked={filter === chosen}
      testID={`filter-${filter}`}
      onPress={() => {
        lightHaptic()
        onChoose(filter === chosen ? 'all' : filter)
      }}
      style={({ pressed }) => [styles.switch, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  )
}

/** All eight are in view at once, in one row on a phone. */
export function FamilyTiles({ chosen, onChoose }: Props): ReactNode {
  const { t } = useWords()
  return (
    <View role="group" aria-label={t('catalogue.filters')} style={styles.tiles}>
      {FAMILIES.map((family) => {
        const isChosen = family === chosen
        return (
          <FilterSwitch
            key={family}
            filter={family}
            chosen={chosen}
            onChoose={onChoose}
            style={[styles.tile, isChosen && styles.chosen]}
          >
            <View style={styles.line}>
              <Icon
                name={isChosen ? 'close' : FAMILY_ICONS[family]}
                size={14}
                tone={isChosen ? 'onAccent' : 'accent'}
              />
              <Text size="micro" face="figures" tone={isChosen ? 'onAccent' : 'quiet'}>
                {CATALOGUE.filter((chart) => chart.family === family).length}
              </Text>
            </View>
            <Text size="micro" tone={isChosen ? 'onAccent' : 'text'} style={styles.name}>
              {t(`catalogue.family.${family}`)}
            </Text>
          </FilterSwitch>
        )
      })}
    </View>
  )
}

export function PlanAndPinFilters({ pinnedIds, chosen, onChoose }: Props): ReactNode {
  const words = useWords()
  const counts = { free: FREE_CHARTS, pinned: pinnedIds.length }
  return (
    <View style={styles.pills}>
      {(['free', 'pinned'] as const).map((filter) => (
        <FilterSwitch key={filter} filter={filter} chosen={chosen} onChoose={onChoose} style={null}>
          <View style={[styles.pill, filter === chosen && styles.chosen]}>
            <Text size="caption" tone={filter === chosen ? 'onAccent' : 'text'}>
              {filterName(filter, words)}
            </Text>
            <Text size="micro" face="figures" tone={filter === chosen ? 'onAccent' : 'quiet'}>
              {counts[filter]}
            </Text>
          </View>
        </FilterSwitch>
      ))}
    </View>
  )
}

export function FreeCounts(): ReactNode {
  const { t } = useWords()
  return (
    <Text size="small" testID="free-counts" style={styles.note}>
      {t('catalogue.freeCounts', { charts: FREE_CHARTS, pages: PAGES })}
    </Text>
  )
}

/** Only the filters that would leave something. */
export function FilterChips({ found, pinnedIds, chosen, onChoose }: Props & { found: ChartDef[] }): ReactNode {
  const words = useWords()
  const counted = (['all', 'free', ...FILTERS.filter((filter) => filter !== 'free')] as const)
    .map((filter) => ({ filter, count: found.filter((chart) => passes(filter, chart, pinnedIds)).length }))
    .filter(({ filter, count }) => count > 0 || filter === chosen || filter === 'all')
  return (
    <Strip
      label={words.t('catalogue.filters')}
      items={counted.map((chip) => ({ ...chip, id: chip.filter }))}
      chosenId={chosen}
      gap={6}
      testID="search-filters"
    >
      {({ filter, count }) => (
        <Chip
          label={filterName(filter, words)}
          count={count}
          chosen={filter === chosen}
          testID={`filter-${filter}`}
          onPress={() => onChoose(filter)}
        />
      )}
    </Strip>
  )
}

const styles = StyleSheet.create({
  switch: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  // Eight targets of 44 points leave a 360-point phone no wider margin.
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  tile: { flexGrow: 1 },
  name: { letterSpacing: -0.3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  pills: { flexDirection: 'row', gap: space.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 7,
    paddingVertical: 6,
    borderRadius: radius.chip,
    backgroundColor: colors.raised,
  },
  pressed: { backgroundColor: colors.pressed },
  chosen: { backgroundColor: colors.accent },
  note: { paddingHorizontal: space.lg, paddingVertical: space.sm },
})

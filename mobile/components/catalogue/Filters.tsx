// What the catalogue shows: its view, and its filters with their counts, as tiles while browsing and chips for a search.
import { CATALOGUE, FAMILY_NAMES, type ChartDef } from '@chart-viewer/core'
import { memo, type ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { Chip } from '@/components/ui/Chip'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Pressable } from '@/components/ui/Pressable'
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

const ICONS: Record<(typeof FILTERS)[number], IconName> = { ...FAMILY_ICONS, free: 'lock-open', pinned: 'pin' }
const NARROWEST_TILE = 62

const nameOf = (filter: Filter, { t, language }: Words): string =>
  filter === 'all' || filter === 'free' || filter === 'pinned' || filter === 'external'
    ? t(`catalogue.filter.${filter}`)
    : FAMILY_NAMES[filter][language]

/** Every family is in view at once. A second tap on the chosen one shows all again. */
export const FilterTiles = memo(function FilterTiles({ pinnedIds, chosen, onChoose }: Props): ReactNode {
  const words = useWords()
  const minWidth = NARROWEST_TILE * useWindowDimensions().fontScale
  const halves = [FILTERS.slice(0, FILTERS.length / 2), FILTERS.slice(FILTERS.length / 2)]
  return (
    <View role="group" aria-label={words.t('catalogue.filters')} style={[styles.wrapping, styles.tiles]}>
      {halves.map((half, index) => (
        <View key={index} style={[styles.wrapping, styles.half, { flexBasis: minWidth * half.length }]}>
          {half.map((filter) => {
            const isChosen = filter === chosen
            return (
              <Pressable
                key={filter}
                role="checkbox"
                aria-checked={isChosen}
                testID={`filter-${filter}`}
                onPress={() => {
                  lightHaptic()
                  onChoose(isChosen ? 'all' : filter)
                }}
                style={({ pressed }) => [
                  styles.tile,
                  { minWidth },
                  pressed && styles.pressed,
                  isChosen && styles.chosen,
                ]}
              >
                <View style={styles.count}>
                  <Icon name={isChosen ? 'close' : ICONS[filter]} size={15} tone={isChosen ? 'onAccent' : 'accent'} />
                  <Text size="caption" face="figures" tone={isChosen ? 'onAccent' : 'quiet'}>
                    {CATALOGUE.filter((chart) => passes(filter, chart, pinnedIds)).length}
                  </Text>
                </View>
                <Text size="micro" face="strong" tone={isChosen ? 'onAccent' : 'text'}>
                  {nameOf(filter, words)}
                </Text>
              </Pressable>
            )
          })}
        </View>
      ))}
    </View>
  )
})

/** Only the filters that would leave something. */
export const FilterChips = memo(function FilterChips(props: Props & { found: ChartDef[] }): ReactNode {
  const { found, pinnedIds, chosen, onChoose } = props
  const words = useWords()
  const counted = (['all', 'free', ...FILTERS.filter((filter) => filter !== 'free')] as const)
    .map((filter) => ({ filter, count: found.filter((chart) => passes(filter, chart, pinnedIds)).length }))
    .filter(({ filter, count }) => count > 0 || filter === chosen || filter === 'all')
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={words.t('catalogue.filters')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {counted.map(({ filter, count }) => (
        <Chip
          key={filter}
          label={nameOf(filter, words)}
          count={count}
          chosen={filter === chosen}
          testID={`filter-${filter}`}
          onPress={() => onChoose(filter)}
        />
      ))}
    </ScrollView>
  )
})

const VIEWS = ['list', 'levels', 'places'] as const
export type CatalogueView = (typeof VIEWS)[number]

interface SwitchProps {
  chosen: CatalogueView
  onChoose: (view: CatalogueView) => void
}

export const ViewSwitch = memo(function ViewSwitch({ chosen, onChoose }: SwitchProps): ReactNode {
  const { t } = useWords()
  return (
    <View role="radiogroup" aria-label={t('catalogue.views')} style={styles.switch}>
      {VIEWS.map((view) => (
        <Pressable
          key={view}
          role="radio"
          aria-checked={view === chosen}
          testID={`view-${view}`}
          onPress={() => onChoose(view)}
          style={({ pressed }) => [styles.segment, (pressed || view === chosen) && styles.pressed]}
        >
          <Text
            size="small"
            face={view === chosen ? 'strong' : 'regular'}
            tone={view === chosen ? 'accent' : 'text'}
            style={styles.centred}
          >
            {t(`catalogue.view.${view}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  )
})

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tiles: { paddingHorizontal: space.md, paddingBottom: space.xs },
  half: { flexGrow: 1, flexShrink: 1 },
  tile: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 6,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.pressed },
  chosen: { backgroundColor: colors.accent },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  chips: { gap: 6 },
  switch: { flexDirection: 'row', maxWidth: 480, borderRadius: radius.card, backgroundColor: colors.card },
  segment: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.card },
  centred: { textAlign: 'center' },
})

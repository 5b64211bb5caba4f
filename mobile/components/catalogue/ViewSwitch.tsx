// Chooses between the catalogue's list and its two grids.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Pressable } from '@/components/ui/Pressable'
import { Text } from '@/components/ui/Text'
import { colors, TOUCH_TARGET } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'

const VIEWS = ['list', 'levels', 'places'] as const
export type CatalogueView = (typeof VIEWS)[number]

interface Props {
  chosen: CatalogueView
  onChoose: (view: CatalogueView) => void
}

export function ViewSwitch({ chosen, onChoose }: Props): ReactNode {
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
          style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
        >
          <View style={view === chosen ? styles.underlined : styles.plain}>
            <Text size="small" face="strong" tone={view === chosen ? 'accent' : 'text'} maxFontSizeMultiplier={1.5}>
              {t(`catalogue.view.${view}`)}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  switch: { flexDirection: 'row', marginLeft: -6 },
  tab: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
  },
  pressed: { backgroundColor: colors.pressed },
  plain: { paddingVertical: 4 },
  underlined: { paddingTop: 4, paddingBottom: 2, borderBottomWidth: 2, borderBottomColor: colors.accent },
})

// A browser's tab bar. It works before the router has started.
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { TabIcon, TABS, tabTestId } from '@/components/shell/tabs'
import { Pressable } from '@/components/ui/Pressable'
import { Text } from '@/components/ui/Text'
import { colors, space, TAB_BAR_HEIGHT } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { whenRouterRuns } from '@/lib/platform/earlyRouter.web'
import { useIsShort, useIsTablet } from '@/lib/platform/window'
import { frontTab } from '@/lib/shell/frontTab'

const openTab = (route: string): void => whenRouterRuns(() => frontTab.getState().press?.(route))

export const TabStrip = memo(function TabStrip({ front }: { front: string }): ReactNode {
  const { t } = useWords()
  const [isTablet, isShort] = [useIsTablet(), useIsShort()]
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, label, icon }) => (
          <Pressable
            key={route}
            role="tab"
            aria-selected={route === front}
            testID={tabTestId(route)}
            onPress={() => openTab(route)}
            style={({ pressed }) => [styles.tab, (isTablet || isShort) && styles.beside, pressed && styles.pressed]}
          >
            <TabIcon icon={icon} isFocused={route === front} />
            <Text size="micro" tone={route === front ? 'accent' : 'quiet'} numberOfLines={1}>
              {t(label)}
            </Text>
          </Pressable>
        ))}
      </View>
    </SafeAreaView>
  )
})

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.bar },
  tabs: {
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  beside: { flexDirection: 'row', gap: space.sm },
  pressed: { backgroundColor: colors.pressed },
})

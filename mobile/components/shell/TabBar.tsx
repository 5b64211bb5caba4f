// The tab bar on Android.
import { Tabs } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'

import { admitTap } from '@/components/ui/Pressable'
import { fonts } from '@/constants/fonts'
import { colors, typeScale } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'

import { TabIcon, TABS, tabTestId } from './tabs'

export function TabBar(): ReactNode {
  const { t } = useWords()
  return (
    <Tabs
      screenListeners={{ tabPress: (event) => void (admitTap() || event.preventDefault()) }}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.quiet,
        tabBarHideOnKeyboard: true,
        tabBarLabelStyle: {
          fontFamily: fonts.regular,
          fontSize: typeScale.micro.fontSize,
          lineHeight: 13,
          flexShrink: 0,
        },
      }}
    >
      {TABS.map(({ route, label, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(label),
            tabBarAccessibilityLabel: t(label),
            tabBarButtonTestID: tabTestId(route),
            tabBarIcon: ({ focused }) => <TabIcon icon={icon} isFocused={focused} />,
          }}
        />
      ))}
    </Tabs>
  )
}

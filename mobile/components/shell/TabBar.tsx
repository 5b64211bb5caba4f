// The tab bar on Android and in a browser.
import { Tabs } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'
import { enableScreens } from 'react-native-screens'

import { Icon } from '@/components/ui/Icon'
import { admitTap } from '@/components/ui/Pressable'
import { fonts } from '@/constants/fonts'
import { colors, typeScale } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'

import { TABS } from './tabs'

// A browser would otherwise leave the other tabs behind this one, where the keyboard reaches them.
if (Platform.OS === 'web') enableScreens()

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
            tabBarButtonTestID: `tab-${route.replace(/\W/g, '')}`,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={22} tone={focused ? 'accent' : 'quiet'} />
            ),
          }}
        />
      ))}
    </Tabs>
  )
}

// The system's tab bar on iOS.
import { NativeTabs } from 'expo-router/unstable-native-tabs'
import type { ReactNode } from 'react'

import { colors } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'

import { TABS } from './tabs'

export function TabBar(): ReactNode {
  const { t } = useWords()
  return (
    <NativeTabs
      backgroundColor={colors.bar}
      tintColor={colors.accent}
      iconColor={{ default: colors.quiet, selected: colors.accent }}
    >
      {TABS.map(({ route, label, symbol }) => (
        <NativeTabs.Trigger key={route} name={route} disableAutomaticContentInsets>
          <NativeTabs.Trigger.Icon sf={{ default: symbol, selected: `${symbol}.fill` }} />
          <NativeTabs.Trigger.Label>{t(label)}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  )
}

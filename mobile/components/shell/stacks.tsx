// The options of every stack, in the user’s language, and the stack inside each tab.
import { router, Stack, useIsFocused, type NativeStackNavigationOptions } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { Platform } from 'react-native'
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/ui/IconButton'
import { stackOptions } from '@/constants/navigation'
import { useWords } from '@/lib/i18n/language'

export function useStackOptions(): NativeStackNavigationOptions {
  const { t, language } = useWords()
  const { top } = useSafeAreaInsets()
  const label = t('common.back')
  // Left alone, the back arrow is read out by the name of the route behind it, and in a browser in English.
  const back: NativeStackNavigationOptions =
    Platform.OS === 'web'
      ? {
          headerLeft: ({ canGoBack }) =>
            canGoBack && (
              <IconButton
                icon="arrow-back"
                label={label}
                repeats={false}
                testID="header-back"
                onPress={() => router.back()}
              />
            ),
        }
      : { headerBackTitle: label }
  return { ...stackOptions(language, top), ...back }
}

/** iOS's tab bar draws every tab at launch. Those out of sight wait this long, so that Home comes first. */
const TIME_FOR_HOME = 1500

export function TabStack(): ReactNode {
  const options = useStackOptions()
  const isFocused = useIsFocused()
  const [isDrawn, setDrawn] = useState(isFocused)
  if (isFocused && !isDrawn) setDrawn(true)
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), TIME_FOR_HOME)
    return () => clearTimeout(timer)
  }, [])
  if (!isDrawn) return null
  return (
    // A provider of its own measures the insets inside the tab, where the tab bar has changed them.
    <SafeAreaProvider>
      <Stack screenOptions={options} />
    </SafeAreaProvider>
  )
}

// The options of every stack, in the user's language.
import { router, type NativeStackNavigationOptions } from 'expo-router'
import { useMemo } from 'react'
import { Platform } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { stackOptions } from '@/constants/navigation'
import { useWords } from '@/lib/i18n/language'

export function useStackOptions(): NativeStackNavigationOptions {
  const { t, language } = useWords()
  return useMemo(() => {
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
    return { ...stackOptions(language), ...back }
  }, [t, language])
}

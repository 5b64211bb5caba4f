// The one definition of how headers and stacks look.
import type { Language } from '@chart-viewer/core'
import { DarkTheme, type NativeStackNavigationOptions, type Theme } from 'expo-router'
import { Platform } from 'react-native'

import { strongFaces } from './fonts'
import { colors, typeScale } from './theme'

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.screen,
    card: colors.bar,
    text: colors.text,
    border: colors.hairline,
  },
}

// A browser's header is 64 high unless told, which is more than a phone's and comes out of the chart.
const WEB_HEADER = { height: 48, backgroundColor: colors.bar }

export const stackOptions = (language: Language): NativeStackNavigationOptions => ({
  headerShadowVisible: false,
  // From iOS 26 a drag to the right anywhere goes back unless this is set. The swipe from the edge stays.
  fullScreenGestureEnabled: false,
  ...(Platform.OS === 'web' && { headerStyle: WEB_HEADER }),
  headerBackButtonDisplayMode: 'minimal',
  headerTintColor: colors.accent,
  headerTitleStyle: { color: colors.text, fontSize: typeScale.title.fontSize, ...strongFaces[language] },
})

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

/** iOS shows these as sheets, with the screen under them still in view. */
export const SHEET_ROUTES = ['guide/[id]', 'glossary']

// A browser's header is 64 high unless told, which is more than a phone's. The height given must include the top inset.
const webHeader = (topInset: number): { height: number; backgroundColor: string } => ({
  height: 48 + topInset,
  backgroundColor: colors.bar,
})

export const stackOptions = (language: Language, topInset: number): NativeStackNavigationOptions => ({
  headerShadowVisible: false,
  // From iOS 26 a drag to the right anywhere goes back unless this is set. The swipe from the edge stays.
  fullScreenGestureEnabled: false,
  ...(Platform.OS === 'web' && { headerStyle: webHeader(topInset) }),
  headerBackButtonDisplayMode: 'minimal',
  headerTintColor: colors.accent,
  headerTitleStyle: { color: colors.text, fontSize: typeScale.title.fontSize, ...strongFaces[language] },
})

// The one definition of how headers and stacks look.
import type { Language } from '@chart-viewer/core'
import { DarkTheme, type NativeStackNavigationOptions, type Theme } from 'expo-router'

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

export const stackOptions = (language: Language): NativeStackNavigationOptions => ({
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  headerTintColor: colors.accent,
  headerTitleStyle: { color: colors.text, fontSize: typeScale.title.fontSize, ...strongFaces[language] },
})

// The one definition of how headers and stacks look.
import { DarkTheme, type NativeStackNavigationOptions, type Theme } from 'expo-router'

import { fonts } from './fonts'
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

export const stackOptions: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  headerTintColor: colors.accent,
  headerTitleStyle: { color: colors.text, fontSize: typeScale.title.fontSize, fontFamily: fonts.strong },
}

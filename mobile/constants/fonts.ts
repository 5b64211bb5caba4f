// The bundled typefaces. Japanese glyphs come from the system.
import type { Language } from '@chart-viewer/core'
import { GeistMono_600SemiBold } from '@expo-google-fonts/geist-mono/600SemiBold'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import Ionicons from '@expo/vector-icons/Ionicons'
import { Platform, type TextStyle } from 'react-native'

export const fontFiles = { Inter_400Regular, Inter_600SemiBold, GeistMono_600SemiBold, ...Ionicons.font }

// A browser paints before the files arrive, so it needs something to fall back on.
const family = (name: string, generic: string): string => (Platform.OS === 'web' ? `${name}, ${generic}` : name)

export const fonts = {
  regular: family('Inter_400Regular', 'system-ui, sans-serif'),
  strong: family('Inter_600SemiBold', 'system-ui, sans-serif'),
  figures: family('GeistMono_600SemiBold', 'monospace'),
  icons: Ionicons.getFontFamily(),
} as const

// Inter has no Japanese, and a fallback from it would lose the weight.
export const strongFaces = {
  en: { fontFamily: fonts.strong },
  ja: { fontWeight: '600' },
} as const satisfies Record<Language, TextStyle>

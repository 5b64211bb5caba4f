// The bundled typefaces. Japanese glyphs come from the system.
import type { Language } from '@chart-viewer/core'
import { Platform, type TextStyle } from 'react-native'

import { GeistMono_600SemiBold, Inter_400Regular, Inter_600SemiBold } from './fontFiles'

const ionicons: string = require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf')

export const fontFiles = { Inter_400Regular, Inter_600SemiBold, GeistMono_600SemiBold, ionicons }

// A browser paints before the files arrive, so it needs something to fall back on.
const family = (name: string, generic: string): string => (Platform.OS === 'web' ? `${name}, ${generic}` : name)

export const fonts = {
  regular: family('Inter_400Regular', 'system-ui, sans-serif'),
  strong: family('Inter_600SemiBold', 'system-ui, sans-serif'),
  figures: family('GeistMono_600SemiBold', 'monospace'),
  icons: 'ionicons',
} as const

// Inter has no Japanese, and a fallback from it would lose the weight.
export const strongFaces = {
  en: { fontFamily: fonts.strong },
  ja: { fontWeight: '600' },
} as const satisfies Record<Language, TextStyle>

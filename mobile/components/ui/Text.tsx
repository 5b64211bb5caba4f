// All text, in the type scale and the tones of the theme.
import type { ReactNode } from 'react'
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native'

import { fonts } from '@/constants/fonts'
import { colors, typeScale, type Tone } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'

interface Props extends TextProps {
  size?: keyof typeof typeScale
  tone?: Tone
  face?: 'regular' | 'strong' | 'figures'
}

const sizes = StyleSheet.create(typeScale)
const tones = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])) as Record<Tone, TextStyle>,
)
const faces = StyleSheet.create({
  regular: { fontFamily: fonts.regular },
  strong: { fontFamily: fonts.strong },
  figures: { fontFamily: fonts.figures },
  // Inter has no Japanese, and a fallback from it would lose the weight.
  japaneseStrong: { fontWeight: '600' },
})

export function Text({ size = 'body', tone = 'text', face = 'regular', style, ...props }: Props): ReactNode {
  const { language } = useWords()
  const typeface = face === 'strong' && language === 'ja' ? faces.japaneseStrong : faces[face]
  return <NativeText maxFontSizeMultiplier={2} {...props} style={[sizes[size], tones[tone], typeface, style]} />
}

// All text, in the type scale and the tones of the theme.
import type { ReactNode } from 'react'
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native'

import { fonts, strongFaces } from '@/constants/fonts'
import { colors, typeScale, type Tone } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { textRuns } from '@/lib/platform/textRuns'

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
  figures: { fontFamily: fonts.figures },
  ...strongFaces,
})

export function Text({ size = 'body', tone = 'text', face = 'regular', style, children, ...props }: Props): ReactNode {
  const { language } = useWords()
  const typeface = faces[face === 'strong' ? language : face]
  return (
    <NativeText maxFontSizeMultiplier={2} {...props} style={[sizes[size], tones[tone], typeface, style]}>
      {textRuns(children)}
    </NativeText>
  )
}

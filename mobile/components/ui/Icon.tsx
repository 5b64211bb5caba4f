// A glyph of the one icon set. It is decoration: the control around it carries the name.
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json'
import type { ReactNode } from 'react'
import { StyleSheet, Text } from 'react-native'

import { fonts } from '@/constants/fonts'
import { colors, type Tone } from '@/constants/theme'

export type IconName = keyof typeof glyphs

interface Props {
  name: IconName
  size?: number
  tone?: Tone
}

// The set's own component waits for the font in every instance, which a list of rows feels.
export function Icon({ name, size = 20, tone = 'accent' }: Props): ReactNode {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, lineHeight: size, width: size, color: colors[tone] }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  )
}

const styles = StyleSheet.create({ glyph: { fontFamily: fonts.icons, includeFontPadding: false, userSelect: 'none' } })

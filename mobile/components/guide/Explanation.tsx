// One entry of the glossary: a sample of the mark, its name and its meaning.
import { partLetter, SWATCH_SIZE, type Figure, type GlossaryEntry } from '@chart-viewer/core/glossary'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { space } from '@/constants/theme'
import { unbroken } from '@/lib/catalogue/unbroken'
import { useWords } from '@/lib/i18n/language'

import { Drawing } from './Drawing'

interface Props {
  entry: GlossaryEntry
  /** Goes under the meaning. */
  children?: ReactNode
}

export function Explanation({ entry: { id, name, text, swatch, scale, figure }, children }: Props): ReactNode {
  const { language } = useWords()
  return (
    <View testID={`entry-${id}`} style={styles.entry}>
      <View style={styles.row}>
        <Drawing size={SWATCH_SIZE} marks={swatch} />
        <View style={styles.words}>
          <Text face="strong">{name[language]}</Text>
          <Text size="small">{unbroken(text[language])}</Text>
          {scale && (
            <View style={styles.scale}>
              {scale.map(({ colour, label }) => (
                <View key={label} style={styles.step}>
                  <View style={[styles.colour, { backgroundColor: colour }]} />
                  <Text size="caption" face="figures">
                    {label}
                  </Text>
                </View>
              ))}
            </View>
          )}
          {children}
        </View>
      </View>
      {figure && <NamedParts figure={figure} />}
    </View>
  )
}

function NamedParts({ figure: { size, marks, parts } }: { figure: Figure }): ReactNode {
  const { language } = useWords()
  return (
    <View style={styles.figure}>
      <Drawing size={size} marks={marks} />
      <View style={styles.parts}>
        {parts.map((part, index) => (
          <View key={part.en} style={styles.row}>
            <Text size="small" face="figures" tone="accent">
              {partLetter(index)}
            </Text>
            <Text size="small" style={styles.words}>
              {unbroken(part[language])}
            </Text>
          </View>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  entry: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  words: { flex: 1, gap: 2 },
  scale: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  step: { minWidth: 88, flexDirection: 'row', alignItems: 'center', gap: 6 },
  colour: { width: 20, height: 14, borderRadius: 3 },
  figure: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.md },
  parts: { flexGrow: 1, flexShrink: 1, flexBasis: 240, gap: space.xs },
})

// Each line, hatch, colour and symbol of a chart, beside a sample of it on white paper.
import { SWATCH_SIZE, type Guide, type KeyEntry, type Mark } from '@chart-viewer/core/guide'
import { Fragment, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path, Text as SvgText } from 'react-native-svg'

import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { fonts } from '@/constants/fonts'
import { colors, radius, space } from '@/constants/theme'
import { unbroken } from '@/lib/catalogue/unbroken'
import { useWords } from '@/lib/i18n/language'

const drawMark = (mark: Mark, index: number): ReactNode =>
  'path' in mark ? (
    <Path
      key={index}
      d={mark.path}
      fill={mark.fill ?? 'none'}
      stroke={mark.colour}
      strokeWidth={mark.width}
      strokeDasharray={mark.dash}
      strokeLinecap={mark.dash ? 'butt' : 'round'}
    />
  ) : (
    <SvgText
      key={index}
      x={mark.x}
      y={mark.y}
      textAnchor="middle"
      fontFamily={fonts.regular}
      fontSize={mark.size}
      fill={mark.colour}
    >
      {mark.text}
    </SvgText>
  )

function Entry({ entry: { name, text, swatch, scale } }: { entry: KeyEntry }): ReactNode {
  const { language } = useWords()
  return (
    <View style={styles.entry}>
      <View aria-hidden style={styles.paper}>
        <Svg {...SWATCH_SIZE}>{swatch.map(drawMark)}</Svg>
      </View>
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
      </View>
    </View>
  )
}

export function Key({ parts }: { parts: Guide['key'] }): ReactNode {
  const { t, language } = useWords()
  return (
    <Card heading={t('guide.key')} testID="guide-key" style={styles.card}>
      {parts.length === 0 && <Text size="small">{t('guide.noKey')}</Text>}
      {parts.map(({ title, entries }) => (
        <Fragment key={title?.en ?? ''}>
          {parts.length > 1 && (
            <Text role="heading" aria-level={3} size="small" face="strong" tone="accent">
              {title?.[language] ?? t('guide.sharedKey')}
            </Text>
          )}
          {entries.map((entry) => (
            <Entry key={entry.text.en} entry={entry} />
          ))}
        </Fragment>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  entry: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  paper: { ...SWATCH_SIZE, borderRadius: radius.badge, overflow: 'hidden', backgroundColor: colors.paper },
  words: { flex: 1, gap: 2 },
  scale: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  step: { minWidth: 88, flexDirection: 'row', alignItems: 'center', gap: 6 },
  colour: { width: 20, height: 14, borderRadius: 3 },
})

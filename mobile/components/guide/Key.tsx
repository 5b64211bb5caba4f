// A chart's key: its lines, hatches and colours, with their symbols and the captions one tap further.
import { chartLabel } from '@chart-viewer/core'
import type { GlossaryEntry } from '@chart-viewer/core/glossary'
import type { Guide } from '@chart-viewer/core/guide'
import { Fragment, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Pressable } from '@/components/ui/Pressable'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { openGlossary } from '@/lib/shell/navigation'

import { Explanation } from './Explanation'

export function Key({ guide: { key, captions, readFrom }, heading }: { guide: Guide; heading?: string }): ReactNode {
  const { t, language } = useWords()
  return (
    <>
      <Card heading={heading} testID="guide-key" style={styles.card}>
        {readFrom === null && (
          <View testID="guide-no-sheet" style={styles.warning}>
            <Icon name="warning" size={18} tone="warning" />
            <Text size="small" style={styles.fill}>
              {t('guide.noSheet')}
            </Text>
          </View>
        )}
        {key.map(({ title, items }) => (
          <Fragment key={title?.en ?? ''}>
            {key.length > 1 && (
              <Text role="heading" aria-level={3} size="small" face="strong" tone="accent">
                {title?.[language] ?? t('guide.sharedKey')}
              </Text>
            )}
            {items.map(({ entry, terms }) => (
              <Fragment key={entry.id}>
                <Explanation entry={entry} />
                <Folded
                  label={t('guide.showTerms', { count: terms.length })}
                  entries={terms}
                  testID={`terms-${entry.id}`}
                />
              </Fragment>
            ))}
          </Fragment>
        ))}
        <Folded
          label={t('guide.showCaptions', { count: captions.length })}
          entries={captions}
          testID="terms-captions"
        />
        {readFrom !== null && readFrom !== 'own' && (
          <Text testID="guide-sister-sheet" size="caption" tone="quiet">
            {t('guide.sisterSheet', { chart: chartLabel(readFrom, language) })}
          </Text>
        )}
      </Card>
      <Card flush>
        <Row
          icon="book-outline"
          title={t('guide.glossary.title')}
          subtitle={t('guide.glossary.subtitle')}
          testID="guide-glossary"
          onPress={openGlossary}
        />
      </Card>
    </>
  )
}

/** So few entries take no more room than the button that would hide them. */
const FEW = 2

function Folded({ label, entries, testID }: { label: string; entries: GlossaryEntry[]; testID: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const explained = entries.map((entry) => <Explanation key={entry.id} entry={entry} />)
  if (entries.length <= FEW) return explained
  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        testID={testID}
        onPress={() => setIsOpen(!isOpen)}
        style={({ pressed }) => [styles.fold, pressed && styles.pressed]}
      >
        <Text size="small" face="strong" tone="accent" style={styles.fill}>
          {label}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} />
      </Pressable>
      {isOpen && explained}
    </>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  fill: { flex: 1 },
  warning: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  fold: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    marginTop: -space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  pressed: { backgroundColor: colors.pressed },
})

// Undo, beside the words for what it would take back.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { useWords } from '@/lib/i18n/language'
import { undo, useLastChange } from '@/lib/pins/changes'

interface Props {
  testID: string
  /** One line over the words. */
  heading?: string
  /** Shown while there is nothing else to say. */
  hint?: string
}

/** Its words take three lines at most, so that the controls around it hold still under a finger. */
export function UndoLine({ testID, heading, hint }: Props): ReactNode {
  const { t } = useWords()
  const change = useLastChange()
  const note = change ?? (heading ? undefined : hint)
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        {heading && (
          <Text size="caption" numberOfLines={1} maxFontSizeMultiplier={1.3} testID="edit-selection">
            {heading}
          </Text>
        )}
        {note && (
          <Text size="micro" tone="quiet" numberOfLines={2} maxFontSizeMultiplier={1.3} testID="last-change">
            {note}
          </Text>
        )}
      </View>
      <Button
        repeats
        kind="plain"
        icon="arrow-undo"
        label={t('common.undo')}
        spokenLabel={change && t('pins.undo', { change })}
        testID={testID}
        disabled={!change}
        onPress={undo}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
})

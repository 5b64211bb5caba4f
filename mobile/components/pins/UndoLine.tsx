// Undo, beside the words for what it would take back.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { useWords } from '@/lib/i18n/language'
import { undo, useLastChange } from '@/lib/pins/changes'

interface Props {
  testID: string
  /** Stands over the words. */
  children?: ReactNode
}

export function UndoLine({ testID, children }: Props): ReactNode {
  const { t } = useWords()
  const change = useLastChange()
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        {children}
        {change && (
          <Text size="micro" tone="quiet" numberOfLines={2} maxFontSizeMultiplier={1.3} testID="last-change">
            {change}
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
  line: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
})

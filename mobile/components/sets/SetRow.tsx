// One set in the sets' dialog, with the tools that share, rename, move and delete it.
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SetNameForm } from '@/components/pins/SetNameForm'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { colors, space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { deleteSet, moveSet, renameSet } from '@/lib/pins/actions'
import type { PinSet } from '@/lib/pins/sets'
import { nameOf } from '@/lib/pins/store'

interface Props {
  set: PinSet
  index: number
  total: number
  onShare: () => void
}

export function SetRow({ set, index, total, onShare }: Props): ReactNode {
  const words = useWords()
  const { t } = words
  const [doing, setDoing] = useState<'renaming' | 'deleting'>()
  const stop = (): void => setDoing(undefined)
  const name = nameOf(set, words)
  if (doing === 'renaming') {
    const save = (typed: string): void => {
      stop()
      renameSet(set.id, typed)
    }
    return <SetNameForm set={set} onSave={save} onCancel={stop} />
  }
  const tools = [
    { name: 'share', icon: 'share-outline', disabled: set.pins.length === 0, onPress: onShare },
    { name: 'rename', icon: 'pencil', disabled: false, onPress: () => setDoing('renaming') },
    { name: 'earlier', icon: 'arrow-up', disabled: index === 0, onPress: () => moveSet(set.id, 'earlier') },
    { name: 'later', icon: 'arrow-down', disabled: index === total - 1, onPress: () => moveSet(set.id, 'later') },
    { name: 'delete', icon: 'trash-outline', disabled: false, onPress: () => setDoing('deleting') },
  ] as const
  return (
    <View testID={`set-row-${index}`} style={styles.row}>
      <View style={styles.line}>
        <View style={styles.name}>
          <Text>{name}</Text>
          <Text size="caption" tone="quiet">
            {t('pins.count', { pinned: set.pins.length })}
          </Text>
        </View>
        {tools.slice(0, total > 1 ? undefined : 2).map(({ name: tool, ...props }) => (
          <IconButton
            key={tool}
            {...props}
            tone={tool === 'delete' ? 'danger' : 'accent'}
            label={t(`pins.sets.tool.${tool}`, { set: name })}
            testID={`set-${tool}-${index}`}
            repeats={false}
          />
        ))}
      </View>
      {/* The answers keep clear of the bins' column, so that a second tap on a bin can answer nothing. */}
      {doing === 'deleting' && (
        <View testID="set-delete-question" style={styles.question}>
          <Text role="alert" size="small">
            {t('sets.deleteQuestion', { set: name, total: set.pins.length })}
          </Text>
          <View style={styles.answers}>
            <Button label={t('common.cancel')} testID="confirm-no" onPress={stop} />
            <Button kind="danger" label={t('sets.delete')} testID="confirm-yes" onPress={() => deleteSet(set.id)} />
          </View>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: 14,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  question: { gap: space.sm, paddingTop: space.sm, paddingRight: 48 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
})

// Edit mode's bar: moves, sends and removes the selected tiles, takes changes back, and ends the mode.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { UndoLine } from '@/components/pins/UndoLine'
import { Button } from '@/components/ui/Button'
import type { IconName } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { colors, space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { awaitingSet, movePins, unpin } from '@/lib/pins/actions'
import { stopEditing, useEditing } from '@/lib/pins/editing'
import { canMove, MOVES, type Move } from '@/lib/pins/sets'
import { shownSet, useShownKeys } from '@/lib/pins/store'
import { subject } from '@/lib/pins/wording'

const ICONS: Record<Move, IconName> = {
  first: 'play-skip-back',
  earlier: 'arrow-back',
  later: 'arrow-forward',
  last: 'play-skip-forward',
}

export const EditBar = (): ReactNode => useEditing((state) => state.isEditing) && <Tools />

/** Two rows on a phone held upright, and one in any wider window. */
function Tools(): ReactNode {
  const words = useWords()
  const { t } = words
  const all = useShownKeys()
  const keys = useEditing((state) => state.selectedKeys)
  const isLifted = useEditing((state) => state.liftedKey !== null)
  const [only, another] = keys
  const position = only && !another ? `${all.indexOf(only) + 1} / ${all.length} · ` : ''
  return (
    <View testID="edit-bar" style={[styles.bar, isLifted && styles.deaf]}>
      <View style={styles.group}>
        {MOVES.map((move) => (
          <IconButton
            key={move}
            icon={ICONS[move]}
            label={t(`pins.move.${move}`)}
            caption={t(`pins.moveCaption.${move}`)}
            testID={`pin-move-${move}`}
            disabled={!canMove(all, keys, move)}
            onPress={() => movePins(keys, move)}
            style={styles.tool}
          />
        ))}
        <IconButton
          icon="albums"
          label={t('pins.sets.send')}
          caption={t('pins.sets.sendCaption')}
          testID="pins-send"
          repeats={false}
          disabled={!only}
          onPress={() => awaitingSet.setState({ keys, fromSetId: shownSet().id }, true)}
          style={styles.tool}
        />
        <IconButton
          icon="remove-circle"
          tone="danger"
          label={t('pins.unpin')}
          caption={t('pins.unpinCaption')}
          testID="pins-unpin"
          disabled={!only}
          onPress={() => unpin(keys)}
          style={styles.tool}
        />
      </View>
      <View style={styles.group}>
        <UndoLine testID="pins-undo" heading={only && position + subject(keys, words)} hint={t('pins.editHint')} />
        <Button kind="primary" label={t('common.done')} testID="pins-done" onPress={stopEditing} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    columnGap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderTopWidth: 2,
    borderTopColor: colors.accent,
    backgroundColor: colors.bar,
  },
  group: { flexGrow: 1, flexShrink: 1, flexBasis: 300, flexDirection: 'row', alignItems: 'center', paddingVertical: 2 },
  deaf: { pointerEvents: 'none' },
  tool: { flex: 1 },
})

// Edit mode's bar: moves the selected tile without dragging, and ends the mode.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import type { IconName } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { colors, space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { labelOf } from '@/lib/charts/wording'
import { movePins } from '@/lib/pins/actions'
import { canMove, MOVES, type Move } from '@/lib/pins/sets'
import { stopEditing, useEditing } from '@/lib/pins/editing'
import { usePinnedIds } from '@/lib/pins/store'

const ICONS: Record<Move, IconName> = {
  first: 'play-skip-back',
  earlier: 'arrow-back',
  later: 'arrow-forward',
  last: 'play-skip-forward',
}

export function EditBar(): ReactNode {
  const { t } = useWords()
  const ids = usePinnedIds()
  const { isEditing, selectedId } = useEditing((state) => state)
  if (!isEditing) return null
  const index = ids.indexOf(selectedId ?? '')
  const chartId = ids[index]
  return (
    <View testID="edit-bar" style={styles.bar}>
      <Text size="caption" tone="quiet" numberOfLines={2}>
        {chartId ? `${labelOf(chartId)} · ${index + 1} / ${ids.length}` : t('pins.editHint')}
      </Text>
      <View style={styles.buttons}>
        {MOVES.map((move) => (
          <IconButton
            key={move}
            icon={ICONS[move]}
            label={t(`pins.move.${move}`)}
            caption={t(`pins.moveCaption.${move}`)}
            testID={`pin-move-${move}`}
            disabled={!chartId || !canMove(ids, [chartId], move)}
            onPress={() => chartId && movePins([chartId], move)}
          />
        ))}
        <Button kind="primary" label={t('common.done')} testID="pins-done" onPress={stopEditing} style={styles.done} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 2,
    borderTopColor: colors.accent,
    backgroundColor: colors.bar,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  done: { marginLeft: 'auto', minWidth: 80 },
})

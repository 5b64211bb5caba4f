// A pin on Home: opened by a tap, and moved by drag, keys or screen-reader actions.
import type { Issue } from '@chart-viewer/core'
import { memo, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Sortable from 'react-native-sortables'

import { IconButton } from '@/components/ui/IconButton'
import { colors, radius, TOUCH_TARGET } from '@/constants/theme'
import type { FailureKind } from '@/lib/api/failure'
import { useWords } from '@/lib/i18n/language'
import { labelOf } from '@/lib/charts/wording'
import { movePins, unpin } from '@/lib/pins/actions'
import { MOVES } from '@/lib/pins/sets'
import { editing, selectPin, useEditing } from '@/lib/pins/editing'
import { useTile } from '@/lib/pins/useTile'
import { warmSheet } from '@/lib/pins/warmPictures'
import { keyboardProps } from '@/lib/platform/keyboard'
import { openChart } from '@/lib/shell/navigation'

import { TileFace } from './TileFace'

interface Props {
  chartId: string
  latest: Issue | undefined
  failure: FailureKind | null
  detailLines: number
}

export const PinTile = memo(function PinTile({ chartId, latest, failure, detailLines }: Props): ReactNode {
  const { t } = useWords()
  const tile = useTile(chartId, latest, failure)
  const { chart } = tile
  const isEditing = useEditing((state) => state.isEditing)
  const isSelected = useEditing((state) => state.selectedId === chartId)
  const [isPressed, setPressed] = useState(false)

  const activate = (): void =>
    editing.getState().isEditing || !chart ? selectPin(chartId) : openChart(chartId, { from: 'home' })
  const actions: Record<string, () => void> = {
    activate,
    ...Object.fromEntries(MOVES.map((move) => [move, () => movePins([chartId], move)])),
    remove: () => unpin([chartId]),
  }
  const editKeys = {
    ArrowLeft: actions.earlier,
    ArrowUp: actions.earlier,
    ArrowRight: actions.later,
    ArrowDown: actions.later,
    Home: actions.first,
    End: actions.last,
    Delete: actions.remove,
  }

  return (
    <View>
      <Sortable.Touchable
        accessible
        role="button"
        // Its name is its own words. The first state is the phone's, the second the web's.
        accessibilityState={{ selected: isSelected }}
        aria-pressed={isEditing ? isSelected : undefined}
        accessibilityActions={[
          { name: 'activate' },
          ...MOVES.map((move) => ({ name: move, label: t(`pins.move.${move}`) })),
          { name: 'remove', label: t('pins.unpin') },
        ]}
        onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]?.()}
        {...keyboardProps({ Enter: activate, ...(isEditing && editKeys) })}
        testID={`pin-tile-${chartId}`}
        onTap={activate}
        onTouchesDown={() => {
          setPressed(true)
          warmSheet(chartId)
        }}
        onTouchesUp={() => setPressed(false)}
        style={[styles.tile, isPressed && styles.pressed]}
      >
        <TileFace chartId={chartId} detailLines={detailLines} {...tile} />
        {isSelected && <View style={styles.selection} />}
      </Sortable.Touchable>
      {(isEditing || !chart) && (
        <IconButton
          icon="remove-circle"
          tone="danger"
          label={t('pins.remove', { chart: labelOf(chartId) })}
          testID={`pin-remove-${chartId}`}
          onPress={actions.remove}
          style={styles.remove}
        />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderCurve: 'continuous',
    backgroundColor: colors.card,
    cursor: 'pointer',
  },
  pressed: { backgroundColor: colors.pressed },
  selection: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  remove: { position: 'absolute', top: -4, right: -4, borderRadius: TOUCH_TARGET / 2, backgroundColor: colors.raised },
})

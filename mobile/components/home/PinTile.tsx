// A pin on Home: opened by a tap, and moved by drag, keys or screen-reader actions.
import { findChart } from '@chart-viewer/core'
import { memo, useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector, type GestureType } from 'react-native-gesture-handler'
import { useItemContext } from 'react-native-sortables'

import { Icon } from '@/components/ui/Icon'
import { admitTap, Pressable } from '@/components/ui/Pressable'
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme'
import { labelIn } from '@/lib/charts/wording'
import { useWords } from '@/lib/i18n/language'
import { movePins, unpin } from '@/lib/pins/actions'
import { editing, selectPins, toggleSelected, useEditing } from '@/lib/pins/editing'
import type { GridLayout } from '@/lib/pins/gridLayout'
import { MOVES } from '@/lib/pins/sets'
import { warmSheet } from '@/lib/pins/tilePictures'
import { keyboardProps } from '@/lib/platform/keyboard'
import { openChart } from '@/lib/shell/navigation'

import { TileFace, useTile } from './TileFace'

/** How far a finger may wander and still tap or lift. */
export const TREMBLE = 10

function activate(chartId: string): void {
  if (editing.getState().isEditing || !findChart(chartId)) toggleSelected(chartId)
  else openChart(chartId, { from: 'home' })
}

/** The grid's own touchable is told of no cancelled touch, so a tile would stay pressed after a scroll. */
function useTap(chartId: string): { tap: GestureType; isPressed: boolean } {
  const { gesture: drag } = useItemContext()
  const [isPressed, setPressed] = useState(false)
  const tap = useMemo(() => {
    // A lift selects the tile, and its release must not count as a tap too.
    const touch = { selectedIds: editing.getState().selectedIds }
    return Gesture.Tap()
      .runOnJS(true)
      .maxDistance(TREMBLE)
      .shouldCancelWhenOutside(false)
      .simultaneousWithExternalGesture(drag as GestureType)
      .onBegin(() => {
        touch.selectedIds = editing.getState().selectedIds
        setPressed(true)
        warmSheet(chartId)
      })
      .onStart(() => touch.selectedIds === editing.getState().selectedIds && admitTap() && activate(chartId))
      .onFinalize(() => setPressed(false))
  }, [chartId, drag])
  return { tap, isPressed }
}

interface Props {
  chartId: string
  layout: GridLayout
  /** Where each tile notes its height. */
  heights: Map<string, number>
}

export const PinTile = memo(function PinTile({ chartId, layout, heights }: Props): ReactNode {
  const { t, language } = useWords()
  const tile = useTile(chartId, layout.isCompact)
  const isEditing = useEditing((state) => state.isEditing)
  const isSelected = useEditing((state) => state.selectedIds.includes(chartId))
  const isLifted = useEditing((state) => state.liftedId === chartId)
  const { tap, isPressed } = useTap(chartId)

  const actions: Record<string, () => void> = {
    activate: () => activate(chartId),
    remove: () => unpin([chartId]),
  }
  for (const move of MOVES)
    actions[move] = () => {
      if (isEditing) selectPins([chartId])
      movePins([chartId], move)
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
    <View onLayout={({ nativeEvent }) => heights.set(chartId, nativeEvent.layout.height)}>
      <GestureDetector gesture={tap} touchAction="pan-y" userSelect="none">
        <View
          accessible
          collapsable={false}
          role="button"
          aria-label={tile.spoken}
          // The first state is the phone's, the second the web's.
          accessibilityState={{ selected: isSelected }}
          aria-pressed={isEditing ? isSelected : undefined}
          accessibilityActions={[
            { name: 'activate' },
            ...MOVES.map((move) => ({ name: move, label: t(`pins.move.${move}`) })),
            { name: 'remove', label: t('pins.unpin') },
          ]}
          onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]?.()}
          {...keyboardProps({ Enter: actions.activate, ...(isEditing && editKeys) })}
          testID={`pin-tile-${chartId}`}
          style={[styles.tile, isPressed && styles.pressed]}
        >
          <TileFace tile={tile} layout={layout} showsBadge={!isEditing} />
          {isSelected && (
            <View style={styles.selection}>
              <View style={[styles.disc, styles.tick]}>
                <Icon name="checkmark" size={18} tone="onAccent" />
              </View>
            </View>
          )}
        </View>
      </GestureDetector>
      {(isEditing || !tile.state.chart) && !isLifted && (
        <Pressable
          role="button"
          aria-label={t('pins.remove', { chart: labelIn(language, chartId) })}
          testID={`pin-remove-${chartId}`}
          onPress={actions.remove}
          style={({ pressed }) => [styles.remove, pressed && styles.pressed]}
        >
          <View style={styles.disc}>
            <Icon name="remove" size={18} tone="danger" />
          </View>
        </Pressable>
      )}
    </View>
  )
})

const DISC = 26
const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderCurve: 'continuous',
    backgroundColor: colors.card,
    cursor: 'pointer',
  },
  pressed: { opacity: 0.7 },
  selection: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    padding: 1,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC / 2,
    backgroundColor: colors.raised,
  },
  tick: { backgroundColor: colors.accent },
  remove: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET, padding: space.xs },
})

// A pin on Home: opened by a tap, and moved by drag, keys or screen-reader actions.
import { chartOfPin, findChart } from '@chart-viewer/core'
import { useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector, type GestureType } from 'react-native-gesture-handler'
import { useItemContext } from 'react-native-sortables'

import { Icon } from '@/components/ui/Icon'
import { admitTap, Pressable } from '@/components/ui/Pressable'
import { Text } from '@/components/ui/Text'
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme'
import { pinLink } from '@/lib/home/pinLink'
import { warmSheet } from '@/lib/home/tileCrops'
import { useTile } from '@/lib/home/useTile'
import { useWords } from '@/lib/i18n/language'
import { movePins, pin, unpin } from '@/lib/pins/actions'
import { editing, selectPins, toggleSelected, useEditing } from '@/lib/pins/editing'
import type { GridLayout } from '@/lib/pins/gridLayout'
import { keysIn, MOVES } from '@/lib/pins/sets'
import { shownSet, usePins } from '@/lib/pins/store'
import { pinLabel } from '@/lib/pins/wording'
import { keyboardProps } from '@/lib/platform/keyboard'
import { openChart } from '@/lib/shell/navigation'

import { TileFace } from './TileFace'

/** How far a finger may wander and still tap or lift. */
export const TREMBLE = 10

function activate(pinKey: string): void {
  if (editing.getState().isEditing || !findChart(chartOfPin(pinKey))) toggleSelected(pinKey)
  else openChart(chartOfPin(pinKey), { from: 'home', ...pinLink(pinKey) })
}

/** The grid's own touchable is told of no cancelled touch, so a tile would stay pressed after a scroll. */
function useTap(pinKey: string): { tap: GestureType; isPressed: boolean } {
  const { gesture: drag } = useItemContext()
  const [isPressed, setPressed] = useState(false)
  const tap = useMemo(() => {
    // A lift selects the tile, and its release must not count as a tap too.
    const touch = { selectedKeys: editing.getState().selectedKeys }
    return Gesture.Tap()
      .runOnJS(true)
      .maxDistance(TREMBLE)
      .shouldCancelWhenOutside(false)
      .simultaneousWithExternalGesture(drag as GestureType)
      .onBegin(() => {
        touch.selectedKeys = editing.getState().selectedKeys
        setPressed(true)
        warmSheet(chartOfPin(pinKey))
      })
      .onStart(() => touch.selectedKeys === editing.getState().selectedKeys && admitTap() && activate(pinKey))
      .onFinalize(() => setPressed(false))
  }, [pinKey, drag])
  return { tap, isPressed }
}

interface Props {
  pinKey: string
  layout: GridLayout
  /** Where each tile notes its height. */
  heights: Map<string, number>
}

export function PinTile({ pinKey, layout, heights }: Props): ReactNode {
  const words = useWords()
  const { t } = words
  const chartId = chartOfPin(pinKey)
  const place = usePins(() => shownSet().place)
  const isFirstOfChart = usePins(() => keysIn(shownSet()).find((key) => chartOfPin(key) === chartId) === pinKey)
  const name = isFirstOfChart ? chartId : pinKey === chartId ? `${chartId}@main` : pinKey
  const tile = useTile(pinKey, place, layout.isCompact)
  const { sister } = tile
  const sisterChart = sister && findChart(chartOfPin(sister))
  const isEditing = useEditing((state) => state.isEditing)
  const isSelected = useEditing((state) => state.selectedKeys.includes(pinKey))
  const isLifted = useEditing((state) => state.liftedKey === pinKey)
  const { tap, isPressed } = useTap(pinKey)

  const actions: Record<string, () => void> = {
    activate: () => activate(pinKey),
    remove: () => unpin([pinKey]),
  }
  for (const move of MOVES)
    actions[move] = () => {
      if (isEditing) selectPins([pinKey])
      movePins([pinKey], move)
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
    <View onLayout={({ nativeEvent }) => heights.set(pinKey, nativeEvent.layout.height)}>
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
          testID={`pin-tile-${name}`}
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
      {sisterChart && !isEditing && (
        <Pressable
          role="button"
          aria-label={t('pins.toggle', { chart: pinLabel(sister, words) })}
          testID={`pin-sister-${name}`}
          onPress={() => pin(sister)}
          style={({ pressed }) => [
            styles.sister,
            { top: (layout.pictureHeight - TOUCH_TARGET) / 2 },
            pressed && styles.pressed,
          ]}
        >
          <View style={styles.offer}>
            <Icon name="pin" size={12} tone="onAccent" />
            <Text size="micro" face="strong" tone="onAccent" maxFontSizeMultiplier={1.3}>
              {sisterChart.code}
            </Text>
          </View>
        </Pressable>
      )}
      {(isEditing || !tile.state.chart) && !isLifted && (
        <Pressable
          role="button"
          aria-label={t('pins.remove', { chart: pinLabel(pinKey, words) })}
          testID={`pin-remove-${name}`}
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
}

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
  sister: { position: 'absolute', alignSelf: 'center', height: TOUCH_TARGET, justifyContent: 'center' },
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.accent,
  },
  tick: { backgroundColor: colors.accent },
  remove: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET, padding: space.xs },
})

// The line that is swiped across a comparison. It stays put on the screen while the charts move under it.
import { useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { Icon } from '@/components/ui/Icon'
import { colors, TOUCH_TARGET } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'

const STEPS: Record<string, number> = { increment: 0.1, decrement: -0.1, ArrowRight: 0.1, ArrowLeft: -0.1 }

interface Props {
  /** A fraction of the pane's width. */
  position: SharedValue<number>
  width: number
}

export function Divider({ position, width }: Props): ReactNode {
  const { t } = useWords()
  const [resting, setResting] = useState(() => position.get())
  const grabbedAt = useSharedValue(0)
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(0)
        .onBegin(({ absoluteX }) => grabbedAt.set(absoluteX - position.get() * width))
        .onUpdate(({ absoluteX }) => position.set(clamp((absoluteX - grabbedAt.get()) / width, 0, 1)))
        .onEnd(() => scheduleOnRN(setResting, position.get())),
    [position, grabbedAt, width],
  )
  const placed = useAnimatedStyle(() => ({ transform: [{ translateX: position.get() * width }] }))

  function step(name: string): void {
    const next = clamp(resting + (STEPS[name] ?? 0), 0, 1)
    position.set(next)
    setResting(next)
  }
  // Only the web has keys, so React Native's types leave them out.
  const keys = { onKeyDown: ({ key }: { key: string }) => step(key) }

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        accessible
        role="slider"
        tabIndex={0}
        testID="compare-divider"
        aria-label={t('compare.divider')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(resting * 100)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        {...keys}
        style={[styles.strip, placed]}
      >
        <View style={styles.line} />
        <View style={styles.grip}>
          <Icon name="code" tone="onAccent" />
        </View>
      </Animated.View>
    </GestureDetector>
  )
}

const GRIP = 36
const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -TOUCH_TARGET / 2,
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.accent },
  grip: {
    width: GRIP,
    height: GRIP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: GRIP / 2,
    backgroundColor: colors.accent,
  },
})

// A pulsing block that stands where content is loading.
import { useEffect, useState, type ReactNode } from 'react'
import { Animated, Platform, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { colors } from '@/constants/theme'

export function Skeleton({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const [opacity] = useState(() => new Animated.Value(0.4))
  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: true })
    // Without a native driver the pulse would take the thread that is loading the content.
    const pulse = Platform.OS === 'web' ? null : Animated.loop(Animated.sequence([fadeTo(0.8), fadeTo(0.4)]))
    pulse?.start()
    return () => pulse?.stop()
  }, [opacity])
  return <Animated.View aria-hidden style={[styles.block, style, { opacity }]} />
}

const styles = StyleSheet.create({ block: { backgroundColor: colors.pressed } })

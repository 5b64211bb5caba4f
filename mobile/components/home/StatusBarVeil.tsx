// Blurs what scrolls under the status bar.
import { BlurView } from 'expo-blur'
import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, space } from '@/constants/theme'

export function StatusBarVeil({ height }: { height: number }): ReactNode {
  if (height === 0) return null
  return (
    <View style={styles.veil}>
      <BlurView tint="dark" intensity={80} style={{ height }} />
      <LinearGradient colors={[colors.screenVeil, colors.clear]} style={styles.fade} />
    </View>
  )
}

const styles = StyleSheet.create({
  veil: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  fade: { height: space.lg },
})

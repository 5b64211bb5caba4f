// Progress, as a line along the foot of its parent.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors } from '@/constants/theme'

/** `part` is from 0 to 1. */
export const ProgressEdge = ({ part, testID }: { part: number; testID?: string }): ReactNode => (
  <View testID={testID} style={[styles.edge, { width: `${100 * part}%` }]} />
)

const styles = StyleSheet.create({
  edge: { position: 'absolute', left: 0, bottom: 0, height: 3, backgroundColor: colors.accent },
})

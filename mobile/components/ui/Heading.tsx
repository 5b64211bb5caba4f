// The small-capitals heading over a group.
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { space } from '@/constants/theme'

import { Text } from './Text'

export function Heading({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} size="caption" face="strong" tone="quiet" style={styles.heading}>
      {children}
    </Text>
  )
}

const styles = StyleSheet.create({ heading: { textTransform: 'uppercase', letterSpacing: 0.5, marginLeft: space.xs } })

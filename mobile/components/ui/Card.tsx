// The card frame, with an optional small-capitals heading above it.
import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { colors, radius, space } from '@/constants/theme'

import { Heading } from './Heading'

interface Props extends ViewProps {
  heading?: string
  /** For a card of rows, which bring their own padding. */
  flush?: boolean
}

export function Card({ heading, flush, style, ...props }: Props): ReactNode {
  const card = <View {...props} style={[styles.card, !flush && styles.padded, style]} />
  return heading ? (
    <View style={styles.titled}>
      <Heading>{heading}</Heading>
      {card}
    </View>
  ) : (
    card
  )
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radius.card, borderCurve: 'continuous', overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
  titled: { gap: space.sm, marginTop: space.sm },
})

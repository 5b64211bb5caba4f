// What chart rows and series rows share.
import { StyleSheet } from 'react-native'

import { colors, space } from '@/constants/theme'

/** The least; long names and large text make a row higher. */
export const ROW_HEIGHT = 60

export const rowStyles = StyleSheet.create({
  target: {
    flex: 1,
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingVertical: space.sm,
  },
  pressed: { backgroundColor: colors.pressed },
})

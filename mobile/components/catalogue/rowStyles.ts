// What chart rows and series rows share.
import { StyleSheet } from 'react-native'

import { colors, space } from '@/constants/theme'

export const rowStyles = StyleSheet.create({
  target: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingVertical: space.sm,
  },
  pressed: { backgroundColor: colors.pressed },
})

// A row of captioned actions, which wraps where it is narrow.
import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { colors, space } from '@/constants/theme'

export const ActionBar = ({ children }: { children: ReactNode }): ReactNode => (
  <View style={styles.bar}>{children}</View>
)

export const Action = (props: ComponentProps<typeof IconButton>): ReactNode => (
  <IconButton caption={props.label} {...props} />
)

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: space.xs,
    paddingVertical: space.xs,
    backgroundColor: colors.bar,
  },
})

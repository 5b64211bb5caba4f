// A row of captioned actions, which wraps where it is narrow.
import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { colors, space } from '@/constants/theme'

export const ActionBar = ({ children }: { children: ReactNode }): ReactNode => (
  <View style={styles.bar}>{children}</View>
)

interface ActionProps extends ComponentProps<typeof IconButton> {
  /** A few words under its caption, which are also spoken with it. */
  note?: string
}

export function Action({ note, ...props }: ActionProps): ReactNode {
  const button = <IconButton caption={props.label} {...props} label={note ? `${props.label}, ${note}` : props.label} />
  if (!note) return button
  return (
    <View style={styles.noted}>
      {button}
      <Text aria-hidden size="micro" tone="good" maxFontSizeMultiplier={1.3} style={styles.note}>
        {note}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-evenly',
    rowGap: space.xs,
    paddingVertical: 2,
    backgroundColor: colors.bar,
  },
  noted: { alignItems: 'center' },
  note: { marginTop: -space.xs },
})

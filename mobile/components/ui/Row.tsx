// A row of a grouped card: icon square, title, subtitle, and a chevron or a control.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, radius, space, type Tone } from '@/constants/theme'

import { Icon, type IconName } from './Icon'
import { Pressable } from './Pressable'
import { Text } from './Text'

interface Props {
  title: string
  subtitle?: string
  icon?: IconName
  tone?: Tone
  onPress?: () => void
  /** Makes the row one of a `radiogroup`. */
  chosen?: boolean
  trailing?: ReactNode
  testID?: string
}

export function Row({ title, subtitle, icon, tone, onPress, chosen, trailing, testID }: Props): ReactNode {
  const content = (
    <>
      {icon && <IconSquare name={icon} tone={tone} />}
      <View style={styles.words}>
        <Text>{title}</Text>
        {subtitle && (
          <Text size="caption" tone="quiet">
            {subtitle}
          </Text>
        )}
      </View>
      {chosen && <Icon name="checkmark" />}
      {trailing ?? (onPress && chosen === undefined && <Icon name="chevron-forward" size={16} tone="quiet" />)}
    </>
  )
  return onPress ? (
    <Pressable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      testID={testID}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  ) : (
    <View testID={testID} style={styles.row}>
      {content}
    </View>
  )
}

function IconSquare({ name, tone }: { name: IconName; tone?: Tone }): ReactNode {
  return (
    <View style={styles.square}>
      <Icon name={name} tone={tone} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    // The card clips the last row's line.
    marginBottom: -StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  pressed: { backgroundColor: colors.pressed },
  words: { flex: 1, gap: 2 },
  square: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
})

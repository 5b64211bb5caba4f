// A 44 pt button that shows an icon, and optionally a caption under it. Unless it is a switch, quick taps on it repeat.
import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { colors, radius, TOUCH_TARGET, type Tone } from '@/constants/theme'

import { Icon, type IconName } from './Icon'
import { Pressable, type TapProps } from './Pressable'
import { Text } from './Text'

interface Props extends Omit<TapProps, 'style' | 'children'> {
  icon: IconName
  label: string
  caption?: string
  tone?: Tone
  /** Makes it a switch. */
  checked?: boolean
  style?: StyleProp<ViewStyle>
}

export function IconButton({ icon, label, caption, tone = 'accent', checked, style, ...props }: Props): ReactNode {
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      aria-label={label}
      repeats={checked === undefined}
      {...props}
      style={({ pressed }) => [styles.button, style, pressed && styles.pressed, props.disabled && styles.disabled]}
    >
      {/* A switch that is on is filled, so that its state does not rest on a hue. */}
      {checked ? (
        <View style={styles.checked}>
          <Icon name={icon} size={22} tone="onAccent" />
        </View>
      ) : (
        <Icon name={icon} size={22} tone={tone} />
      )}
      {caption && (
        <Text size="micro" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control,
  },
  checked: { padding: 3, margin: -3, borderRadius: radius.chip, backgroundColor: colors.accent },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.35 },
})

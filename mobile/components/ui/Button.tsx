// A labelled button.
import type { ReactNode } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { colors, radius, space, TOUCH_TARGET, type Tone } from '@/constants/theme'

import { Icon, type IconName } from './Icon'
import { Pressable } from './Pressable'
import { Text } from './Text'

interface Props {
  label: string
  onPress: () => void
  kind?: 'primary' | 'secondary' | 'plain' | 'danger'
  icon?: IconName
  disabled?: boolean
  /** Quick taps on it all count. */
  repeats?: boolean
  /** For a label that is not enough out of context. */
  spokenLabel?: string
  testID?: string
  style?: StyleProp<ViewStyle>
}

const TONES: Record<NonNullable<Props['kind']>, Tone> = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  danger: 'danger',
}

export function Button({ label, kind = 'secondary', icon, spokenLabel, style, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      {...props}
      style={({ pressed }) => [
        styles.button,
        kind !== 'plain' && (kind === 'primary' ? styles.primary : styles.raised),
        pressed && (kind === 'primary' ? styles.primaryPressed : styles.pressed),
        props.disabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={18} tone={TONES[kind]} />}
      <Text face="strong" tone={TONES[kind]} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.accent },
  primaryPressed: { backgroundColor: colors.accentPressed },
  raised: { backgroundColor: colors.raised },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.45 },
})

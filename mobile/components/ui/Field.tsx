// A labelled text input, with its error beside it.
import type { ReactNode } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'

import { fonts } from '@/constants/fonts'
import { colors, radius, space, TOUCH_TARGET, typeScale } from '@/constants/theme'

import { Text } from './Text'

interface Props extends TextInputProps {
  label: string
  error?: string
}

/** For every box that searches. */
export const searchProps = {
  role: 'searchbox',
  autoCapitalize: 'none',
  autoComplete: 'off',
  spellCheck: false,
  enterKeyHint: 'search',
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.quiet,
} as const satisfies TextInputProps

export function Field({ label, error, style, ...props }: Props): ReactNode {
  return (
    <View style={styles.field}>
      <Text size="small" tone="quiet">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.quiet}
        {...props}
        style={[inputStyle, props.multiline && styles.multiline, !!error && styles.invalid, style]}
      />
      {error && (
        <Text role="alert" size="small" tone="danger">
          {error}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    color: colors.text,
    fontFamily: fonts.regular,
    // Below 16, a phone's browser zooms the page on focus.
    fontSize: typeScale.title.fontSize,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  invalid: { borderWidth: 1, borderColor: colors.danger },
})

export const inputStyle = styles.input

// Draws the current toast.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { colors, radius, space } from '@/constants/theme'
import { dismissToast, toastStore } from '@/lib/feedback/toast'

import { Button } from './Button'
import { Text } from './Text'

export function ToastBar(): ReactNode {
  const toast = useStore(toastStore)
  if (!toast) return null
  const { message, action } = toast
  return (
    <View style={styles.place}>
      <View testID="toast" style={styles.toast}>
        <Text size="small" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            kind="plain"
            label={action.label}
            testID="toast-action"
            onPress={() => {
              dismissToast()
              action.run()
            }}
          />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.pressed,
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, padding: space.md },
})

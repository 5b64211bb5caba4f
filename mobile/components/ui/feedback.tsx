// Draws what lib/feedback holds: the question that `confirm` is waiting on, and the current toast.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { colors, radius, space } from '@/constants/theme'
import { questionStore } from '@/lib/feedback/confirm'
import { dismissToast, toastStore } from '@/lib/feedback/toast'
import { useWords } from '@/lib/i18n/language'

import { Button } from './Button'
import { Dialog } from './Dialog'
import { Text } from './Text'

export function QuestionDialog(): ReactNode {
  const { t } = useWords()
  const question = useStore(questionStore)
  if (!question) return null
  const { title, message, confirmLabel, answer } = question
  return (
    <Dialog
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button label={t('common.cancel')} onPress={() => answer(false)} testID="confirm-no" style={styles.half} />
          <Button
            kind="danger"
            label={confirmLabel}
            onPress={() => answer(true)}
            testID="confirm-yes"
            style={styles.half}
          />
        </>
      }
    >
      <Text tone="quiet">{message}</Text>
    </Dialog>
  )
}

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
  half: { flexGrow: 1 },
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

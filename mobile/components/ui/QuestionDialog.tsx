// Draws the question that `confirm` is waiting on.
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { questionStore } from '@/lib/feedback/confirm'
import { useWords } from '@/lib/i18n/language'

import { Button } from './Button'
import { Dialog } from './Dialog'
import { Text } from './Text'

export function QuestionDialog(): ReactNode {
  const { t } = useWords()
  const question = useStore(questionStore)
  if (!question) return null
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), answer } = question
  return (
    <Dialog
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button label={cancelLabel} onPress={() => answer(false)} testID="confirm-no" style={styles.half} />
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

const styles = StyleSheet.create({ half: { flexGrow: 1 } })

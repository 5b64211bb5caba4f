// Takes another device's recovery code. The typed text is never rewritten, and stays after a refusal.
import { useRef, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Dialog } from '@/components/ui/Dialog'
import { Field } from '@/components/ui/Field'
import { Text } from '@/components/ui/Text'
import { showToast } from '@/lib/feedback/toast'
import { useWords } from '@/lib/i18n/language'
import { joinWithCode, type SyncProblem } from '@/lib/sync/actions'

interface Props {
  /** The device has a code of its own, which joining forgets. */
  replacesCode: boolean
  onJoined: () => void
  onClose: () => void
}

export function JoinDialog({ replacesCode, onJoined, onClose }: Props): ReactNode {
  const { t } = useWords()
  const [typed, setTyped] = useState('')
  const [problem, setProblem] = useState<SyncProblem | null>(null)
  const [isJoining, setIsJoining] = useState(false)
  // Enter and a tap can both come before the next render.
  const isSent = useRef(false)

  async function join(): Promise<void> {
    if (isSent.current) return
    isSent.current = true
    setIsJoining(true)
    const refusal = await joinWithCode(typed)
    isSent.current = false
    setIsJoining(false)
    setProblem(refusal)
    if (refusal) return
    showToast(t('sync.join.done'))
    onJoined()
    onClose()
  }

  return (
    <Dialog
      title={t('sync.join.title')}
      onClose={onClose}
      footer={
        <Button
          kind="primary"
          label={t(isJoining ? 'sync.join.joining' : 'sync.join.confirm')}
          disabled={isJoining}
          testID="sync-join-confirm"
          onPress={() => void join()}
          style={styles.wide}
        />
      }
    >
      <Text size="small" tone="quiet">
        {t('sync.join.explanation')}
      </Text>
      {replacesCode && (
        <Text size="small" tone="warning">
          {t('sync.join.replaces')}
        </Text>
      )}
      <Field
        label={t('sync.code.title')}
        value={typed}
        error={problem ? t(`sync.problem.${problem}`) : undefined}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="join"
        testID="sync-join-code"
        onChangeText={setTyped}
        onSubmitEditing={() => void join()}
      />
    </Dialog>
  )
}

const styles = StyleSheet.create({ wide: { flexGrow: 1 } })

// Leaving Annotate with unsaved work asks whether to keep it for later, or to discard it.
import { Stack, useNavigation, type NativeStackNavigationOptions } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet, Platform } from 'react-native'
import { useStore } from 'zustand'

import { Button } from '@/components/ui/Button'
import { Dialog } from '@/components/ui/Dialog'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { showToast } from '@/lib/feedback/toast'
import { useWords } from '@/lib/i18n/language'
import type { Editor } from '@/lib/ink/editor'
import { offerDraft } from '@/lib/ink/recovery'
import { goBack } from '@/lib/shell/navigation'

function BackButton(): ReactNode {
  const { t } = useWords()
  return (
    <IconButton
      icon={Platform.OS === 'ios' ? 'chevron-back' : 'arrow-back'}
      label={t('viewer.back')}
      repeats={false}
      testID="ink-back"
      onPress={goBack}
    />
  )
}

// iOS begins its own pop before it asks, and can freeze if a dialog opens as that is cancelled. So every way back is
// one that asks first. Nor is a stroke from the screen's edge then taken for the swipe.
const HEADER: NativeStackNavigationOptions = {
  gestureEnabled: false,
  headerBackVisible: false,
  headerLeft: () => <BackButton />,
}

export function LeaveGuard({ editor }: { editor: Editor }): ReactNode {
  const { t } = useWords()
  const navigation = useNavigation()
  const isUnsaved = useStore(editor, (state) => state.isUnsaved)
  const [asked, setAsked] = useState<{ leave: () => void }>()

  function answer(leave?: () => void): void {
    setAsked(undefined)
    leave?.()
  }
  async function keep(leave: () => void): Promise<void> {
    if (await editor.flush()) return answer(leave)
    answer()
    showToast(t('common.storage.writeFailed'))
  }

  usePreventRemove(isUnsaved, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action)
    if (!editor.getState().isUnsaved) leave()
    else if (navigation.isFocused()) setAsked({ leave })
    // From the Paywall, the user is on the way to make room for this very drawing.
    else void keep(leave)
  })
  useEffect(
    () => () => {
      if (editor.getState().isUnsaved) offerDraft(editor.draft.id)
      else void editor.close()
    },
    [editor],
  )

  return (
    <>
      <Stack.Screen options={HEADER} />
      {asked && (
        <Dialog
          title={t('ink.leaveTitle')}
          onClose={() => answer()}
          footer={
            <>
              <Button
                kind="primary"
                label={t('ink.keepForLater')}
                testID="ink-keep"
                onPress={() => void keep(asked.leave)}
                style={styles.whole}
              />
              <Button label={t('ink.keepDrawing')} testID="confirm-no" onPress={() => answer()} style={styles.half} />
              <Button
                kind="danger"
                label={t('ink.discard')}
                testID="confirm-yes"
                onPress={() => {
                  void editor.close()
                  answer(asked.leave)
                }}
                style={styles.half}
              />
            </>
          }
        >
          <Text tone="quiet">{t('ink.leaveMessage')}</Text>
        </Dialog>
      )}
    </>
  )
}

const styles = StyleSheet.create({ whole: { width: '100%' }, half: { flexGrow: 1 } })

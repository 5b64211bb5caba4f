// Shows the recovery code, to copy or write down.
import { setStringAsync } from 'expo-clipboard'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Dialog } from '@/components/ui/Dialog'
import { Text } from '@/components/ui/Text'
import { useWords } from '@/lib/i18n/language'

export function RecoveryCodeDialog({ code, onClose }: { code: string; onClose: () => void }): ReactNode {
  const { t } = useWords()
  const [copying, setCopying] = useState<'copy' | 'copied' | 'notCopied'>('copy')
  async function copy(): Promise<void> {
    setCopying((await setStringAsync(code).catch(() => false)) ? 'copied' : 'notCopied')
  }
  return (
    <Dialog
      title={t('sync.code.title')}
      onClose={onClose}
      footer={
        <Button
          kind="primary"
          icon={copying === 'copied' ? 'checkmark' : 'copy-outline'}
          label={t(`sync.code.${copying}`)}
          testID="sync-copy-code"
          onPress={() => void copy()}
          style={styles.wide}
        />
      }
    >
      <Card>
        <Text selectable size="title" face="figures" testID="sync-code" style={styles.code}>
          {code}
        </Text>
      </Card>
      <Text size="small" tone="quiet">
        {t('sync.code.explanation')}
      </Text>
    </Dialog>
  )
}

const styles = StyleSheet.create({ code: { textAlign: 'center' }, wide: { flexGrow: 1 } })

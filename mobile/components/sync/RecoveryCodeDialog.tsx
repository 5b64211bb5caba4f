// Shows the recovery code, to copy or write down.
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Card } from '@/components/ui/Card'
import { CopyButton } from '@/components/ui/CopyButton'
import { Dialog } from '@/components/ui/Dialog'
import { Text } from '@/components/ui/Text'
import { useWords } from '@/lib/i18n/language'

export function RecoveryCodeDialog({ code, onClose }: { code: string; onClose: () => void }): ReactNode {
  const { t } = useWords()
  return (
    <Dialog
      title={t('sync.code.title')}
      onClose={onClose}
      footer={
        <CopyButton
          kind="primary"
          text={code}
          labelAt={(stage) => t(`sync.code.${stage}`)}
          testID="sync-copy-code"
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

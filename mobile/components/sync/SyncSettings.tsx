// The cloud sync group of Settings: the switch, the state, the recovery code, joining, and deleting the cloud copy.
import { useState, type ReactNode } from 'react'
import { useStore } from 'zustand'

import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Row'
import { confirm } from '@/lib/feedback/confirm'
import { showToast } from '@/lib/feedback/toast'
import { useWords } from '@/lib/i18n/language'
import { withAccess } from '@/lib/plan/access'
import { deleteCloudCopy, turnSyncOff, turnSyncOn, useRecoveryCode, type SyncProblem } from '@/lib/sync/actions'
import { syncIsOn } from '@/lib/sync/device'

import { JoinDialog } from './JoinDialog'
import { RecoveryCodeDialog } from './RecoveryCodeDialog'
import { SyncStatusRow } from './SyncStatusRow'
import { SyncSwitchRow } from './SyncSwitchRow'

export function SyncSettings(): ReactNode {
  const { t } = useWords()
  const isOn = useStore(syncIsOn)
  const [code, rereadCode] = useRecoveryCode()
  const [dialog, setDialog] = useState<'code' | 'join' | null>(null)

  async function run(action: () => Promise<SyncProblem | null>, onSuccess?: () => void): Promise<void> {
    const problem = await action()
    rereadCode()
    if (problem) showToast(t(`sync.problem.${problem}`))
    else onSuccess?.()
  }
  // A new code is shown at once: it is the only way back to the reports. iOS cannot swap an open dialog for it.
  const turnOn = (): void => void run(turnSyncOn, () => code ?? setDialog((open) => open ?? 'code'))
  async function askToDelete(): Promise<void> {
    const question = { title: t('sync.erase.title'), message: t('sync.erase.message') }
    if (!(await confirm({ ...question, confirmLabel: t('sync.erase.confirm') }))) return
    await run(deleteCloudCopy, () => showToast(t('sync.erase.done')))
  }

  return (
    <>
      <Card flush heading={t('sync.heading')}>
        <SyncSwitchRow onPress={() => (isOn ? void run(turnSyncOff) : withAccess({ action: 'sync' }, turnOn))} />
        {isOn && <SyncStatusRow />}
        {code && (
          <Row
            icon="key"
            title={t('sync.code.title')}
            subtitle={t('sync.code.hint')}
            testID="sync-show-code"
            onPress={() => setDialog('code')}
          />
        )}
        <Row
          icon="enter"
          title={t('sync.join.title')}
          subtitle={t('sync.join.hint')}
          testID="sync-join"
          onPress={() => withAccess({ action: 'sync' }, () => setDialog('join'))}
        />
        {code && (
          <Row
            icon="trash"
            tone="danger"
            title={t('sync.erase.row')}
            testID="sync-delete"
            onPress={() => void askToDelete()}
          />
        )}
      </Card>
      {dialog === 'code' && code && <RecoveryCodeDialog code={code} onClose={() => setDialog(null)} />}
      {dialog === 'join' && (
        <JoinDialog replacesCode={code !== null} onJoined={rereadCode} onClose={() => setDialog(null)} />
      )}
    </>
  )
}

// How sync stands, and a way to run it now.
import { formatTime } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { Icon, type IconName } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Row'
import type { Tone } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { requestSync, syncStatus, type Outcome } from '@/lib/sync/runner'

const LOOKS: Record<Outcome | 'running', [IconName, Tone]> = {
  running: ['sync', 'quiet'],
  synced: ['checkmark-circle', 'good'],
  unreachable: ['cloud-offline', 'warning'],
  paused: ['pause-circle', 'warning'],
  full: ['alert-circle', 'danger'],
  serverFull: ['alert-circle', 'danger'],
  needsUpdate: ['arrow-up-circle', 'warning'],
  refused: ['alert-circle', 'danger'],
  deviceFailed: ['alert-circle', 'danger'],
}

/** Given a `state`, it holds still while a round runs. */
export function SyncStatusRow({ state: given }: { state?: Outcome }): ReactNode {
  const { t, language } = useWords()
  const { isRunning, outcome, syncedAt } = useStore(syncStatus)
  const state = given ?? (isRunning || !outcome ? 'running' : outcome)
  const [icon, tone] = LOOKS[state]
  return (
    <Row
      icon={icon}
      tone={tone}
      title={t(`sync.state.${state}`)}
      subtitle={t(`sync.stateDetail.${state}`, { time: syncedAt && formatTime(syncedAt, language) })}
      trailing={<Icon name="refresh" />}
      testID="sync-status"
      onPress={requestSync}
    />
  )
}

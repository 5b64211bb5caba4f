// The sync switch.
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { SwitchRow } from '@/components/ui/SwitchRow'
import { useWords } from '@/lib/i18n/language'
import { useIsPro } from '@/lib/plan/entitlement'
import { syncIsOn } from '@/lib/sync/device'

export function SyncSwitchRow({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useWords()
  const isOn = useStore(syncIsOn)
  const isPro = useIsPro()
  return (
    <SwitchRow
      icon={isPro ? 'cloud' : 'lock-closed'}
      title={t('sync.toggle')}
      subtitle={t(isPro ? 'sync.purpose' : 'sync.needsPro')}
      isOn={isOn}
      testID="sync-toggle"
      onPress={onPress}
    />
  )
}

// Starts what runs for as long as the app is open. Storage has loaded by now.
import { AppState } from 'react-native'

import { onReconnect, watchNetwork } from '@/lib/api/network'
import { persistQueries, queryClient } from '@/lib/api/queryClient'
import { repairCache } from '@/lib/charts/imageCache'
import { startClock, tick } from '@/lib/clock'
import { showToast } from '@/lib/feedback/toast'
import { words } from '@/lib/i18n/language'
import { recoverDrafts } from '@/lib/ink/recovery'
import { checkEntitlement, watchExpiry } from '@/lib/plan/entitlement'
import { followOtherTabs, noteFailedWrite, storageTrouble } from '@/lib/storage/disk'
import { startSync } from '@/lib/sync/runner'

const refreshScreens = (): void => void queryClient.invalidateQueries(undefined, { cancelRefetch: false })

function reportStorageTrouble(): () => void {
  const tell = (trouble: 'damaged' | 'writeFailed'): void => showToast(words().t(`common.storage.${trouble}`))
  if (storageTrouble.getState().damaged > 0) tell('damaged')
  return storageTrouble.subscribe((now, before) => tell(now.damaged > before.damaged ? 'damaged' : 'writeFailed'))
}

function watchForeground(): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return
    tick()
    refreshScreens()
    void checkEntitlement()
  })
  return () => subscription.remove()
}

export function startServices(): () => void {
  const [stopPersisting, restored] = persistQueries()
  // The query cache holds nothing that the server cannot give again.
  restored.catch(() => undefined)
  repairCache().catch(noteFailedWrite)
  void checkEntitlement()
  recoverDrafts()
  const stops = [
    stopPersisting,
    startClock(),
    followOtherTabs(),
    watchExpiry(),
    watchNetwork(),
    watchForeground(),
    onReconnect(() => void queryClient.invalidateQueries()),
    reportStorageTrouble(),
    startSync(),
  ]
  return () => stops.forEach((stop) => stop())
}

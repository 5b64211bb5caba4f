// The launch: what must be ready before the first frame, and what runs for as long as the app is open.
import { onReconnect, watchNetwork } from '@/lib/api/network'
import { queryClient } from '@/lib/api/queryClient'
import { downloadProgress } from '@/lib/charts/downloadJob'
import { watchForFalseLabels } from '@/lib/charts/falseLabels'
import { keepNewestOf, repairCache } from '@/lib/charts/imageCache'
import { persistIssues, restoreIssues } from '@/lib/charts/storedIssues'
import { logFault } from '@/lib/feedback/log'
import { showToast } from '@/lib/feedback/toast'
import { findCrops, keepCrops, warmTiles } from '@/lib/home/tileCrops'
import { words } from '@/lib/i18n/language'
import { recoverDrafts } from '@/lib/ink/recovery'
import { keepPinsSaved } from '@/lib/offline/saving'
import { tilesAtLaunch } from '@/lib/pins/gridLayout'
import { pinnedIds, pins } from '@/lib/pins/store'
import { countAgainstLimits } from '@/lib/plan/access'
import { checkEntitlement, watchExpiry } from '@/lib/plan/entitlement'
import { keepAppCode } from '@/lib/platform/appCode'
import { startClock, tick } from '@/lib/platform/clock'
import { askToKeepStorage, watchUncaughtErrors } from '@/lib/platform/host'
import { onAnyChange, onForeground, stoppingAll } from '@/lib/platform/watching'
import { countReports, reports } from '@/lib/reports/store'
import { followOtherTabs, loadStorage, storageTrouble } from '@/lib/storage/disk'
import { startSync } from '@/lib/sync/runner'

import { afterPaint } from './afterPaint'

const refreshScreens = (): void => void queryClient.invalidateQueries(undefined, { cancelRefetch: false })

function reportStorageTrouble(): () => void {
  const tell = (trouble: 'damaged' | 'writeFailed'): void => showToast(words().t(`common.storage.${trouble}`))
  if (storageTrouble.getState().damaged > 0) tell('damaged')
  return storageTrouble.subscribe((now, before) => tell(now.damaged > before.damaged ? 'damaged' : 'writeFailed'))
}

/** Some browsers ask the user, so this waits until there is something to lose. */
function keepWhatIsMade(): () => void {
  let hasAsked = false
  function ask(): void {
    if (hasAsked || pinnedIds().length + countReports() === 0) return
    hasAsked = true
    askToKeepStorage()
  }
  ask()
  return onAnyChange([pins, reports], ask)
}

function catchUp(): void {
  tick()
  refreshScreens()
  void checkEntitlement()
}

/** Home's first frame is better with its pictures, but a store that has stalled must not leave the screen blank. */
const WAIT_FOR_PICTURES = 1000

/** Hands the lower floors what they need from above, and reads storage. */
export async function prepareToDraw(): Promise<void> {
  const finding = findCrops()
  const reading = Promise.all([loadStorage(), restoreIssues()])
  keepNewestOf(pinnedIds)
  countAgainstLimits({ pinnedIds, reportCount: countReports, stores: [pins, reports] })
  await reading
  const warming = finding.then(() => warmTiles(tilesAtLaunch()))
  await Promise.race([warming, new Promise((resolve) => setTimeout(resolve, WAIT_FOR_PICTURES))])
}

function startLateServices(): () => void {
  // Storage that fails now loses nothing, and the next launch repairs it.
  repairCache().catch(() => undefined)
  void checkEntitlement()
  recoverDrafts()
  return stoppingAll(
    keepWhatIsMade(),
    keepAppCode(downloadProgress.subscribe),
    startClock(),
    watchExpiry(),
    watchNetwork(),
    keepPinsSaved(),
    keepCrops(),
    onForeground(catchUp),
    onReconnect(catchUp),
    startSync(),
  )
}

/** All but those that could miss an event wait for the first screen to be painted. */
export function startServices(): () => void {
  let stopLate = afterPaint(() => (stopLate = startLateServices()))
  return stoppingAll(
    watchUncaughtErrors((error) => logFault('uncaught', error)),
    followOtherTabs(),
    persistIssues(),
    watchForFalseLabels(),
    reportStorageTrouble(),
    () => stopLate(),
  )
}

// A free trial is one visit to a screen, spent when that screen first shows its charts.
import type { Intent, TrialFeature } from '@chart-viewer/core'
import { useEffect, useState } from 'react'

import { useRefusal } from '@/lib/plan/access'
import { useIsPro } from '@/lib/plan/entitlement'
import { spendTrial } from '@/lib/plan/trials'

/** Whether this visit was let in on the trial. It stays true for as long as the screen is mounted. */
export function useTrialVisit(intent: Intent): boolean {
  const isPro = useIsPro()
  const isOffered = useRefusal(intent) === null && !isPro
  const [wasOffered, setWasOffered] = useState(isOffered)
  if (isOffered && !wasOffered) setWasOffered(true)
  return wasOffered
}

export function useSpendTrial(feature: TrialFeature, isShown: boolean): void {
  const isPro = useIsPro()
  useEffect(() => {
    if (isShown && !isPro) spendTrial(feature)
  }, [feature, isShown, isPro])
}

// Feeds the user's plan and holdings to the one plan rule, and sends refusals to the Paywall.
import { decide, FREE_REPORT_LIMIT, type Intent, type Refusal, type PlanState, type Verdict } from '@chart-viewer/core'
import { router } from 'expo-router'
import { useSyncExternalStore } from 'react'
import { createStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { onAnyChange, stoppingAll, type Watchable } from '@/lib/platform/watching'

import { isPro, onPlanChange } from './entitlement'
import { paywallParams } from './paywallLink'
import { trials, usedTrials } from './trials'

/** What the free limits count. The folders that own it are above this one, so the shell hands it in. */
export interface Holdings {
  pinnedIds: () => string[]
  reportCount: () => number
  stores: Watchable[]
}

let holdings: Holdings

export const countAgainstLimits = (given: Holdings): void => void (holdings = given)

export const planState = (): PlanState => ({
  isPro: isPro(),
  // Computed on demand: every catalogue row asks, and most verdicts need none of these.
  get pinnedIds() {
    return holdings.pinnedIds()
  },
  get reportCount() {
    return holdings.reportCount()
  },
  get usedTrials() {
    return usedTrials()
  },
})

export const verdictOn = (intent: Intent): Verdict => decide(intent, planState())

function refusalOf(intent: Intent): Refusal | null {
  const verdict = verdictOn(intent)
  return verdict.allowed ? null : verdict.reason
}

const onPlanStateChange = (listener: () => void): (() => void) =>
  stoppingAll(onPlanChange(listener), onAnyChange([...holdings.stores, trials], listener))

/** Why the user may not do this now, or null if they may. */
export const useRefusal = (intent: Intent): Refusal | null =>
  useSyncExternalStore(onPlanStateChange, () => refusalOf(intent))

/** How many reports must go before the plan has room for a new one. After a lapse it can be many. */
export const useReportsToDelete = (): number =>
  useSyncExternalStore(onPlanStateChange, () =>
    refusalOf({ action: 'saveReport' }) ? holdings.reportCount() - FREE_REPORT_LIMIT + 1 : 0,
  )

export const useIsLocked = (chartId: string): boolean => useRefusal({ action: 'open', chartId }) !== null

/** Those of the charts that the user may not open. */
export function useLockedIds(chartIds: string[]): string[] {
  const lockedOf = useShallow((ids: string[]) => ids.filter(isLocked))
  return useSyncExternalStore(onPlanStateChange, () => lockedOf(chartIds))
}

export const isLocked = (chartId: string): boolean => refusalOf({ action: 'open', chartId }) !== null

/** What the Paywall interrupted: how to carry on after a purchase, and where to go back to without one. */
export const interrupted = createStore<{ proceed: () => void; onDeclined?: () => void } | null>(() => null)

/** Opens the Paywall, and carries on after a purchase. `chartIds` are all that were refused, where there are several. */
export function askForPro(intent: Intent, proceed: () => void, chartIds?: string[]): void {
  interrupted.setState({ proceed }, true)
  const params = paywallParams({ intent, chartIds: chartIds ?? ('chartId' in intent ? [intent.chartId] : []) })
  router.navigate({ pathname: '/paywall', params: { ...params } })
}

/** For a screen that closed to make way for the Paywall that it has just asked for. Otherwise it does nothing. */
export const whenDeclined = (onDeclined: () => void): void =>
  interrupted.setState((pending) => pending && { ...pending, onDeclined }, true)

/** Does it now if the plan allows, and otherwise after a purchase on the Paywall. */
export function withAccess(intent: Intent, proceed: () => void): void {
  if (verdictOn(intent).allowed) proceed()
  else askForPro(intent, proceed)
}

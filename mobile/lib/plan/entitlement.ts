// The stored plan, kept in step with billing.
import { DAY, entitlementSchema, hasPro, NO_ENTITLEMENT, toMillis, type ProductId } from '@chart-viewer/core'
import { useSyncExternalStore } from 'react'

import { clock, tick } from '@/lib/platform/clock'
import { onAnyChange } from '@/lib/platform/watching'
import { storedValue } from '@/lib/storage/storedValue'

import type { Billing } from './billing'
import { localBilling } from './localBilling'

/** A store's own billing plugs in here. */
export const billing: Billing = localBilling

export const entitlement = storedValue('entitlement', NO_ENTITLEMENT, { version: 1, schema: entitlementSchema })

export const isPro = (): boolean => hasPro(entitlement.getState(), Date.now())

export const onPlanChange = (listener: () => void): (() => void) => onAnyChange([entitlement, clock], listener)

export const useIsPro = (): boolean => useSyncExternalStore(onPlanChange, isPro)

export type PlanStatus = 'free' | 'lapsed' | 'monthly' | 'lifetime'

function planStatus(): PlanStatus {
  const isMonthly = entitlement.getState().source === 'monthly'
  if (isPro()) return isMonthly ? 'monthly' : 'lifetime'
  return isMonthly ? 'lapsed' : 'free'
}

export const usePlanStatus = (): PlanStatus => useSyncExternalStore(onPlanChange, planStatus)

/** Where the check fails, the stored plan stands until it expires. */
export async function checkEntitlement(): Promise<void> {
  await billing.getEntitlement().then(entitlement.save, () => undefined)
}

export type BillingOutcome = 'unlocked' | 'cancelled' | 'failed' | 'nothingToRestore'

async function settle(attempt: ReturnType<Billing['purchase']>, withoutPro: BillingOutcome): Promise<BillingOutcome> {
  const result = await attempt.catch(() => 'failed' as const)
  if (typeof result === 'string') return result
  await entitlement.save(result)
  return isPro() ? 'unlocked' : withoutPro
}

export const buy = (productId: ProductId): Promise<BillingOutcome> => settle(billing.purchase(productId), 'failed')
export const restorePurchases = (): Promise<BillingOutcome> => settle(billing.restore(), 'nothingToRestore')

/** Ticks the clock at the moment of expiry, so that an open screen locks then, and asks whether the plan renewed. */
export function watchExpiry(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  const arm = (): void => {
    clearTimeout(timer)
    const { expiresAt } = entitlement.getState()
    if (expiresAt === null || !isPro()) return
    // Timers overflow past 24 days, so a long wait is taken a day at a time.
    const wait = Math.min(toMillis(expiresAt) - Date.now(), DAY)
    timer = setTimeout(() => {
      tick()
      arm()
      void checkEntitlement()
    }, wait)
  }
  arm()
  const unsubscribe = entitlement.subscribe(arm)
  return () => {
    unsubscribe()
    clearTimeout(timer)
  }
}

// The stored plan, kept in step with billing.
import { DAY, entitlementSchema, hasPro, NO_ENTITLEMENT, toMillis, type ProductId } from '@chart-viewer/core'
import { useSyncExternalStore } from 'react'

import { askForHint, looksOffline, networkHint } from '@/lib/api/network'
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

/** `unconfirmed` is a monthly plan whose date has passed, with no word from the store since. */
export type PlanStatus = 'free' | 'unconfirmed' | 'lapsed' | 'monthly' | 'lifetime'

function planStatus(): PlanStatus {
  const { source, pro, expiresAt, lastCheckedAt } = entitlement.getState()
  if (isPro()) return source === 'monthly' ? 'monthly' : 'lifetime'
  if (source !== 'monthly') return 'free'
  return pro && expiresAt !== null && lastCheckedAt < expiresAt ? 'unconfirmed' : 'lapsed'
}

export const usePlanStatus = (): PlanStatus => useSyncExternalStore(onPlanChange, planStatus)

async function isOffline(): Promise<boolean> {
  if (!networkHint.getState().type) await askForHint()
  return looksOffline()
}

/** Whether the store answered. Where it does not, the stored plan stands until it expires. */
export async function checkEntitlement(): Promise<boolean> {
  const answer = await billing.getEntitlement().catch(() => undefined)
  // With no network a store can only repeat what it knew, and would not have heard of a renewal.
  if (!answer || (!answer.pro && entitlement.getState().pro && (await isOffline()))) return false
  await entitlement.save(answer)
  return true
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

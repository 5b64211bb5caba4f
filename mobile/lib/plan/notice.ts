// What Home has to say of the plan, until the user closes it.
import { DAY, toMillis } from '@chart-viewer/core'
import * as z from 'zod/mini'
import { useStore } from 'zustand'

import { clock } from '@/lib/platform/clock'
import { storedValue } from '@/lib/storage/storedValue'

import { entitlement, usePlanStatus } from './entitlement'

const WARNING_PERIOD = 3 * DAY

/** The last notice that was closed: its kind and the expiry that it was about. */
const closedNotice = storedValue('plan-notice', null, { version: 1, schema: z.nullable(z.string()) })

export interface PlanNotice {
  kind: 'renewing' | 'unconfirmed' | 'ended'
  expiresAt: string | null
  close: () => void
}

/** `hasLeftovers` is whether there are pins that only Pro can have made. */
export function usePlanNotice(hasLeftovers: boolean): PlanNotice | undefined {
  const status = usePlanStatus()
  const { expiresAt } = useStore(entitlement)
  const isNear = useStore(clock, (now) => expiresAt !== null && toMillis(expiresAt) - now < WARNING_PERIOD)
  const closed = useStore(closedNotice)
  const kinds = {
    lifetime: undefined,
    monthly: isNear ? 'renewing' : undefined,
    unconfirmed: 'unconfirmed',
    lapsed: hasLeftovers ? 'ended' : undefined,
    free: hasLeftovers ? 'ended' : undefined,
  } as const
  const kind = kinds[status]
  const name = `${kind} ${expiresAt}`
  return kind && name !== closed ? { kind, expiresAt, close: () => void closedNotice.save(name) } : undefined
}

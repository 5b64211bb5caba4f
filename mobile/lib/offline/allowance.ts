// What may be saved without being asked: the user's choice, the limit on a metered link, and the month's bytes.
import { HOUR } from '@chart-viewer/core'
import * as z from 'zod/mini'
import { useStore } from 'zustand'

import { networkHint } from '@/lib/api/network'
import { clock } from '@/lib/platform/clock'
import { storedValue } from '@/lib/storage/storedValue'

export const SAVING_CHOICES = ['always', 'wifi', 'off'] as const
export const savingChoice = storedValue('saving', 'always', { version: 1, schema: z.enum(SAVING_CHOICES) })

export const METERED_LIMIT = 10_000_000

const usage = storedValue(
  'saving-usage',
  { month: '', bytes: 0, metered: { since: 0, bytes: 0 } },
  {
    version: 1,
    schema: z.object({
      month: z.string(),
      bytes: z.int(),
      /** Stored, or each launch and each background refresh would start on a full allowance. */
      metered: z.object({ since: z.number(), bytes: z.int() }),
    }),
  },
)

/** In the device's zone, as a data plan's is. */
function monthOf(now: number): string {
  const date = new Date(now)
  return `${date.getFullYear()}-${date.getMonth() + 1}`
}

const bytesIn = (now: number): number => (usage.getState().month === monthOf(now) ? usage.getState().bytes : 0)

export function useBytesThisMonth(): number {
  const month = useStore(clock, monthOf)
  return useStore(usage, (used) => (used.month === month ? used.bytes : 0))
}

/** Retries and returns to Home are refreshes too, so all those of one hour share an allowance. */
function meteredSpend(now: number): { since: number; bytes: number } {
  const { metered } = usage.getState()
  return now >= metered.since && now - metered.since < HOUR ? metered : { since: now, bytes: 0 }
}

export const bytesLeft = (): number =>
  networkHint.getState().isMetered ? METERED_LIMIT - meteredSpend(Date.now()).bytes : Infinity

export function noteSpent(bytes: number, isAsked: boolean): void {
  if (bytes === 0) return
  const now = Date.now()
  const metered = meteredSpend(now)
  const counted = !isAsked && networkHint.getState().isMetered ? bytes : 0
  void usage.save({
    month: monthOf(now),
    bytes: bytesIn(now) + bytes,
    metered: { ...metered, bytes: metered.bytes + counted },
  })
}

/** Why the user's choice forbids saving unasked just now. */
export function choiceForbids(): 'off' | 'wifi' | null {
  const choice = savingChoice.getState()
  return choice === 'off' || (choice === 'wifi' && networkHint.getState().isMetered) ? choice : null
}

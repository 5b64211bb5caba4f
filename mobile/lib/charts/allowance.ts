// What may be saved without being asked: the user's choice, the limit on a metered link, and the month's bytes.
import { findChart, HOUR, spacing, toMillis } from '@chart-viewer/core'
import * as z from 'zod/mini'
import { useStore } from 'zustand'

import { networkHint } from '@/lib/api/network'
import { clock } from '@/lib/platform/clock'
import { storedValue } from '@/lib/storage/storedValue'

import { findSheet, imagesOf, type PictureId } from './cacheIndex'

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

const bytesLeft = (): number =>
  networkHint.getState().mayBeMetered ? METERED_LIMIT - meteredSpend(Date.now()).bytes : Infinity

/** Both count towards the month. Only what was not asked for uses up a metered link's allowance. */
export function noteSpent({ asked, unasked }: { asked: number; unasked: number }): void {
  if (asked + unasked === 0) return
  const now = Date.now()
  const metered = meteredSpend(now)
  void usage.save({
    month: monthOf(now),
    bytes: bytesIn(now) + asked + unasked,
    metered: { ...metered, bytes: metered.bytes + (networkHint.getState().mayBeMetered ? unasked : 0) },
  })
}

/** Why the user's choice forbids saving unasked just now. */
export function choiceForbids(): 'off' | 'wifi' | null {
  const choice = savingChoice.getState()
  return choice === 'off' || (choice === 'wifi' && networkHint.getState().mayBeMetered) ? choice : null
}

function wasSavedThisHour(chartId: string): boolean {
  const schedule = findChart(chartId)?.schedule
  const sheet = schedule && spacing(schedule) < HOUR && findSheet(imagesOf(chartId))
  return sheet ? Math.abs(Date.now() - toMillis(sheet.fetchedAt)) < HOUR : false
}

// More than any sheet of today, so that the limit is seldom met in the middle of one.
const LARGE_SHEET = 1_000_000

export type Hold = 'off' | 'wifi' | 'capped' | 'hourly'

/** The gate for every picture that the user has not asked for. A tile gets its thumbnail whatever the choice. */
export function holdOn({ chartId, size }: Pick<PictureId, 'chartId' | 'size'>, bytes = LARGE_SHEET): Hold | null {
  if (size === 'thumb') return null
  return choiceForbids() ?? (wasSavedThisHour(chartId) ? 'hourly' : bytes > bytesLeft() ? 'capped' : null)
}

// The one zone that tiles and rows give times in.
import type { Zone } from '@chart-viewer/core'
import * as z from 'zod/mini'
import { useStore } from 'zustand'

import { useWords } from '@/lib/i18n/language'
import { storedValue } from '@/lib/storage/storedValue'

export const ZONES = ['JST', 'UTC'] as const satisfies Zone[]

/** Null until the user chooses, so that it follows the language. */
export const zoneChoice = storedValue('zone', null, { version: 1, schema: z.nullable(z.enum(ZONES)) })

export function useZone(): Zone {
  const { language } = useWords()
  return useStore(zoneChoice) ?? (language === 'ja' ? 'JST' : 'UTC')
}

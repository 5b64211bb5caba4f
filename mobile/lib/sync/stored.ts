// What sync keeps on the device, beside the key in secure storage.
import * as z from 'zod/mini'

import { storedCollection } from '@/lib/storage/storedCollection'
import { storedValue } from '@/lib/storage/storedValue'

import { entrySchema } from './engine/ledger'

export const syncIsOn = storedValue('sync-on', false, { version: 1, schema: z.boolean() })

export const syncLedger = storedCollection('sync-ledger', { version: 1, schema: entrySchema })

/** A collection of one, because that shows a value only once it is on disk. */
export const syncCursor = storedCollection('sync-cursor', { version: 1, schema: z.nullable(z.string()) })

// Whether the first-launch disclaimer has been acknowledged.
import * as z from 'zod/mini'

import { storedValue } from '@/lib/storage/storedValue'

export const disclaimerAccepted = storedValue('disclaimer', false, { version: 1, schema: z.boolean() })

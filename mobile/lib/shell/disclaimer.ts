// Whether the user has acknowledged the disclaimer.
import * as z from 'zod/mini'

import { storedValue } from '@/lib/storage/storedValue'

export const disclaimerAccepted = storedValue('disclaimer', false, { version: 1, schema: z.boolean() })

// Which free trials have been spent.
import { isoTime, toIso, TRIAL_FEATURES, type TrialFeature } from '@chart-viewer/core'
import * as z from 'zod/mini'

import { storedValue } from '@/lib/storage/storedValue'

export const trials = storedValue('trials', [], {
  version: 1,
  schema: z.array(z.object({ feature: z.enum(TRIAL_FEATURES), used: z.boolean(), usedAt: z.nullable(isoTime) })),
})

export const usedTrials = (): TrialFeature[] =>
  trials.getState().flatMap(({ feature, used }) => (used ? [feature] : []))

export function spendTrial(feature: TrialFeature): void {
  if (usedTrials().includes(feature)) return
  void trials.save([...trials.getState(), { feature, used: true, usedAt: toIso(Date.now()) }])
}

// The one rule that says what a user may do, and if not, why.
import * as z from 'zod/mini'

import { isoTime } from './api'
import { findChart } from './catalogue'
import { toMillis } from './time'

export const FREE_PIN_LIMIT = 4
export const FREE_REPORT_LIMIT = 5
/** On any plan. */
export const SET_LIMIT = 20
export const SET_NAME_LIMIT = 24

export const PRODUCT_IDS = ['pro_lifetime', 'pro_monthly'] as const
export type ProductId = (typeof PRODUCT_IDS)[number]

export const entitlementSchema = z.object({
  pro: z.boolean(),
  source: z.enum(['none', 'lifetime', 'monthly']),
  expiresAt: z.nullable(isoTime),
  lastCheckedAt: isoTime,
})
export type Entitlement = z.output<typeof entitlementSchema>

export const NO_ENTITLEMENT: Entitlement = {
  pro: false,
  source: 'none',
  expiresAt: null,
  lastCheckedAt: '1970-01-01T00:00:00.000Z',
}

export const hasPro = ({ pro, expiresAt }: Entitlement, now: number): boolean =>
  pro && (expiresAt === null || now < toMillis(expiresAt))

export const TRIAL_FEATURES = ['overlay', 'compare'] as const
export type TrialFeature = (typeof TRIAL_FEATURES)[number]

export type Intent =
  | { action: 'open' | 'export' | 'pin' | 'compare'; chartId: string }
  | { action: 'overlay' | 'split' | 'saveReport' | 'sync' }

export interface PlanState {
  isPro: boolean
  pinnedIds: readonly string[]
  /** Reports that are not deleted. */
  reportCount: number
  usedTrials: readonly TrialFeature[]
}

export type Refusal = 'paidChart' | 'pinLimit' | 'reportLimit' | 'trialUsed' | 'paidFeature'
export type Verdict = { allowed: true; trial?: TrialFeature } | { allowed: false; reason: Refusal }

const ALLOWED: Verdict = { allowed: true }
const refuse = (reason: Refusal): Verdict => ({ allowed: false, reason })

export function decide(intent: Intent, state: PlanState): Verdict {
  if (state.isPro) return ALLOWED
  if ('chartId' in intent && findChart(intent.chartId)?.tier === 'pro') return refuse('paidChart')
  switch (intent.action) {
    case 'open':
    case 'export':
      return ALLOWED
    case 'pin':
      return state.pinnedIds.length < FREE_PIN_LIMIT || state.pinnedIds.includes(intent.chartId)
        ? ALLOWED
        : refuse('pinLimit')
    case 'saveReport':
      return state.reportCount < FREE_REPORT_LIMIT ? ALLOWED : refuse('reportLimit')
    case 'overlay':
    case 'compare':
      return state.usedTrials.includes(intent.action) ? refuse('trialUsed') : { allowed: true, trial: intent.action }
    case 'split':
    case 'sync':
      return refuse('paidFeature')
  }
}

// The plan's facts and refusals, in words.
import { CHARTS, FREE_PIN_LIMIT, FREE_REPORT_LIMIT, type Intent } from '@chart-viewer/core'

import type { Words } from '@/lib/i18n/language'
import { labelOf } from '@/lib/charts/wording'

import { verdictOn } from './access'

export const offerFacts = {
  paidCharts: CHARTS.filter(({ tier }) => tier === 'pro').length,
  freeCharts: CHARTS.filter(({ tier }) => tier === 'free').length,
  pins: FREE_PIN_LIMIT,
  reports: FREE_REPORT_LIMIT,
}

/** Names what was asked for and why it is refused, or null if it is not. */
export function refusalWords(intent: Intent, { t }: Words): string | null {
  const verdict = verdictOn(intent)
  if (verdict.allowed) return null
  const chart = 'chartId' in intent ? labelOf(intent.chartId) : ''
  return t(`plan.refusal.${verdict.reason}`, { ...offerFacts, chart, feature: t(`plan.action.${intent.action}`) })
}

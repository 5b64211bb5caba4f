// The plan's facts and refusals, in words.
import {
  CATALOGUE,
  CHARTS,
  findChart,
  FREE_PIN_LIMIT,
  FREE_REPORT_LIMIT,
  type Intent,
  type Refusal,
} from '@chart-viewer/core'

import { labelIn } from '@/lib/charts/wording'
import type { Words } from '@/lib/i18n/language'

export const offerFacts = {
  allCharts: CHARTS.length,
  freeCharts: CHARTS.filter(({ tier }) => tier === 'free').length,
  pages: CATALOGUE.length - CHARTS.length,
  pins: FREE_PIN_LIMIT,
  reports: FREE_REPORT_LIMIT,
}

/** Names what was asked for and why it is refused. */
export function refusalWords(intent: Intent, refusal: Refusal, { t, language }: Words): string {
  const chartId = 'chartId' in intent ? intent.chartId : ''
  // The Paywall gives a paid chart's full name just above.
  const chart = (refusal === 'paidChart' && findChart(chartId)?.code) || labelIn(language, chartId)
  return t(`plan.refusal.${refusal}`, { ...offerFacts, chart, feature: t(`plan.action.${intent.action}`) })
}

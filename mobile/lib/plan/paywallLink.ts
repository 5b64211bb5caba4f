// What was asked for, as the Paywall's link holds it, so that a reload keeps it.
import { findChart, type Intent } from '@chart-viewer/core'
import * as z from 'zod/mini'

export interface PaywallParams {
  action?: string
  /** Chart ids, with commas between. */
  charts?: string
}

export interface Refused {
  intent: Intent
  /** Every chart that the plan refused. A set can have many, and the intent names the first. */
  chartIds: string[]
}

export const paywallParams = ({ intent, chartIds }: Refused): PaywallParams => ({
  action: intent.action,
  charts: chartIds.join() || undefined,
})

const intentSchema = z.union([
  z.object({ action: z.enum(['open', 'export', 'pin', 'compare']), chartId: z.string() }),
  z.object({ action: z.enum(['overlay', 'split', 'saveReport', 'sync']) }),
])

export function readPaywallParams({ action, charts = '' }: PaywallParams): Refused | undefined {
  const chartIds = String(charts)
    .split(',')
    .flatMap((id) => findChart(id)?.id ?? [])
  const intent = intentSchema.safeParse({ action, chartId: chartIds[0] }).data
  return intent && { intent, chartIds }
}

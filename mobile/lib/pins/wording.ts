// A pin's name, in words.
import { findChart, panelsOfPin, splitPinKey } from '@chart-viewer/core'

import { labelIn } from '@/lib/charts/wording'
import type { Words } from '@/lib/i18n/language'

/** `AUPQ35 · 300 hPa` for a level. Also names a chart that has left the catalogue. */
export function pinLabel(key: string, { language }: Words): string {
  const { chartId, level } = splitPinKey(key)
  const chart = findChart(chartId)
  return chart && level ? `${chart.code} · ${panelsOfPin(key)[0]?.tag[language]}` : labelIn(language, chartId)
}

/** One pin by its name, and several by their number. */
export function subject(keys: string[], words: Words): string {
  const [only, another] = keys
  return only && !another ? pinLabel(only, words) : words.t('pins.several', { total: keys.length })
}

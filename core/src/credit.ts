// The source credit that the agency's terms ask for.
import type { ChartDef } from './catalogue/chart'
import type { Language } from './language'

/** `edited` is for anything overlaid or drawn on; a sheet that the server composed is always edited. */
export function creditLine(chart: ChartDef, language: Language, edited = false): string {
  const page = chart.pages[language]
  const isEdited = edited || chart.isComposed
  if (language === 'ja') {
    const source = chart.credit === 'noaa' ? '米国海洋大気庁（NOAA）航空気象センター' : '気象庁ホームページ'
    return `出典：${source}（${page}）${isEdited ? 'を加工して作成' : ''}`
  }
  const source = chart.credit === 'noaa' ? 'NOAA Aviation Weather Center' : 'Japan Meteorological Agency website'
  return `Source: ${source} (${page})${isEdited ? ', edited' : ''}`
}

// What the viewing screens say of a picture.
import { HOUR, toMillis, type ChartDef, type Issue } from '@chart-viewer/core'

import { issueWords } from '@/lib/charts/wording'
import type { Words } from '@/lib/i18n/language'

export const pictureWords = (chart: ChartDef, issue: Issue, words: Words): string =>
  `${chart.names[words.language]}, ${issueWords(chart, issue, words)}`

export const hoursApart = (a: string, b: string): number => Math.round(Math.abs(toMillis(a) - toMillis(b)) / HOUR)

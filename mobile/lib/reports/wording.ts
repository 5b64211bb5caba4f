// What a scene shows, in words that still hold years later.
import { chartLabel, findChart, formatTimeWithYear } from '@chart-viewer/core'

import { issueWords, validWords } from '@/lib/charts/wording'
import type { Words } from '@/lib/i18n/language'
import type { Scene, ScenePicture } from '@/lib/viewer/scene'

export interface PictureWords {
  name: string
  time: string
}

function pictureWords({ chartDefId, issue }: ScenePicture, words: Words): PictureWords {
  const chart = findChart(chartDefId)
  if (!chart) return { name: chartDefId.toUpperCase(), time: formatTimeWithYear(issue.issueTimeUtc, words.language) }
  const times = [issueWords(chart, issue, words, { withYear: true }), validWords(chart, issue, words)]
  return {
    name: chartLabel(chart, words.language),
    time: times.filter(Boolean).join(' · '),
  }
}

/** The base, then any layer. */
export function sceneWords({ base, layer }: Scene, words: Words): PictureWords[] {
  const top = layer && pictureWords(layer, words)
  return [pictureWords(base, words), ...(top ? [{ ...top, name: words.t('reports.layer', { chart: top.name }) }] : [])]
}

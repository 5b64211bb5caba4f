// A report's words: what its scene shows, in terms that still hold years later, and its title and note.
import {
  characterCount,
  chartLabel,
  findChart,
  formatTimeWithYear,
  issueNotice,
  layerLevel,
  NOTE_LIMIT,
  noteSchema,
  ownCode,
  TITLE_LIMIT,
  titleSchema,
} from '@chart-viewer/core'

import { issueWords, validWords } from '@/lib/charts/wording'
import type { Words } from '@/lib/i18n/language'
import type { Scene, ScenePicture } from '@/lib/viewer/scene'

export interface PictureWords {
  name: string
  /** Its code, or its name where it has no code of its own. */
  shortName: string
  time: string
  /** A forecast's valid times, and any notice that came with the issue. */
  details: string[]
}

function describePicture({ chartDefId, issue }: ScenePicture, isLayer: boolean, words: Words): PictureWords {
  const { t, language } = words
  const chart = findChart(chartDefId)
  if (!chart) {
    const name = chartDefId.toUpperCase()
    return { name, shortName: name, time: formatTimeWithYear(issue.issueTimeUtc, language), details: [] }
  }
  const level = isLayer && layerLevel(chart)
  const levelName = level && t('reports.level', { code: chart.code, level })
  const notice = issueNotice(issue)
  return {
    name: levelName || chartLabel(chart, language),
    shortName: levelName || ownCode(chart) || chartLabel(chart, language),
    time: issueWords(chart, issue, words, { withYear: true }),
    details: [validWords(chart, issue, words), notice && t(`charts.notice.${notice}`)].flatMap((text) => text ?? []),
  }
}

/** The base, then any layer. */
export const sceneWords = ({ base, layer }: Scene, words: Words): [PictureWords, ...PictureWords[]] => [
  describePicture(base, false, words),
  ...(layer ? [describePicture(layer, true, words)] : []),
]

/** For a list: the charts' names, and the base's time. */
export function sceneSummary(scene: Scene, words: Words): { name: string; time: string } {
  const pictures = sceneWords(scene, words)
  return { name: pictures.map(({ name }) => name).join(' + '), time: pictures[0].time }
}

/** The chart and its time in UTC. A long name gives way to the time. */
export function offeredTitle(scene: Scene, words: Words): string {
  const pictures = sceneWords(scene, words)
  const time = ` ${pictures[0].time.replace(/ \(.*\)/, '')}`
  const name = pictures.map(({ shortName }) => shortName).join(' + ')
  return [...name].slice(0, TITLE_LIMIT - characterCount(time)).join('') + time
}

export interface ReportText {
  title: string
  note: string
}

export const cleanText = ({ title, note }: ReportText): ReportText => ({ title: title.trim(), note: note.trim() })

/** Anything but spaces, controls, lone marks, and the Hangul and Braille blanks. */
const VISIBLE = /[^\p{Z}\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u

export function textErrors(text: ReportText, { t }: Words): Partial<ReportText> {
  const { title, note } = cleanText(text)
  const tooLong = (value: string, limit: number): string =>
    t('reports.tooLong', { limit, length: characterCount(value) })
  return {
    ...(!titleSchema.safeParse(title).success && { title: tooLong(title, TITLE_LIMIT) }),
    ...(!VISIBLE.test(title) && { title: t('reports.titleMissing') }),
    ...(!noteSchema.safeParse(note).success && { note: tooLong(note, NOTE_LIMIT) }),
  }
}

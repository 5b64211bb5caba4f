// One chart or report to export: its scene and ink, the caption that must travel with it, and its file's name.
import { ageOf, creditLine, isAssumedPair, toDigits } from '@chart-viewer/core'
import type { Report } from '@chart-viewer/core/reportRecord'

import { serverNow } from '@/lib/charts/serverState'
import { ageWords } from '@/lib/charts/wording'
import type { Words } from '@/lib/i18n/language'
import type { Paragraph } from '@/lib/ink/captureJob'
import { inkTracer, type InkLine } from '@/lib/ink/lines'
import { readStrokes } from '@/lib/reports/files'
import { chartsOfScene, sceneOf } from '@/lib/reports/scene'
import { sceneWords } from '@/lib/reports/wording'
import { plainScene, type Scene } from '@/lib/viewer/scene'

import type { Found } from './gather'

export interface Figure {
  scene: Scene
  lines: InkLine[]
  caption: Paragraph[]
  /** A report's. */
  title?: string
}

function sceneCaption(scene: Scene, words: Words, isEdited: boolean, remarks: Paragraph[]): Paragraph[] {
  const { t, language } = words
  const credits = new Set(chartsOfScene(scene).map((chart) => creditLine(chart, language, isEdited)))
  return [
    ...sceneWords(scene, words).flatMap(({ name, time, details }, index) => [
      { text: index === 0 ? name : t('reports.layer', { chart: name }), isStrong: true },
      { text: [time, ...details].join(' · ') },
    ]),
    ...(scene.demo ? [{ text: t('charts.demo'), isStrong: true }] : []),
    ...remarks,
    ...[...credits, t('common.disclaimer.banner')].map((text) => ({ text })),
  ]
}

export function chartFigure({ chart, image, isUnchecked }: Found, words: Words): Figure {
  const scene = plainScene(image)
  const age = ageOf(chart, image.issue, serverNow())
  const remarks = [
    ...(age ? [{ text: words.t('exporting.ageAtExport', { age: ageWords(age, words) }), isStrong: true }] : []),
    ...(isUnchecked ? [{ text: words.t('exporting.unchecked') }] : []),
  ]
  return { scene, lines: [], caption: sceneCaption(scene, words, false, remarks) }
}

export async function reportFigure(report: Report, words: Words): Promise<Figure> {
  const { title, overlayChartDefId: layerId } = report
  const scene = sceneOf(report)
  const remarks = layerId && isAssumedPair(report.chartDefId, layerId) ? [{ text: words.t('overlay.assumed') }] : []
  const note = report.note.replaceAll('\r\n', '\n').trim()
  return {
    scene,
    title,
    lines: inkTracer(scene.base)(await readStrokes(report.strokesUri)),
    caption: [
      { text: title, isStrong: true },
      ...sceneCaption(scene, words, true, remarks),
      ...(note ? [{ text: `\n${note}` }] : []),
    ],
  }
}

/** At four bytes each, this leaves the whole name well inside 255. */
const TITLE_CHARACTERS = 40

/** The letters and digits of a title, which may leave nothing. */
export const safeWords = (text: string): string =>
  [...text.normalize('NFKC').replace(/[^\p{L}\p{N}]+/gu, '-')].slice(0, TITLE_CHARACTERS).join('').replace(/^-|-$/g, '')

/** Without its extension, in characters that every system takes: `ASAS_20260121T0000Z`, then any `detail`. */
export function fileStem({ base, demo }: Scene, detail = ''): string {
  const digits = toDigits(base.issue.issueTimeUtc)
  const time = `${digits.slice(0, 8)}T${digits.slice(8, 12)}Z`
  return [demo && 'DEMO', base.chartDefId.toUpperCase(), time, safeWords(detail)].filter(Boolean).join('_')
}

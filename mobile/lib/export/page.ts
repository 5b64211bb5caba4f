// One page of an export: a stored picture, and the caption that must travel with it.
import { creditLine } from '@chart-viewer/core'

import type { Words } from '@/lib/i18n/language'
import type { Paragraph } from '@/lib/ink/captureJob'
import { chartsIn, sceneOf } from '@/lib/reports/scene'
import type { Report } from '@/lib/reports/record'
import { sceneWords } from '@/lib/reports/wording'
import { plainScene, type Scene, type ScenePicture } from '@/lib/viewer/scene'

export interface ExportPage {
  picture: ScenePicture & { demo: boolean }
  caption: Paragraph[]
}

/** Past this many lines a note runs on, so that its page keeps a size that readers can open. */
const NOTE_LINES = 60

const paragraphs = (texts: string[]): Paragraph[] => texts.map((text) => ({ text }))

function sceneCaption(scene: Scene, words: Words, isEdited: boolean, remarks: string[] = []): Paragraph[] {
  const { t, language } = words
  return [
    ...sceneWords(scene, words).flatMap(({ name, time }) => [{ text: name, isStrong: true }, { text: time }]),
    ...(scene.demo ? [{ text: t('charts.demo'), isStrong: true }] : []),
    ...paragraphs(remarks),
    ...paragraphs([...new Set(chartsIn(scene).map((chart) => creditLine(chart, language, isEdited)))]),
    { text: t('common.disclaimer.banner') },
  ]
}

/** `isUnchecked`: a cached copy that stands in for a latest issue that could not be asked for. */
export const chartPage = (picture: ExportPage['picture'], isUnchecked: boolean, words: Words): ExportPage => ({
  picture,
  caption: sceneCaption(plainScene(picture), words, false, isUnchecked ? [words.t('exporting.unchecked')] : []),
})

export function reportPage(report: Report, words: Words): ExportPage {
  const scene = sceneOf(report)
  const lines = report.note.split(/\r?\n/)
  const note = [...lines.slice(0, NOTE_LINES), lines.slice(NOTE_LINES).join(' ')].join('\n').trim()
  return {
    picture: { ...scene.base, localUri: report.renderUri, demo: report.demo },
    caption: [
      { text: report.title, isStrong: true },
      ...sceneCaption(scene, words, true),
      ...paragraphs(note ? [`\n${note}`] : []),
    ],
  }
}

// The 30-minute atmospheric analysis: a script that lists the times, and a picture for each level or section and time.
import { toDigits } from '@chart-viewer/core'

import { layoutOf, plainLayout } from '../sheets/layouts'
import { at, DATA, every, idsFrom, recentEditions, sheetFile, textFile, type Section } from './site'

const FOLDER = `${DATA}/airinfo/data`
const TIMETABLE = every(at(0, 30), 0, at(0, 30))
const PLAN_VIEW = plainLayout(1000, 900)
const IDS = idsFrom('wanl')

export const airAnalysis: Section = (url, now) => {
  if (!url.includes('maiji')) return undefined
  const editions = recentEditions(TIMETABLE, now, at(6)).reverse()
  if (url === `${FOLDER}/conf/list_maiji.js`) {
    const lines = editions.map(({ time }, index) => `list[${index}] = new ImageInfo("${toDigits(time)}", "");\n`)
    return textFile(editions[0]!.published, `var list = new Array();\n${lines.join('')}`)
  }
  const id = IDS.find((known) => url.includes(known.toUpperCase()))
  const edition = editions.find(
    ({ time }) => url === `${FOLDER}/pict/maiji/${id?.toUpperCase()}_RJTD_${toDigits(time)}.PNG`,
  )
  return id && edition ? sheetFile(url, id, edition, layoutOf(id, PLAN_VIEW)) : undefined
}

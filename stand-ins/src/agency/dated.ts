// Addresses that hold their edition's time: waves, sea temperature and ashfall.
import { DAY, toDigits } from '@chart-viewer/core'

import { A4, A4_LANDSCAPE, plainLayout } from '../sheets/layouts'
import { at, daily, DATA, every, inJapanTime, jsonFile, latestEdition, recentEditions, sheetFile, WWW } from './site'
import type { Section } from './site'

const ASHFALL = `${WWW}/bosai/volcano/data/ashfall`
const ASHFALL_TIMES = every(at(3), at(2))
const VOLCANOES = [
  { id: 'ashfall-sakurajima', key: 506, name: '桜島' },
  { id: 'ashfall-kirishima', key: 551, name: '霧島山' },
]
const OCEAN = plainLayout(1280, 1024)

const CHARTS = [
  ...Object.entries({ awjp: 'pdf', awpn: 'png', fwjp: 'pdf', fwpn: 'png' }).map(([id, extension]) => ({
    id,
    timetable: daily([0, 12], at(4, 25)),
    layout: extension === 'pdf' ? A4_LANDSCAPE : OCEAN,
    address: (digits: string): string => `${DATA}/waveinf/data/chart/${id}${digits.slice(2, 10)}.${extension}`,
  })),
  {
    id: 'sea-temperature',
    timetable: daily([0], at(26)),
    layout: OCEAN,
    address: (digits: string): string =>
      `${DATA}/kaiyou/data/db/kaikyo/daily/image/HQ/${digits.slice(0, 4)}/sstD_HQ${digits.slice(0, 8)}.png`,
  },
  ...VOLCANOES.map(({ id, key }) => ({
    id,
    timetable: ASHFALL_TIMES,
    layout: A4,
    address: (digits: string): string =>
      `${ASHFALL}/pdf/Z__C_RJTD_${digits}_EQV_CHT_JCIashfallr_JR${key}X_N1_image.pdf`,
  })),
]

export const dated: Section = (url, now) => {
  if (url === `${ASHFALL}/japan.json`) {
    const { time } = latestEdition(ASHFALL_TIMES, now)
    const report = { type: 'regular', reportDatetime: inJapanTime(time) }
    return jsonFile(time, Object.fromEntries(VOLCANOES.map(({ key, name }) => [key, { name, ...report }])))
  }
  for (const { id, timetable, layout, address } of CHARTS) {
    const edition = recentEditions(timetable, now, 7 * DAY).find(({ time }) => url === address(toDigits(time)))
    if (edition) return sheetFile(url, id, edition, layout)
  }
  return undefined
}

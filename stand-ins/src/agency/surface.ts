// The surface charts: their index, its small PNGs, and the large PDFs.
import { DAY, toDigits, toMillis } from '@chart-viewer/core'

import { A4_LANDSCAPE, ASIA_SURFACE, INDEX_ASIA, INDEX_NEAR } from '../sheets/layouts'
import { at, daily, DATA, jsonFile, latestEdition, recentEditions, sheetFile, WWW } from './site'
import type { Edition, Published, Section, Timetable } from './site'

const INDEX = `${WWW}/bosai/weather_map/data`
const QUICK = `${DATA}/yoho/data/wxchart/quick`

const UPLOAD = at(0, 1)
const SPAS = { ...daily([0, 3, 6, 9, 12, 18, 21], at(2, 10)), upload: UPLOAD }
const ASAS = { ...daily([0, 6, 12, 18], at(2, 30)), upload: UPLOAD }
const twiceDaily = (delay00: number, delay12: number): Timetable => ({
  period: DAY,
  upload: UPLOAD,
  runs: [...daily([0], delay00).runs, ...daily([12], delay12).runs],
})
const FSAS24 = twiceDaily(at(5, 30), at(6, 50))
const FSAS48 = twiceDaily(at(7, 45), at(8, 10))

const LISTED = [
  { id: 'spas', area: 'near', key: 'now', tag: 'spas_JCP600x581', timetable: SPAS },
  { id: 'fsas24-japan', area: 'near', key: 'ft24', tag: 'fsas24_Rjp_JCP600x581', timetable: FSAS24 },
  { id: 'fsas48-japan', area: 'near', key: 'ft48', tag: 'fsas48_Rjp_JCP600x581', timetable: FSAS48 },
  { id: 'asas', area: 'asia', key: 'now', tag: 'asas_JCP600x512', timetable: ASAS },
  { id: 'fsas24', area: 'asia', key: 'ft24', tag: 'fsas24_JCP600x512', timetable: FSAS24 },
  { id: 'fsas48', area: 'asia', key: 'ft48', tag: 'fsas48_JCP600x512', timetable: FSAS48 },
]

const fileName = ({ time, published }: Edition, tag: string, ink: string): string =>
  `${toDigits(published)}_0_Z__C_010000_${toDigits(time)}_MET_CHT_JCI${tag}_JR${ink}_Tjmahp_image.png`

function index(now: number): Published {
  const list: Record<string, Record<string, string[]>> = {}
  for (const { area, key, tag, timetable } of LISTED) {
    const editions = recentEditions(timetable, now, key === 'now' ? 3 * DAY : 0)
    ;(list[area] ??= {})[key] = editions.map((edition) => fileName(edition, tag, 'color'))
    ;(list[`${area}_monochrome`] ??= {})[key] = editions.map((edition) => fileName(edition, tag, 'jmahp'))
  }
  return jsonFile(Math.max(...LISTED.map(({ timetable }) => latestEdition(timetable, now).published)), list)
}

const fromDigits = (digits = ''): number => toMillis(digits.replace(/(....)(..)(..)(..)(..)(..)/, '$1-$2-$3T$4:$5:$6Z'))

/** Any well-formed name is served, since a recorded index names files that were not recorded. */
function smallPng(url: string, now: number): Published | undefined {
  const [, published, time, tag] =
    /^(\d{14})_0_Z__C_010000_(\d{14})_MET_CHT_JCI(\w+)_JR(?:color|jmahp)_Tjmahp_image\.png$/.exec(
      url.replace(`${INDEX}/png/`, ''),
    ) ?? []
  const chart = LISTED.find((listed) => listed.tag === tag)
  const edition = { time: fromDigits(time), published: fromDigits(published), made: fromDigits(published) - UPLOAD }
  if (!chart || !(edition.published <= now)) return undefined
  return sheetFile(url, chart.id, edition, chart.area === 'near' ? INDEX_NEAR : INDEX_ASIA)
}

function largePdf(url: string, now: number): Published | undefined {
  for (const [id, timetable] of Object.entries({ fsas24: FSAS24, fsas48: FSAS48 })) {
    const address = `${QUICK}/${id.toUpperCase()}_COLOR_ASIA.pdf`
    if (url === address) return sheetFile(url, id, latestEdition(timetable, now), ASIA_SURFACE)
  }
  for (const [id, timetable] of Object.entries({ asas: ASAS, spas: SPAS })) {
    const edition = recentEditions(timetable, now, 7 * DAY).find(({ time }) => {
      const digits = toDigits(time)
      return url === `${QUICK}/${digits.slice(0, 6)}/${id.toUpperCase()}_COLOR_${digits.slice(0, 12)}.pdf`
    })
    if (edition) return sheetFile(url, id, edition, id === 'asas' ? ASIA_SURFACE : A4_LANDSCAPE)
  }
  return undefined
}

export const surface: Section = (url, now) => {
  if (url === `${INDEX}/list.json`) return index(now)
  return url.startsWith(QUICK) ? largePdf(url, now) : smallPng(url, now)
}

// Each aerodrome office's commentary. A special issue is rare, so it shares the regular one's sheet and has no row.
import { both, type Bilingual } from '../language'
import { dailyReleases, hours } from '../schedule'
import type { ChartEntry, Series } from './chart'
import { PAGES } from './pages'
import { plot } from './plots'

const series: Series = {
  id: 'adjh01',
  code: 'ADJH01',
  names: both('Aerodrome weather commentary', '飛行場気象解説情報'),
}
/** With the aerodrome forecast or the detailed SIGWX to read beside it. */
const AERODROMES: [icao: string, names: Bilingual, nearest: string][] = [
  ['RJCC', both('New Chitose', '新千歳'), 'qmcd98-rjcc'],
  ['RJFS', both('Saga', '佐賀'), 'lsigp-805'],
  ['RJFU', both('Nagasaki', '長崎'), 'lsigp-803'],
  ['RJFT', both('Kumamoto', '熊本'), 'lsigp-806'],
  ['RJFK', both('Kagoshima', '鹿児島'), 'qmcd98-rjfk'],
]

const NOTES = plot(
  'notes',
  both('Notes', '解説'),
  both('The regular issue, below any special issue', '定時の情報（臨時の情報があればその下）'),
  ['aerodromeCommentary', 'specialCommentary'],
)

export const aerodromeCommentaries = AERODROMES.map(([icao, names, nearest]): ChartEntry => ({
  id: `adjh01-${icao.toLowerCase()}`,
  code: `ADJH01 ${icao}`,
  aliases: ['ADJH02'],
  names: both(`${series.names.en}, ${names.en}`, `${series.names.ja}（${names.ja}）`),
  shortNames: both(`${names.en} commentary`, `${names.ja} 解説情報`),
  subtitle: both('Points to watch, and any special issue', '留意事項と時系列予想、臨時の情報'),
  purpose: both(
    `The forecaster's points to watch at ${names.en}, in Japanese, with any special issue above them.`,
    `${names.ja}空港の留意事項と時系列予想を、臨時の情報があればそれも合わせて読みます。`,
  ),
  pages: PAGES.aviation,
  panels: [NOTES],
  isComposed: true,
  schedule: dailyReleases([hours(7), hours(20)]),
  topics: ['commentary'],
  member: { series, label: both(`${names.en} ${icao}`, `${names.ja} ${icao}`) },
  place: { id: icao.toLowerCase(), kind: 'aerodrome', names },
  readWith: [nearest, 'qyya86', 'radar'],
}))

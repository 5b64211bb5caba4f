// What people ask a chart app for, and this one does not have.
import { PAGES } from '../catalogue/pages'
import { both } from '../language'
import { meaningOf, type Absent, type Meaning } from './meaning'
import type { Subject } from './vocabulary'

// prettier-ignore
const HAZARDS: Subject[] = [
  ['Tsunami', '津波', 'tidal-wave 大津波', ''],
  ['Earthquakes', '地震', 'earthquake quake seismic aftershock epicentre epicenter shindo 震度 震源 余震 大地震 震災 南海トラフ nankai-trough マグニチュード', ''],
  ['Storm surges', '高潮', 'storm-surge surge storm-tide', ''],
  ['Avalanches', '雪崩', 'avalanche', ''],
]

// prettier-ignore
const SEASONAL_OUTLOOKS: Subject = ['Outlooks beyond a month', '1か月より先の予報', 'seasonal season 季節予報 暖候期 寒候期 半年', 'fcvx1?']

/** The charts given are the nearest that the app has. */
// prettier-ignore
const AGENCY_PRODUCTS: Subject[] = [
  SEASONAL_OUTLOOKS,
  ['Station observations (AMeDAS)', 'アメダス', 'amedas', 'asas rain-past-1h'],
  ['Tides', '潮汐', 'tide tidal high-tide low-tide 潮位 潮見表 満潮 干潮 大潮 潮干狩り', ''],
  ['Ultraviolet', '紫外線', 'uv uv-index', ''],
  ['Heatstroke alerts', '熱中症警戒アラート', 'heatstroke heat-stroke wbgt 熱中症 暑さ指数', ''],
  ['Snow depth', '積雪深', '積雪の深さ', 'fxfe50?'],
]

// prettier-ignore
const OTHERS: Subject[] = [
  ['METAR', 'METAR', 'speci atis メター メタール 定時飛行場実況', 'qmcd98*'],
  ['NOTAM', 'NOTAM', 'ノータム', ''],
  ['Pilot reports', 'パイロットレポート', 'pirep airep パイレップ', 'qgma98 fbjp'],
  ['Emagrams', 'エマグラム', 'emagram skew-t tephigram hodograph ホドグラフ 状態曲線', 'axjp140'],
  ['Terminal-area SIGWX', '狭域悪天予想図', '狭域 狭域悪天', 'fb??39'],
  ['Other models', 'ほかの数値予報モデル', 'ecmwf gfs msm lfm ukmo メソモデル メソ 局地モデル 米軍 jtwc', 'fxfe*'],
  ['Pollen', '花粉', 'hay-fever 花粉症', ''],
  ['Air quality', '大気汚染', 'pm2.5 pollution smog aqi 光化学スモッグ', 'yellow-sand'],
  ['Space weather', '宇宙天気', 'aurora solar-flare オーロラ 太陽フレア 磁気嵐', ''],
]

const lacking = (subject: Subject, details?: Omit<Absent, 'name'>): Meaning => ({
  ...meaningOf(subject),
  absent: { name: both(subject[0], subject[1]), ...details },
})

export const SEASONAL = lacking(SEASONAL_OUTLOOKS, { page: PAGES.agency })

export const ABSENT: [Subject, Meaning][] = [
  ...HAZARDS.map((subject): [Subject, Meaning] => [subject, lacking(subject, { isHazard: true, page: PAGES.agency })]),
  ...AGENCY_PRODUCTS.map((subject): [Subject, Meaning] => [subject, lacking(subject, { page: PAGES.agency })]),
  ...OTHERS.map((subject): [Subject, Meaning] => [subject, lacking(subject)]),
]

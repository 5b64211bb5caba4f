// Where the guides' facts come from. The sentences are this project's own.
import { both, type Bilingual } from '../language'

export interface Reference {
  name: Bilingual
  /** Null for the sheets themselves. */
  address: string | null
}

const site =
  (publisher: Bilingual, root: string) =>
  (path: string, en: string, ja = en): Reference => ({
    name: both(`${publisher.en}: ${en}`, `${publisher.ja}「${ja}」`),
    address: root + path,
  })
const named = (name: string): Bilingual => both(name, name)

const agency = site(both('JMA', '気象庁'), 'https://')
const hbc = site(both('HBC', 'HBC北海道放送'), 'https://www.hbc.co.jp/pro-weather/')
const pilot = site(named('hikouki-pilot.com'), 'https://www.hikouki-pilot.com/')
const cukeplate = site(named('cukeplate.com'), 'https://cukeplate.com/')
const harenote = site(named('harenote.com'), 'https://harenote.com/glossary/')
const elsewhere = (publisher: string, address: string, en: string, ja = en): Reference =>
  site(named(publisher), '')(address, en, ja)

const WAVES = 'ds.data.jma.go.jp/gmd/kaiyou/db/wave/comment/chart'

export const REFERENCES = {
  sheet: { name: both('The legends and labels of real sheets', '実際の図の凡例と表記'), address: null },
  printed: {
    name: both('The legend that this app prints under the map', 'このアプリが図の下に付ける凡例'),
    address: null,
  },
  seaTemperature: agency(
    'ds.data.jma.go.jp/kaiyou/data/db/kaikyo/knowledge/sst.html',
    'sea surface temperature',
    '海面水温',
  ),
  asas: agency(
    'www.jma.go.jp/jma/kishou/know/kurashi/ASAS_kaisetu.html',
    'the Asia-Pacific analysis',
    'アジア太平洋域 実況天気図の説明',
  ),
  upper: agency('www.jma.go.jp/jma/kishou/know/kurashi/upper_map.html', 'upper-air charts', '高層天気図について'),
  coastal: agency(`${WAVES}/jp_example.html`, 'reading coastal wave charts', '沿岸波浪図の見かた'),
  coastalNotes: agency(
    'www.data.jma.go.jp/gmd/kaiyou/db/wave/comment/chart/coast.html',
    'AWJP and FWJP',
    '沿岸波浪実況図／24時間予想図の解説',
  ),
  ocean: agency(`${WAVES}/orefer.html`, 'reading ocean wave charts', '外洋波浪実況図／24時間予想図の見かた'),
  oceanNotes: agency(`${WAVES}/ocean.html`, 'AWPN and FWPN', '外洋波浪実況図／24時間予想図の解説'),
  airspace: agency(
    'www.jma.go.jp/jma/kishou/know/kouku/3_yohou/32_kuuiki/32_kuuiki.html',
    'weather information for airspace',
    '空域に関する気象情報',
  ),
  dust: agency('www.data.jma.go.jp/gmd/env/kosahp/4-6kosa.html', 'using yellow sand information', '黄砂情報の利用方法'),
  aupq35: hbc('AUPQ35-explanation.html', 'AUPQ35'),
  aupq78: hbc('AUPQ78-explanation.html', 'AUPQ78'),
  axfe578: hbc('AXFE578-explanation.html', 'AXFE578'),
  awjp: hbc('AWJP-explanation.html', 'AWJP'),
  aupa20: pilot('aupa20/', 'AUPA20'),
  advection: pilot('aupq78/', 'AUPQ78'),
  fcvx13: pilot('fcvx13/', 'FCVX13'),
  fbjp: pilot('fbjp/', 'FBJP'),
  fxjp106: pilot('fxjp106-112/', 'FXJP106/112'),
  lowLevel: pilot('low-bad-weather-forecast/', 'low-level SIGWX', '下層悪天予想図の見方'),
  aerodrome: pilot('aerodrome-sequential-forecast/', 'aerodrome sequential forecasts', '飛行場時系列予報・情報の見方'),
  aerodromeNotes: pilot(
    'weather-air-info-data-jpn-cmnt-aerodrome/',
    'the aerodrome commentary',
    '全国航空気象解説報（飛行場）について',
  ),
  airAnalysis: pilot('weather-maijitaikikaiseki/', 'the hourly analysis, its forerunner', '毎時大気解析の見方'),
  shortNotes: pilot('short-forecast/', 'the short-range commentary', '短期予報解説資料の見方'),
  fxfe502: cukeplate('fxfe502', 'FXFE502'),
  fxfe5782: cukeplate('fxfe5782', 'FXFE5782'),
  fxjp854: cukeplate('fxjp', 'FXJP854'),
  weekNotes: cukeplate('weekly', 'the weekly commentary', '週間天気予報解説資料の読み方'),
  analysedRain: harenote('analytical-rainfall', 'analysed rainfall', '解析雨量'),
  lightning: harenote('?p=1744', 'the lightning nowcast', '雷ナウキャスト'),
  rainColours: elsewhere(
    'wpcd.jp',
    'https://www.wpcd.jp/2014/12/vol9.html',
    'the colours of the rain forecast',
    '今後の雨雲の動きをインターネットで見る',
  ),
  rainUse: elsewhere(
    'tenki.jp',
    'https://tenki.jp/suppl/gureweather_46/2024/04/16/32436.html',
    'using the rain forecast',
    '降水短時間予報とは',
  ),
  axjp: elsewhere(
    'pluto.dti.ne.jp/~smuramat',
    'http://www.pluto.dti.ne.jp/~smuramat/weather/axjp',
    'AXJP130 and AXJP140',
    '高層断面図',
  ),
  lab: elsewhere(
    'bousai-wx-lab',
    'https://github.com/bousai-wx-lab/weather-chart-analysis-master',
    'Weather Chart Analysis Master',
    '天気図解析マスター',
  ),
  fbjp112: elsewhere(
    'action-bepilot.com',
    'https://action-bepilot.com/style/%e5%a4%a9%e6%b0%97%e5%9b%b3%e3%81%ae%e8%a6%8b%e6%96%b9%e2%91%a2fxjp-fbjp',
    'FXJP and FBJP',
    'FXJP・FBJP',
  ),
  highJet: elsewhere(
    'examcopilot.com',
    'https://www.examcopilot.com/subjects/meteorology/charts/s-w-c-jetstream',
    'jet streams on SIGWX charts',
    'SWC - Jetstream',
  ),
  highLevel: elsewhere(
    'biologyinsights.com',
    'https://biologyinsights.com/what-does-a-bold-green-line-indicate-on-a-sigwx-chart',
    'high-level SIGWX charts',
    'High-Level SIGWX',
  ),
} satisfies Record<string, Reference>

export type ReferenceId = keyof typeof REFERENCES

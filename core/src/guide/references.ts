// Where the guides' facts come from. The sentences are this project's own.
import { both, type Bilingual } from '../language'

export interface Reference {
  name: Bilingual
  /** Null for what is not a web page, such as the sheets themselves. */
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
const diary = site(named('Weather Learning Diary'), 'https://weatherlearning.hatenablog.jp/entry/')
const cfi = site(named('cfijapan.com'), 'http://cfijapan.com/study/html/')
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
  seaWarnings: agency('www.jma.go.jp/jma/kishou/know/kurashi/umiyoho.html', 'marine warnings', '海上警報・予報'),
  typhoonGrades: agency(
    'www.data.jma.go.jp/yoho/typhoon/position_table/format_csv.html',
    'the typhoon position table',
    '台風位置表フォーマット',
  ),
  lightningAction: agency(
    'www.jma.go.jp/jma/kishou/know/toppuu/thunder2-2.html',
    'reading the lightning nowcast',
    '雷ナウキャストの見方',
  ),
  models: agency(
    'www.jma.go.jp/jma/kishou/know/whitep/1-3-4.html',
    'its forecast models',
    '気象に関する数値予報モデルの種類',
  ),
  turbulenceTopics: agency(
    'www.data.jma.go.jp/haneda-airport/weather_topics/wt_turb.html',
    'Haneda Weather Topics on turbulence',
    '羽田空港WEATHER TOPICS 乱気流',
  ),
  taf: agency(
    'www.jma-net.go.jp/newchitose-airport/happyourei.html',
    'an example of an aerodrome forecast',
    '予報の発表例',
  ),
  fbjp112Note: {
    name: both(
      "JMA: a note in the Civil Aviation Bureau's newsletter No. 63",
      '気象庁の解説（航空局のニュースレター第63号）',
    ),
    address: null,
  },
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
  highCloud: cfi(
    'to199/html-to199/176b-H_SIGWX-CB.htm',
    'cumulonimbus on high-level SIGWX charts',
    'High-Level SIGWXのTSとCB',
  ),
  ceiling: cfi('to099/html-to035/029b-TAF-KMEM.htm', 'reading a TAF', 'TAF 飛行場予報'),
  jetBars: elsewhere(
    'studyflying.com',
    'https://studyflying.com/how-can-we-expect-encountering-jet-stream-from-reading-charts/',
    'jet streams on charts',
    'Jet streams on charts',
  ),
  windsAloft: elsewhere('Wikipedia', 'https://en.wikipedia.org/wiki/Winds_aloft', 'Winds aloft'),
  abbreviations: elsewhere(
    'homepage.eircom.net/~danelane2000',
    'http://homepage.eircom.net/~danelane2000/metABB.htm',
    'aviation weather abbreviations',
    '航空気象の略語',
  ),
  sigmetCode: elsewhere(
    'eulenandfriends.de',
    'https://forum.eulenandfriends.de/forum/user-post-list/2210-autotaf',
    'a SIGMET decoded, in German',
    'シグメットの解読例（ドイツ語）',
  ),
  weatherCodes: elsewhere(
    'good-news.jp',
    'http://good-news.jp/ssc/kisho_metar.html',
    'METAR and TAF weather codes',
    'METAR/TAF天気略語一覧',
  ),
  transverseBand: elsewhere(
    'dna-climate.org',
    'https://dna-climate.org/tag/%E3%82%B8%E3%82%A7%E3%83%83%E3%83%88%E6%B0%97%E6%B5%81/',
    'transverse bands',
    'トランスバースラインとは',
  ),
  wmoSymbols: elsewhere(
    'OGC MetOcean',
    'https://github.com/OGCMetOceanDWG/WorldWeatherSymbols',
    "the WMO's and ICAO's symbols",
    'World Weather Symbols',
  ),
  stationModel: elsewhere(
    'otenkikoala.whitesnow.jp',
    'http://otenkikoala.whitesnow.jp/homepage/w-wld1.htm',
    'the international station plot',
    '国際式天気図記入様式',
  ),
  stationPlaces: elsewhere(
    'Weblio',
    'https://www.weblio.jp/content/%E5%9C%B0%E7%82%B9%E3%81%94%E3%81%A8%E3%81%AE%E6%B0%97%E8%B1%A1%E8%A6%81%E7%B4%A0',
    "a station plot's items",
    '地点ごとの気象要素',
  ),
  presentWeather: diary('2023/11/24/103124', 'present and past weather', '現在天気・過去天気'),
  lowText: diary('2023/12/11/093732', 'lows and marine warnings', '天気図の中の低気圧と海上警報'),
  typhoonClasses: diary('2023/12/16/132327', 'typhoons on the chart', '天気図の中の台風'),
  typhoonText: elsewhere(
    'weatherw.com',
    'https://weatherw.com/test/63j-2-2/1-1',
    "an exam answer on a typhoon's text",
    '第63回 実技2の解説',
  ),
  slowMovement: elsewhere(
    'Weather Map',
    'https://nordot.app/938259567446343680',
    'slow and almost stationary',
    'ゆっくりとほとんど停滞の違い',
  ),
  strongWinds: elsewhere(
    'nippon.zaidan.info',
    'https://nippon.zaidan.info/seikabutsu/1999/00470/contents/031.htm',
    'JMA on the 24-hour forecast, 1999',
    '地上24時間予想図（FSAS）の改良',
  ),
  deepening: elsewhere(
    'kanchari.hatenablog.com',
    'https://kanchari.hatenablog.com/entry/2020/11/04/004731',
    'why a low deepens east of a trough',
    '西谷の時になぜ低気圧は発達するのか',
  ),
  snowGuides: elsewhere(
    'Weathernews',
    'https://news.biglobe.ne.jp/domestic/1208/wth_181208_9946211490.html',
    'cold air aloft and snow',
    '雪になる目安の上空の寒気の強さとは',
  ),
  coldAloft: elsewhere(
    'umikaisei.jp',
    'https://www.umikaisei.jp/news/surflegend/40148',
    'temperatures at 500 hPa',
    '高層天気図（500hPa）の提供',
  ),
  heightGuides: elsewhere(
    'harenote.com',
    'https://harenote.com/aupq35-500',
    'reading the 500 hPa chart',
    '500hPa高層天気図の見方',
  ),
  timeSeries: elsewhere(
    'yoho.jp',
    'https://www.yoho.jp/member/kisetu/mikata4.html',
    "the one-month outlook's time series",
    '各種時系列',
  ),
  significantWave: elsewhere(
    'Wikipedia',
    'https://ja.wikipedia.org/wiki/%E6%9C%89%E7%BE%A9%E6%B3%A2',
    'significant waves, in Japanese',
    '有義波',
  ),
  roughSeas: site(both('Cabinet Office', '内閣府'), 'https://www8.cao.go.jp/')(
    'koutu/taisaku/h29kou_haku/zenbun/genkyo/topics/topic_14.html',
    'white paper on transport, 2017',
    '平成29年交通安全白書',
  ),
} satisfies Record<string, Reference>

export type ReferenceId = keyof typeof REFERENCES

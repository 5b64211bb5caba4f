// The official pages that readers are sent to.
import { both, type Bilingual } from '../language'

const WWW = 'https://www.jma.go.jp'
const DATA = 'https://www.data.jma.go.jp'
const same = (address: string): Bilingual => both(address, address)
const mapPage = (view: string): Bilingual =>
  both(`${WWW}/bosai/map.html#${view}&lang=en`, `${WWW}/bosai/map.html#${view}`)

export const PAGES = {
  agency: same(`${WWW}/`),
  surface: same(`${WWW}/bosai/weather_map/`),
  upper: same(`${WWW}/bosai/numericmap/#type=upper`),
  numerical: same(`${WWW}/bosai/numericmap/`),
  wave: same(`${DATA}/waveinf/chart/awjp.html`),
  aviation: same(`${DATA}/airinfo/index.html`),
  noaa: same('https://aviationweather.gov/'),
  rain: same(`${WWW}/bosai/kaikotan/`),
  yellowSand: both(`${DATA}/env/kosa/fcst/en/`, `${DATA}/env/kosa/fcst/`),
  seaTemperature: same(`${DATA}/kaiyou/data/db/kaikyo/daily/sst_HQ.html`),
  satellite: mapPage('5/34.5/137/&elem=ir&contents=himawari'),
  radar: both(`${WWW}/bosai/en_nowc/`, `${WWW}/bosai/nowc/`),
  risk: both(`${WWW}/bosai/en_risk/`, `${WWW}/bosai/risk/`),
  typhoon: mapPage('contents=typhoon&elem=typhoon_all'),
  warnings: mapPage('contents=warning'),
  seaWarnings: same(`${WWW}/bosai/map.html#contents=seawarning`),
  seaForecast: same(`${WWW}/bosai/umimesh/`),
  seaIce: same(`${DATA}/kaikyou/seaice/tile/jp/index_anl.html`),
  waves: same(`${DATA}/waveinf/tile/jp/index.html`),
  currents: same(`${DATA}/kaikyou/kaikyou/tile/jp/index_subsanl.html`),
  windProfiler: same(`${WWW}/bosai/windprofiler/`),
  ashAdvisories: same(`${DATA}/vaac/data/vaac_list.html`),
}

/** Whether the in-app browser may show this address. */
export const isAgencyPage = (address: string): boolean =>
  [WWW, DATA].some((origin) => address === origin || address.startsWith(`${origin}/`))

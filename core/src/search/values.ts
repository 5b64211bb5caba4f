// Reads a value with its unit as the field and level on which readers look for it: −36 °C is a 500 hPa isotherm.
import { both, type Bilingual } from '../language'
import { weighByTargets, type Meaning } from './meaning'
import type { Pattern } from './pattern'
import { LOW_LEVEL } from './vocabulary'

const valueOf = (value: string, field: Bilingual, charts: string, level?: number): Meaning => ({
  label: both(`${value}: ${field.en}`, `${value}（${field.ja}）`),
  weigh: weighByTargets(charts),
  level,
})
const at = (level: number, { en, ja }: Bilingual): Bilingual => both(`${level} hPa ${en}`, `${level}hPaの${ja}`)

const TEMPERATURE = both('temperature', '気温')

function temperature(celsius: number): Meaning {
  const value = `${celsius} °C`.replace('-', '−')
  if (celsius <= -21) return valueOf(value, at(500, TEMPERATURE), 'aupq35 fxfe57* auxn50 fupa502', 500)
  const lower = 'aupq78 fxfe57* axfe578 feas* fxxn519'
  return valueOf(value, at(850, TEMPERATURE), celsius === 0 ? `${lower} ${LOW_LEVEL}` : lower, 850)
}

const equivalentPotential = (kelvin: number): Meaning =>
  valueOf(`${kelvin} K`, both('equivalent potential temperature', '相当温位'), 'fxjp854 #thetaE')

/** Each level, the greatest height in metres that is read on it, and its charts. */
const HEIGHTS: [level: number, upTo: number, charts: string][] = [
  [850, 2200, 'aupq78 fxfe57* axfe578 fxjp854'],
  [700, 4200, 'aupq78 fxfe57* axfe578'],
  [500, 6500, 'aupq35 axfe578 fxfe50? auxn50 feas* fupa502'],
  [400, 8000, 'fupa402'],
  [300, 9900, 'aupq35 aupn30 fupa302'],
  [250, 11_200, 'aupa25 fupa252'],
  [200, 13_000, 'aupa20'],
]
const HIGHEST_WAVE = 20

function inMetres(metres: number): Meaning | null {
  if (metres <= HIGHEST_WAVE) return valueOf(`${metres} m`, both('wave height', '波高'), 'awjp fwjp awpn fwpn')
  const [level, , charts] = HEIGHTS.find(([, upTo]) => metres <= upTo) ?? []
  if (!level || !charts || metres < 600) return null
  return valueOf(`${metres} m`, both(`near ${level} hPa`, `${level}hPa付近`), charts, level)
}

/** A typhoon's wind begins at 64 kt. Faster ones are mostly asked of the jet stream. */
const wind = (value: string, knots: number): Meaning =>
  knots > 65
    ? valueOf(value, both('winds aloft', '上空の風'), 'aupq35 aupa25 aupn30 aupa20 fbjp #jet')
    : valueOf(value, both('wind', '風'), 'asas fsas24 fsas48 fxfe50? sea-warnings aupq78 #wind')

const rain = (millimetres: string): Meaning =>
  valueOf(`${millimetres} mm`, both('rain', '降水量'), 'radar rain-* fxfe50?')

const DEGREES = '(?:°\\s*c?|c|度|degrees?(?: c(?:elsius)?)?|deg)'
const DASH = '[-−–‐]'
const below = ([degrees]: string[]): Meaning => temperature(-Number(degrees))

export const VALUES: Pattern[] = [
  [`(?<=${DASH})(\\d\\d?)\\s*${DEGREES}`, below],
  [`(?<=(?:^|[^a-z\\d])${DASH})(\\d\\d?)`, below],
  [`(?:minus|まいなす|氷点下|ー)\\s*(\\d\\d?)\\s*${DEGREES}?`, below],
  [`(?<!緯)(\\d\\d?)\\s*${DEGREES}`, ([degrees]) => temperature(Number(degrees))],
  ['(2[6-9]\\d|3[0-8]\\d)\\s*(?:k|kelvin|けるびん)', ([kelvin]) => equivalentPotential(Number(kelvin))],
  ['(\\d{1,3})\\s*(?:kts?|knots?|のっと)', ([knots]) => wind(`${knots} kt`, Number(knots))],
  ['(\\d{1,3})\\s*(?:m/s|めーとる毎秒)', ([speed]) => wind(`${speed} m/s`, 2 * Number(speed))],
  ['(?<=(?:風速|風|wind)\\s*)(\\d\\d?)\\s*(?:m|めーとる)', ([speed]) => wind(`${speed} m/s`, 2 * Number(speed))],
  ['(\\d{1,3})\\s*(?:mm|みり)', ([millimetres = '']) => rain(millimetres)],
  [
    '(\\d{1,2},?\\d{3}|\\d{1,3}(?:\\.\\d)?)\\s*(?:m|gpm|met(?:re|er)s?|めーとる)',
    ([metres = '']) => inMetres(Number(metres.replace(',', ''))),
  ],
  // The 500 hPa contours are drawn every 60 m, and are called by their number alone.
  ['(4[89]\\d0|5\\d\\d0)', ([metres]) => (Number(metres) % 60 === 0 ? inMetres(Number(metres)) : null)],
]

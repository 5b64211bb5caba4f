// The international symbols of a station plot, each set in the order in which the glossary names it.
import { both } from '../language'
import type { Figure, Mark } from './entry'
import { BLACK, filled, glyph, line, oval, RED, text, type Glyph } from './pens'

const together =
  (...glyphs: Glyph[]): Glyph =>
  (x, y) =>
    glyphs.flatMap((draw) => draw(x, y))
const moved =
  (draw: Glyph, across: number, down: number): Glyph =>
  (x, y) =>
    draw(x + across, y + down)
const solid =
  (path: string, fill = BLACK): Glyph =>
  (x, y) => [filled(`M${x} ${y}${path}`, fill)]

const RING = 'm-8 0a8 8 0 1 0 16 0a8 8 0 1 0 -16 0'
const circle = (...inside: Glyph[]): Glyph => together(glyph(RING), ...inside)
const UPRIGHT = glyph('m0 -8v16')
const QUARTER = solid('v-8a8 8 0 0 1 8 8z')
const HALF = solid('m0 -8a8 8 0 0 1 0 16z')

export const SKY = [
  circle(),
  circle(UPRIGHT),
  circle(QUARTER),
  circle(QUARTER, UPRIGHT),
  circle(HALF),
  circle(HALF, glyph('h-8')),
  circle(solid('v-8a8 8 0 1 1 -8 8z')),
  circle(solid(RING), solid('m-1 -7h2v14h-2z', '#ffffff')),
  circle(solid(RING)),
  circle(glyph('m-5.6 -5.6l11.2 11.2m0 -11.2l-11.2 11.2')),
  circle(glyph('m-7.5 -2.5h15m-15 5h15')),
] as const

export const TENDENCY = [
  glyph('m-7 7l9 -14l5 7'),
  glyph('m-8 7l8 -14h8'),
  glyph('m-7 7l14 -14'),
  glyph('m-8 0l5 7l11 -14'),
  glyph('m-8 0h16'),
  glyph('m-7 -7l9 14l5 -7'),
  glyph('m-8 -7l8 14h8'),
  glyph('m-7 -7l14 14'),
  glyph('m-8 0l5 -7l11 14'),
] as const

const DOME = 'h18a9 9 0 0 0 -18 0'
const TOWER = `m-9 7${DOME}m5 -8a4 4 0 1 1 8 0`
export const LOW_CLOUD = [
  glyph(`m-9 5${DOME}`),
  glyph(TOWER),
  glyph(`${TOWER}m-4 -4v9`),
  glyph('m-10 1h6a4 4 0 0 0 8 0h6m-3 0a7 7 0 0 0 -14 0'),
  glyph('m-9 -2h5a4 4 0 0 0 8 0h5'),
  glyph('m-10 0h20'),
  glyph('m-11 0h5m3.5 0h5m3.5 0h5'),
  glyph(`m-9 -9h5a4 4 0 0 0 8 0h5m-18 17${DOME}`),
  glyph(`m-9 8${DOME}m5 -8l-3 -7h14l-3 7`),
] as const

const CUP = 'a4.5 4.5 0 0 0 9 0'
export const MIDDLE_CLOUD = [
  glyph('m9 -5l-18 10h18'),
  glyph('m9 -5l-18 10h18m-12 0l12 -6.5'),
  glyph(`m-9 -2${CUP}${CUP}`),
  glyph(`m9 -7l-18 9${CUP}`),
  glyph(`m9 -7l-18 9${CUP}${CUP}`),
  glyph(`m-9 -7${CUP}${CUP}m-18 14a9 9 0 0 1 18 0`),
  glyph(`m9 -7l-18 9${CUP}${CUP}h-18`),
  glyph('m-5 8v-16a5 5 0 0 0 10 0v16'),
  glyph('m9 -8l-18 8a6.5 6.5 0 0 0 13 0m-10 -1.3a3.5 3.5 0 0 0 7 1.3'),
] as const

export const HIGH_CLOUD = [
  glyph('m-9 4h14a4 4 0 0 0 0 -8'),
  glyph('m-9 4h15a4 4 0 0 0 0 -8m-5 8a4 4 0 0 0 0 -8'),
  glyph('m-9 -7h14a4 4 0 0 1 0 8q-4 0 -4 6'),
  glyph('m-9 7l16 -9a3.5 3.5 0 0 0 -4 -6'),
  glyph('m9 4h-18l5 -3a2.5 2.5 0 0 0 -2 -5'),
  glyph('m0 8h-9l16 -10a3.5 3.5 0 0 0 -4 -6'),
  glyph('m-6 -4a2.5 2.5 0 0 1 2 5l-5 3h18l-5 -3a2.5 2.5 0 0 1 2 -5'),
  glyph('m-9 4h18l-5 -3a2.5 2.5 0 0 1 2 -5'),
  glyph(`m2 -9a3 3 0 0 1 3 5l-14 8${CUP}${CUP}`),
] as const

const RAIN = solid('m-2 0a2 2 0 1 0 4 0a2 2 0 1 0 -4 0')
const DRIZZLE = together(RAIN, glyph('m2 0q0 4 -3 5'))
const SNOW = glyph('m-3.5 0h7m-5.3 -3l3.6 6m0 -6l-3.6 6')
const ICE_PELLETS = together(glyph('m0 -9l9 16h-18z'), moved(RAIN, 0, 2))

const at = (draw: Glyph, ...places: [number, number][]): Glyph =>
  together(...places.map(([across, down]) => moved(draw, across, down)))
const sideBySide = (draw: Glyph): Glyph => at(draw, [-4.5, 0], [4.5, 0])
const inATriangle = (draw: Glyph): Glyph => at(draw, [0, -4], [-5, 4], [5, 4])
const inADiamond = (draw: Glyph): Glyph => at(draw, [0, -7], [-7, 0], [7, 0], [0, 7])

export const STEADY_FALL = [
  RAIN,
  sideBySide(RAIN),
  at(RAIN, [0, -4], [0, 4]),
  inATriangle(RAIN),
  at(RAIN, [0, -7], [0, 0], [0, 7]),
  inADiamond(RAIN),
  SNOW,
  sideBySide(SNOW),
  inATriangle(SNOW),
  inADiamond(SNOW),
  sideBySide(DRIZZLE),
  together(moved(RAIN, 0, -5), moved(SNOW, 0, 4)),
  together(glyph('m-11 1a5.5 5.5 0 1 1 11 -1a5.5 5.5 0 1 0 11 -1'), moved(RAIN, -5.5, 0)),
  ICE_PELLETS,
] as const

const SHOWER = glyph('m-5.5 -1h11l-5.5 12z')
const HEAVY_SHOWER = together(SHOWER, glyph('m-4 2h8'))
const PELLET = 'm0 -3l3.5 6h-7z'
const THUNDER = glyph('m-6 11v-14h11l-5 7l6 7m-3.5 0h3.5v-3.5')
const above = (falling: Glyph, base: Glyph): Glyph => together(moved(falling, 0, -7), base)

export const SHOWERS = [
  above(RAIN, SHOWER),
  above(RAIN, HEAVY_SHOWER),
  above(at(RAIN, [0, 1], [0, -5]), SHOWER),
  above(SNOW, SHOWER),
  above(SNOW, HEAVY_SHOWER),
  above(glyph(PELLET), SHOWER),
  above(solid(PELLET), SHOWER),
  glyph('m4 -8l-8 8l8 8m-3.5 0h3.5v-3.5'),
  moved(THUNDER, 0, -3),
  above(RAIN, THUNDER),
] as const

const FOG = glyph('m-8 -5h16m-16 5h16m-16 5h16')
const DUST = glyph('m5 -5c-3 -6 -12 -2 -9 3s12 4 8 9c-2 2 -7 2 -9 -2')
const BLOWN = glyph('m-9 0h19l-3 -2v4l3 -2')

export const OBSCURED = [
  glyph('m-8 -2.5h16m-16 5h16'),
  FOG,
  glyph('m-8 -5h6m4 0h6m-16 5h16m-16 5h16'),
  together(FOG, glyph('m-11 -5v10')),
  glyph('m0 0a4 4 0 1 0 -8 0a4 4 0 1 0 8 0a4 4 0 1 0 8 0a4 4 0 1 0 -8 0'),
  glyph('m-8 9v-15q2 -4 4 0t4 0t4 0t4 0'),
  DUST,
  together(DUST, BLOWN),
  together(BLOWN, glyph('m0 9v-18l-2 3h4l-2 -3')),
] as const

export const PAST_WEATHER = [
  FOG,
  DRIZZLE,
  RAIN,
  SNOW,
  moved(SHOWER, 0, -5),
  moved(THUNDER, 0, -3),
  together(moved(SNOW, -7, -3), glyph('m3 -9l-6 18'), moved(glyph(PELLET), 7, 3)),
  glyph('m-7 3a7 7 0 0 1 14 0'),
  glyph('m-5 -8v16m5 -16v16m5 -16v16'),
] as const

/** A part's letter, with a line from it to the part. */
const pointer = (letter: string, x: number, y: number, toward: string): Mark[] => [
  text(letter, x, y, 12, RED),
  line(toward, 0.6, RED),
]

export const STATION_PLOT_FIGURE: Figure = {
  size: { width: 240, height: 160 },
  marks: [
    filled(oval(110, 84, 8), BLACK),
    line('M110 84L156 38l15 5M150 44l8 2.7', 1.3),
    text('12', 82, 70, 15),
    ...STEADY_FALL[1](84, 86),
    ...MIDDLE_CLOUD[1](108, 58),
    ...HIGH_CLOUD[0](108, 38),
    text('−14', 138, 90, 15),
    ...TENDENCY[7](164, 84),
    ...LOW_CLOUD[6](104, 108),
    text('6', 124, 113, 15),
    ...RAIN(146, 108),
    ...pointer('a', 56, 128, 'M62 119L103 90'),
    ...pointer('b', 200, 34, 'M193 31L174 39'),
    ...pointer('c', 34, 62, 'M41 59L70 64'),
    ...pointer('d', 34, 91, 'M41 86H73'),
    ...pointer('e', 206, 66, 'M199 63L148 77'),
    ...pointer('f', 206, 92, 'M199 87H175'),
    ...pointer('g', 186, 130, 'M179 124L152 111'),
    ...pointer('h', 96, 148, 'M97 136L102 113'),
    ...pointer('i', 132, 148, 'M131 136L126 117'),
    ...pointer('j', 54, 36, 'M63 35L102 54'),
    ...pointer('k', 92, 18, 'M98 21L106 33'),
  ],
  parts: [
    both('Cloud amount: overcast', '全雲量：8分の8'),
    both('Wind: from the north-east at 15 kt', '風：北東の風15ノット'),
    both('Temperature: 12 °C', '気温：12℃'),
    both('Present weather: light, continuous rain', '現在天気：止み間のない弱い雨'),
    both('Pressure change in three hours: down 1.4 hPa', '前3時間の気圧変化量：1.4hPaの下降'),
    both('How the pressure went: it fell', '気圧変化傾向：下降'),
    both('Past weather: rain', '過去天気：雨'),
    both('Low cloud: ragged stratus of bad weather', '下層雲：悪天時の層雲の断片'),
    both('Amount of low cloud: 6/8', '下層雲の雲量：8分の6'),
    both('Middle cloud: thick altostratus or nimbostratus', '中層雲：不透明の高層雲か乱層雲'),
    both('High cloud: cirrus', '上層雲：巻雲'),
  ],
}

// The key to the cross-sections along 130°E and 140°E.
import type { SoundingSectionElement } from '../catalogue/elements'
import { both } from '../language'
import type { KeyEntry } from './entry'
import { contours, dashed, line, oval, text } from './pens'

export const SOUNDING_SECTION_KEY: Record<SoundingSectionElement, KeyEntry> = {
  potentialTemperature: {
    name: both('Potential temperature', '等温位線'),
    text: both('Bold solid lines every 5 K.', '5Kごとの太い実線です。'),
    words: ['ISENTROPES', 'THICK SOLID LINES', '温位', 'おんい'],
    swatch: contours('320', line, 2),
    from: ['sheet', 'axjp'],
  },
  sectionIsotherms: {
    name: both('Isotherms', '等温線'),
    text: both('Thin solid lines every 5 °C.', '5℃ごとの細い実線です。'),
    words: ['ISOTHERMS', 'THIN SOLID LINES'],
    swatch: contours('-40', line, 0.6),
    from: ['sheet', 'axjp'],
  },
  sectionIsotachs: {
    name: both('Isotachs', '等風速線'),
    text: both('Bold dashed lines every 20 kt.', '20ノットごとの太い破線です。'),
    words: ['ISOTACHS', 'THICK BROKEN LINES'],
    swatch: contours('100', dashed, 2),
    from: ['sheet', 'axjp'],
  },
  tropopauseStars: {
    name: both('Tropopause', '圏界面'),
    text: both('Open six-pointed stars mark its height.', '白抜きの六角の星で高さを示します。'),
    words: ['TROPOPAUSE LEVEL', 'star', '星印', 'けんかいめん'],
    swatch: [line([14, 32, 50].map((x) => `M${x} 15l6 11h-12ZM${x} 30l6 -11h-12Z`).join(''))],
    from: ['sheet', 'axjp'],
  },
  maximumWindLevel: {
    name: both('Level of maximum wind', '最大風速面'),
    text: both(
      'A star of three crossed strokes marks the height of the strongest wind over a station.',
      '3本の線を交差させた星印は、その地点で風が最も強い高さです。',
    ),
    words: ['MAX WIND LEVEL', 'asterisk', 'star', '星印'],
    swatch: [line('M22 22h20M25 15l14 14M39 15l-14 14', 1.3)],
    from: ['sheet'],
  },
  sectionSoundings: {
    name: both('Soundings', '高層観測値'),
    text: both(
      'Each upright line is a station, named with its five-digit number at the foot. Beside it, the first figure is the temperature and the second the dew-point depression, in °C.',
      '縦の線は観測地点で、下に5桁の地点番号と地点名があります。線のそばの数字は、左が気温、右が湿数（℃）です。',
    ),
    words: ['PLOTTED VALUES', 'STATION', 'TATENO', '館野', '地点番号'],
    swatch: [line('M14 4V40', 0.7), text('-16.3  5', 39, 18, 9), text('-13.1  4', 39, 33, 9)],
    from: ['sheet'],
  },
  sectionSurfaceReports: {
    name: both('Surface reports', '地上の観測値'),
    text: both(
      'The row SYNOP DATA has a station plot for each station. Temperature is at the upper left and dew point at the lower left. The upper right is the pressure in tenths without its hundreds: 204 is 1020.4 hPa.',
      'SYNOP DATAの行は各地点の地上観測です。左上が気温、左下が露点温度です。右上は海面気圧の下3桁（0.1hPa単位）で、204は1020.4hPaです。',
    ),
    words: ['SYNOP DATA', '露点温度', 'dew point'],
    swatch: [
      line(oval(30, 24, 5)),
      text('13', 16, 16, 9),
      text('5', 18, 38, 9),
      text('204', 46, 16, 9),
      text('+02', 48, 28, 9),
    ],
    from: ['sheet', 'stationPlaces'],
  },
  sectionScales: {
    name: both('Scales of a section', '断面図の目盛り'),
    text: both(
      "Height runs upwards, in hPa and in the standard atmosphere's km and thousands of feet, from mean sea level (MSL). The straight lines are only a grid. Barbs point as on a map, with north at the top, whichever way the section runs.",
      '縦軸は気圧（hPa）と、標準大気での平均海面（MSL）からの高さ（km、1,000ft単位）です。まっすぐな縦横の線は目盛り線です。矢羽は、断面の向きにかかわらず、地図と同じく上を北として描かれます。',
    ),
    words: ['STANDARD ATMOSPHERE', 'CROSS SECTION CHART', 'X1000 FT', 'LAT (N)', '標準大気'],
    swatch: [line('M30 4V40M26 12H60M26 32H60', 0.7), text('300', 14, 15, 9), text('500', 14, 35, 9)],
    from: ['sheet'],
  },
}

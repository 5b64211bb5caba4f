// The key to the airway sections and the 30-minute analysis.
import type { AirSectionElement } from '../catalogue/elements'
import { both } from '../language'
import type { KeyEntry } from './entry'
import { contours, dashed, filled, line, oval, RED, SCALLOPS, text } from './pens'

const OCHRE = '#b88a00'

export const AIR_SECTION_KEY: Record<AirSectionElement, KeyEntry> = {
  airwayThetaE: {
    name: both('Equivalent potential temperature', '相当温位'),
    text: both('Bold solid lines every 5 K.', '5Kごとの太い実線です。'),
    words: ['EQV.P.T.', 'THICK SOLID LINES'],
    swatch: contours('330', line, 1.8),
    from: ['sheet'],
  },
  airwayIsotherms: {
    name: both('Isotherms', '等温線'),
    text: both('Thin solid lines, in °C.', '細い実線で、単位は℃です。'),
    words: ['THIN SOLID LINES'],
    swatch: contours('-40', line, 0.6),
    from: ['sheet'],
  },
  airwayIsotachs: {
    name: both('Isotachs', '等風速線'),
    text: both('Thin dashed lines every 20 kt.', '20ノットごとの細い破線です。'),
    words: ['ISO TACHS', 'THIN BROKEN LINES'],
    swatch: contours('120', dashed),
    from: ['sheet'],
  },
  airwayShear: {
    name: both('Vertical wind shear', '鉛直シアー'),
    text: both('Bold dashed lines, from 6 upwards in steps of 3.', '太い破線で、6から3ごとに描きます。'),
    words: ['WIND SHEAR', 'THICK BROKEN LINES', 'VWS'],
    swatch: [dashed(oval(32, 22, 27, 14), 2.2), text('12', 32, 26)],
    from: ['sheet', 'fxjp106'],
  },
  airwayMoisture: {
    name: both('Moist layers', '湿域'),
    text: both(
      'A scalloped line edges air whose dew-point depression is under 3 °C, with its bumps bulging away from the moist side. Cloud can lie outside it too.',
      '湿数3℃未満の領域を波形の線で示します。丸いふくらみは湿域の外側を向きます。その外側にも雲があることがあります。',
    ),
    words: ['SCALLOP LINES', 'T-TD < 3 DEG', 'scallops', '波形の線'],
    swatch: [line(SCALLOPS, 1.6)],
    from: ['sheet', 'fxjp106'],
  },
  analysedShear: {
    name: both('Vertical wind shear', '鉛直シアー（VWS）'),
    text: both(
      'Ochre lines every 3 kt per 1,000 ft from 6, shaded ever more densely from 12.',
      '黄土色の線で6ノット／1,000ftから3ごとに示し、12以上は値が大きいほど濃く塗ります。',
    ),
    words: ['VWS', 'kt/1000ft', 'えんちょくしあー'],
    swatch: [line(oval(32, 22, 26, 15), 1.6, OCHRE), filled(oval(32, 22, 12, 6), OCHRE)],
    from: ['sheet'],
  },
  analysedIsotachs: {
    name: both('Isotachs', '等風速線'),
    text: both(
      'Pale blue lines, in knots, bold and numbered every 30 kt.',
      '薄い青の線で、30ノットごとに太線にして値を記入します。',
    ),
    words: ['ISTAC'],
    swatch: contours('30', line, 1.1, '#5a5ae6'),
    from: ['sheet'],
  },
  analysedIsotherms: {
    name: both('Isotherms', '等温線'),
    text: both(
      'Pale red lines every 5 °C, bold and numbered every 20 °C.',
      '5℃ごとの薄い赤の線で、20℃ごとに太線にして値を記入します。',
    ),
    swatch: contours('-20', line, 1.1, '#e04848'),
    from: ['sheet'],
  },
  analysedTropopause: {
    name: both('Tropopause', '圏界面（TRP）'),
    text: both('Red dots.', '赤い点で示します。'),
    words: ['TRP', 'red dots'],
    swatch: [filled(oval(14, 25, 2.5) + oval(32, 22, 2.5) + oval(50, 18, 2.5), RED)],
    from: ['sheet'],
  },
  analysedLevel: {
    name: both('Isotherms', '等温線'),
    text: both(
      'Pale red lines give the temperature at the flight level in the caption, bold and numbered every 10 °C. The bold blue lines are coasts.',
      '表題の飛行高度の気温を薄い赤の線で示し、10℃ごとに太線にして値を記入します。太い青の線は海岸線です。',
    ),
    swatch: contours('-40', line, 1.4, '#f07878'),
    from: ['sheet'],
  },
}

// The scales and small maps of the aviation sections.
import { both } from '../../language'
import type { Term } from '../entry'
import { line, square, text } from '../pens'

export const AIR_SECTION_TERMS: Record<string, Term> = {
  sectionRoute: {
    name: both('The line of the section', '断面の位置'),
    text: both(
      'The small map shows where the section is cut. The places or latitudes along the foot of the section are points on that line. On the airway forecast, the small map also has the surface isobars, in hPa.',
      '小さな地図の線が断面の位置です。断面の下に並ぶ地名や緯度は、その線上の地点です。航空路の予想断面図では、この地図に地上の等圧線（hPa）も描かれます。',
    ),
    words: ['inset map', 'ISIGAKI'],
    swatch: [line(square(6, 8, 52, 28), 0.7), line('M12 30L28 22L38 24L52 13', 1.8, '#22bb22')],
    on: ['airwayShear', 'analysedTropopause'],
    from: ['sheet', 'fxjp106'],
  },
  analysedScales: {
    name: both('Scales of the analysed section', '解析断面図の目盛り'),
    text: both(
      'Flight levels are on the left and pressure on the right, and the straight black lines are a grid. Barbs point as on a map, with north at the top, whichever way the section runs.',
      '左の目盛りはFL、右は気圧で、黒い直線は目盛り線です。矢羽は、断面の向きにかかわらず、地図と同じく上を北として描かれます。',
    ),
    swatch: [line('M30 4V40M26 12H60M26 32H60', 0.7), text('330', 14, 15, 9), text('290', 14, 35, 9)],
    on: ['analysedTropopause'],
    from: ['sheet'],
  },
}

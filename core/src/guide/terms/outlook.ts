// The terms of the outlooks.
import { both } from '../../language'
import type { Term } from '../entry'
import { line, printed } from '../pens'

export const OUTLOOK_TERMS: Record<string, Term> = {
  anomaly: {
    name: both('Anomaly', '平年偏差'),
    text: both(
      'The departure from the normal for the time of year. A + or − on a map marks a local highest or lowest value of it.',
      'その時期の平年値からの差です。図中の＋と−は、偏差の極大と極小の位置です。',
    ),
    words: ['ANOMALY', '偏差', 'へんさ', 'へいねんへんさ'],
    swatch: printed('+  −'),
    on: ['heightAnomaly', 'fiveDayAnomaly', 'velocityPotential'],
    from: ['sheet'],
  },
  ensemble: {
    name: both('Ensemble and members', 'アンサンブルとメンバー'),
    text: both(
      'The model is run many times from slightly different starts. Each run is a member, and the maps show their mean or their scatter.',
      '少しずつ異なる初期値で、数値予報を何通りも計算します。個々の予報がメンバーで、図はその平均やばらつきを示します。',
    ),
    words: ['ENSEMBLE PREDICTION CHART', 'ensemble', 'member', 'アンサンブル', 'メンバー'],
    swatch: [line('M6 22L58 6M6 22L58 15M6 22L58 27M6 22L58 38', 0.8)],
    on: ['meanPressure', 'clusterHeights', 'temperatureSeries', 'spread'],
    from: ['fcvx13', 'models'],
  },
}

// The terms of the wave charts.
import { both } from '../../language'
import type { Term } from '../entry'
import { line } from '../pens'

export const WAVE_TERMS: Record<string, Term> = {
  significantHeight: {
    name: both('Significant wave height', '有義波高'),
    text: both(
      'The mean height of the highest third of the waves. About one wave in 100 is 1.5 times as high, and one in 1,000 nearly twice.',
      '高いほうから3分の1の波の平均の高さです。100波に1波は約1.5倍、1,000波に1波は2倍近い高さになります。',
    ),
    words: ['ゆうぎはこう', '有義波'],
    swatch: [line('M3 28q4 -10 8 0t8 0q5 -36 10 0q4 12 8 0t8 0t8 0t8 0', 1.2)],
    on: ['coastalWaveHeights', 'oceanWaveHeights'],
    from: ['coastal', 'significantWave'],
  },
}

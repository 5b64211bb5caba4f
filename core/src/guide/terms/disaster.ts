// The terms of the disaster-prevention sheets.
import { both } from '../../language'
import type { Term } from '../entry'
import { PROSE } from '../pens'

export const DISASTER_TERMS: Record<string, Term> = {
  ashConditions: {
    name: both('The text above the maps', '冒頭の本文'),
    text: both(
      "It gives the volcanic alert level, the plume height above the crater's rim that the maps assume, and what to do. 定時 in the title is a scheduled forecast, issued whether or not there is an eruption.",
      '噴火警戒レベル、予想の前提とした火口縁上の噴煙の高さ、とるべき行動が書かれています。表題の「定時」は、噴火の有無にかかわらず発表される予報です。',
    ),
    words: ['噴火警戒レベル', '火口縁上', '定時', '噴煙'],
    swatch: PROSE,
    on: ['ashArea'],
    from: ['sheet'],
  },
}

// The charts that cover a place.
import type { ChartDef } from '../catalogue/chart'
import { both, type Bilingual } from '../language'
import { PLACES, type NamedPlace } from '../places/gazetteer'
import type { Meaning } from './meaning'

export const wordsOf = ({ shortNames, aliases }: NamedPlace): string[] => [shortNames.en, shortNames.ja, ...aliases]

const PREFECTURE_OF = new Map(PLACES.map(({ shortNames, prefecture }) => [shortNames.ja, prefecture.ja]))

const within = (place: Bilingual, wider: Bilingual): Bilingual =>
  place.ja === wider.ja ? place : both(`${place.en}, in ${wider.en}`, `${place.ja}（${wider.ja}）`)

/** From the place's own aerodrome out to the charts of all Japan. */
export function meaningsOf({ shortNames: names, servedBy, prefecture, region }: NamedPlace): Meaning[] {
  function own({ id, place }: ChartDef): number {
    if (place?.kind === 'route') return place.names.ja.includes(names.ja) ? 0.6 : 0
    if (place?.kind !== 'aerodrome') return id === 'ashfall-sakurajima' && names.en === 'Kagoshima' ? 0.6 : 0
    const rank = servedBy.indexOf(place.id.toUpperCase())
    return rank < 0 ? 0 : 1 - rank / 200
  }
  function inPrefecture({ place }: ChartDef): number {
    if (!place || place.kind === 'region' || PREFECTURE_OF.get(place.names.ja) !== prefecture.ja) return 0
    return place.kind === 'prefecture' ? 0.92 : 0.8
  }
  return [
    { label: names, weigh: own },
    { label: within(names, prefecture), weigh: inPrefecture },
    { label: within(names, region.names), weigh: ({ code }) => (code?.startsWith(region.code) ? 0.85 : 0) },
    {
      label: both(`Covers ${names.en}`, `${names.ja}を含む範囲`),
      isBackdrop: true,
      weigh: ({ place }) => (place ? 0 : 0.3),
    },
  ]
}

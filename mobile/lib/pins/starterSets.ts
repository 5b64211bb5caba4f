// Ready-made sets, which can be added at any time.
import { areaAround, JAPAN, surfaceChartsFor, type ChartDef } from '@chart-viewer/core'
import { flightCharts, type Location } from '@chart-viewer/core/places'
import type { SharedSet } from '@chart-viewer/core/setLink'

import type { Words } from '@/lib/i18n/language'

export const STARTERS = ['today', 'exam', 'sea', 'air', 'week'] as const
export type Starter = (typeof STARTERS)[number]

const FIXED_KEYS = {
  today: 'asas fsas24 fsas48 rain-past-1h',
  // In the order of study: analyses from the ground up, the model, and then the forecaster's own conclusions.
  exam: 'asas aupq78 aupq78@700 aupq35 aupq35@300 axfe578 axfe578@850 fxfe502 fxfe502@500 fxfe5782 fxfe5782@500 fxjp854 fsas24 fsas48 commentary-short',
  week: 'commentary-week fsas48 fefe19 fzcx50 fxxn519',
}
export type FixedStarter = keyof typeof FIXED_KEYS

const idsOf = (charts: ChartDef[]): string[] => charts.map(({ id }) => id)

export const fixedStarter = (starter: FixedStarter, { t }: Words): SharedSet => ({
  name: t(`pins.starter.${starter}`),
  keys: FIXED_KEYS[starter].split(' '),
  place: JAPAN,
})

export const VOYAGE_DAYS = [1, 2, 3, 5, 7, 9, 14]

/** The sea warnings come fourth, so that the free plan has room for them. */
export function voyageStarter(days: number, { t }: Words): SharedSet {
  const surface = idsOf(surfaceChartsFor(days))
  const sea = 'awjp fwjp awpn fwpn sea-temperature'.split(' ')
  return {
    name: t('pins.starter.sea'),
    keys: [...surface.slice(0, 3), 'sea-warnings', 'typhoon', ...surface.slice(3), ...sea],
    place: JAPAN,
  }
}

export function flightStarter(from: Location, to: Location): SharedSet {
  const { forecasts, regions, sections } = flightCharts(from, to)
  return {
    name: [from, to].map(({ icao, shortNames }) => icao ?? shortNames.en).join('–'),
    keys: ['spas', 'fsas24-japan', 'lightning', 'fbjp', ...idsOf([...forecasts, ...regions, ...sections]), 'qyya83'],
    place: areaAround(from, to),
  }
}

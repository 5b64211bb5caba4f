// Sets of charts offered to an empty Home.
import { isLocked, verdictOn, withAccess } from '@/lib/plan/access'

import { addPin } from './changes'

export const STARTER_SETS = {
  exam: [
    'asas',
    'fsas24',
    'fsas48',
    'commentary-short',
    'aupq35',
    'aupq78',
    'axfe578',
    'fxfe502',
    'fxfe5782',
    'fxjp854',
  ],
  sea: ['asas', 'fsas24', 'fsas48', 'sea-temperature', 'awjp', 'fwjp', 'awpn', 'fwpn'],
  air: ['spas', 'fsas24-japan', 'lightning', 'fbjp', 'fxjp106', 'aupq35', 'qyya83'],
  week: ['commentary-week', 'fsas48', 'fefe19', 'fzcx50', 'fxxn519'],
}
export type StarterSet = keyof typeof STARTER_SETS

export const openChartsOf = (set: StarterSet): string[] => STARTER_SETS[set].filter((chartId) => !isLocked(chartId))

export const pinCharts = (chartIds: string[]): void => chartIds.forEach(addPin)

export function pinWholeSet(set: StarterSet): void {
  const chartIds = STARTER_SETS[set]
  const refused = chartIds.find((chartId) => !verdictOn({ action: 'pin', chartId }).allowed)
  if (refused) withAccess({ action: 'pin', chartId: refused }, () => pinCharts(chartIds))
  else pinCharts(chartIds)
}

// Which real sheet each chart's key was read from.
import { CHARTS } from '../catalogue'
import type { ChartDef } from '../catalogue/chart'

/** The charts whose keys were read beside a real sheet of their own. docs/guides.md lists them too. */
const READ = `
  spas asas fsas24 fsas48 fsas24-japan fsas48-japan
  aupa20 aupa25 aupn30 aupq35 aupq78 auxn50 axfe578 axjp140 feas50
  fxfe502 fxfe504 fxfe507 fxfe5782 fxfe5784 fxfe577 fxjp854 feas502 feas526 fupa252 fupa302 fupa402 fupa502
  fefe19 fzcx50 fxxn519 fcvx11 fcvx12 fcvx13 fcvx14 fcvx15 fcvx21 fcvx22 fcvx23 fcvx24
  fbjp fxjp106 fbtk06 fbos39 fbsn39 lsigp-204 qyya82 qyya83 qgma98 qmcd98-rjfk qmcd98-rjss adjh01-rjcc
  wanlf105 wanlf135 wanlc105 wanlc152 commentary-short ashfall-sakurajima
`.split(/\s+/)

const keyName = ({ panels }: ChartDef): string => [...new Set(panels.flatMap(({ elements }) => elements))].sort().join()

/** The chart itself, or else a sister chart with the very same key, or null where there was no sheet to read. */
export function sheetReadFor(chart: ChartDef): ChartDef | null {
  if (READ.includes(chart.id)) return chart
  const sisters = CHARTS.filter((other) => READ.includes(other.id) && keyName(other) === keyName(chart))
  return sisters.find(({ member }) => member?.series.id === chart.member?.series.id) ?? sisters[0] ?? null
}

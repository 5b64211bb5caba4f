// What one panel shows, and how a sheet's panels are put together from that.
import { both, type Bilingual } from '../language'
import type { Level, Panel } from './chart'
import type { Element } from './elements'

/** A panel, before it has a place on a page. */
export type Plot = Omit<Panel, 'box' | 'tileBox' | 'frame'>

/** A map of one level, named after it. */
export function levelPlot(level: number, shows: Bilingual, elements: Element[]): Plot {
  const tag = both(`${level} hPa`, `${level}hPa`)
  const title = both(`${tag.en} ${shows.en}`, `${tag.ja} ${shows.ja}`)
  return { id: `${level}`, label: both(`${level}`, `${level}`), tag, title, levels: [level], elements, leadHours: 0 }
}

/** A panel with no lead time of its own. */
export const plot = (
  id: string,
  tag: Bilingual,
  title: Bilingual,
  elements: Element[],
  levels: Level[] = [],
): Plot => ({
  id,
  label: tag,
  tag,
  title,
  levels,
  elements,
  leadHours: null,
})

/** Each plot at each lead time in turn. A chip names only what sets its panel apart. */
export const atLeads = (plots: Plot[], leads: number[]): Plot[] =>
  plots.flatMap((each) =>
    leads.map((leadHours) => {
      if (leads.length === 1) return { ...each, leadHours }
      const named = (label: string): string => `${plots.length > 1 ? `${label} ` : ''}T=${leadHours}`
      return {
        ...each,
        id: `${each.id}-${leadHours}`,
        label: both(named(each.label.en), named(each.label.ja)),
        leadHours,
      }
    }),
  )

export const VORTICITY: Plot = {
  ...levelPlot(500, both('height and vorticity', '高度・渦度'), [
    'heights60',
    'vorticity',
    'vorticityEvery40',
    'highGround',
  ]),
  tag: both('500 vort.', '500 渦度'),
}

export const ASCENT: Plot = {
  ...plot(
    '850',
    both('850 temp.', '850 気温'),
    both('850 hPa temperature and wind, 700 hPa ascent', '850hPa 気温・風、700hPa 鉛直流'),
    ['isotherms850', 'warmAndCold', 'barbs', 'ascent', 'highGround'],
    [850, 700],
  ),
  label: both('850', '850'),
}

/** The upper and lower maps of a FEAS sheet. Their lines differ from those of the Far East sheets. */
export const ASIA_MODEL_MAPS: Plot[] = [
  { ...VORTICITY, elements: ['heights60', 'vorticity', 'vorticityEvery20', 'highGround'] },
  plot(
    'surface',
    both('Surface·850', '地上・850'),
    both('Surface pressure, 850 hPa temperature', '地上気圧、850hPa 気温'),
    ['modelIsobars', 'dashedIsotherms850', 'warmAndCold', 'highGround'],
    ['surface', 850],
  ),
]

// Which forecast area a station stands in: by the towns' boxes, and by their outlines where the boxes disagree.
import { DAY } from '@chart-viewer/core'
import { distanceKm, type Position } from '@chart-viewer/core/weather'
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon'
import * as z from 'zod/mini'

import { nullIfUnpublished } from '../errors'
import { BOSAI } from '../upstream/hosts'
import { keptFor } from '../upstream/kept'
import { invalidSource, type Upstream } from '../upstream/upstream'

const COMMON = `${BOSAI}/common/const`

// Codes go into addresses, so they are digits and nothing else.
const code = z.string().check(z.regex(/^\d+$/))
const pair = z.tuple([z.number(), z.number()])
const boxesSchema = z.record(code, z.object({ ne: pair, sw: pair, parent: z.optional(code) }))
const level = z.record(z.string(), z.object({ parent: code }))
const treeSchema = z.object({ class10s: level, class15s: level, class20s: level })

const rings = z.array(z.array(z.array(z.number())))
const geometrySchema = z.union([
  z.object({ type: z.literal('Polygon'), coordinates: rings }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings) }),
])
const outlineSchema = z.object({ features: z.array(z.object({ geometry: geometrySchema })) })

export interface Area {
  area: string
  office: string
}
interface Town extends Area {
  code: string
  ne: [number, number]
  sw: [number, number]
}

const isInBox = ({ lat, lon }: Position, { ne, sw }: Town): boolean =>
  lat >= sw[0] && lat <= ne[0] && lon >= sw[1] && lon <= ne[1]

const centreOf = ({ ne, sw }: Town): Position => ({ lat: (ne[0] + sw[0]) / 2, lon: (ne[1] + sw[1]) / 2 })

export class Areas {
  constructor(private readonly upstream: Upstream) {}

  private readonly towns = keptFor(7 * DAY, 1, async (folder): Promise<Town[]> => {
    const [boxes, tree] = await Promise.all([
      this.upstream.json(`${folder}/class20relm.json`, boxesSchema),
      this.upstream.json(`${folder}/area.json`, treeSchema),
    ])
    const towns = Object.entries(boxes).flatMap(([town, { ne, sw, parent }]) => {
      const area = tree.class15s[tree.class20s[town]?.parent ?? parent ?? '']?.parent
      const office = tree.class10s[area ?? '']?.parent
      return area && office ? [{ code: town, ne, sw, area, office }] : []
    })
    if (towns.length === 0) throw invalidSource(`${folder}/area.json`, 'no forecast areas')
    return towns
  })

  private readonly settled = keptFor(7 * DAY, 2000, async (key): Promise<Area> => {
    const position: Position = JSON.parse(key)
    const towns = await this.towns(COMMON)
    const boxed = towns.filter((town) => isInBox(position, town))
    if (new Set(boxed.map(({ area }) => area)).size > 1) {
      const holds = await Promise.all(boxed.map((town) => this.isInOutline(position, town)))
      const town = boxed[holds.indexOf(true)]
      if (town) return town
    }
    // A station on a pier or an islet can lie outside every outline, and even outside every box.
    const away = (town: Town): number => distanceKm(position, centreOf(town))
    return (boxed.length > 0 ? boxed : towns).reduce((nearest, town) => (away(town) < away(nearest) ? town : nearest))
  })

  of({ lat, lon }: Position): Promise<Area> {
    return this.settled(JSON.stringify({ lat, lon }))
  }

  private async isInOutline({ lat, lon }: Position, town: Town): Promise<boolean> {
    const address = `${COMMON}/geojson/class20s/${town.code}.json`
    const outline = await this.upstream.json(address, outlineSchema).catch(nullIfUnpublished)
    try {
      return outline?.features.some(({ geometry }) => booleanPointInPolygon([lon, lat], geometry)) ?? false
    } catch {
      throw invalidSource(address, 'an outline that is not closed')
    }
  }
}

// Projects, cuts and simplifies Natural Earth's land for every map frame, so that a phone has only to draw it.
import { readFileSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'

import { geoIdentity, geoPath } from 'd3-geo'
import simplify from 'simplify-js'
import { feature } from 'topojson-client'

import { CHARTS, project, type MapFrame, type Point } from '../core/src'
import type { Land } from '../core/src/land'
import { landKey } from '../core/src/landKey'

/** Rings of longitude and latitude: an outline, then its holes. */
type Polygon = [longitude: number, latitude: number][][]

/** From this radius on, a map shows one region of Japan, whose coast the 1:50 million shapes draw too roughly. */
const REGIONAL_RADIUS = 4000
/** How far a simplified coast may stray: in pixels, and as a part of the map's width. */
const TOLERANCE = { fine: 0.7, coarse: 1 / 250 }
/** No map reaches this latitude, and Antarctica would enclose a map of the north. */
const FAR_SOUTH = -50

function readLand(scale: '10m' | '50m'): Polygon[] {
  const world = JSON.parse(
    readFileSync(createRequire(import.meta.url).resolve(`world-atlas/land-${scale}.json`), 'utf8'),
  )
  const { features } = feature(world, world.objects.land) as unknown as {
    features: { geometry: { coordinates: Polygon[] } }[]
  }
  const polygons = features.flatMap(({ geometry }) => geometry.coordinates)
  return polygons.filter(([outline]) => outline!.some(([, latitude]) => latitude > FAR_SOUTH))
}

const WORLD = readLand('50m')
const AROUND_JAPAN = readLand('10m').filter(([outline]) =>
  outline!.some(([longitude, latitude]) => longitude > 115 && longitude < 155 && latitude > 18 && latitude < 52),
)

/** The rings that lie inside the map's border, measured from its top left. */
function ringsIn(frame: MapFrame, width: number, height: number): Point[][] {
  const place = ([longitude, latitude]: [number, number]): number[] => {
    const { x, y } = project(frame, { latitude, longitude })
    return [x - frame.box.left, y - frame.box.top]
  }
  const polygons = frame.radius < REGIONAL_RADIUS ? WORLD : AROUND_JAPAN
  const rings: Point[][] = []
  const collector = {
    moveTo: (x: number, y: number) => rings.push([{ x, y }]),
    lineTo: (x: number, y: number) => rings.at(-1)!.push({ x, y }),
    beginPath() {},
    closePath() {},
    arc() {},
  }
  const cut = geoIdentity().clipExtent([
    [0, 0],
    [width, height],
  ])
  geoPath(
    cut,
    collector,
  )({ type: 'MultiPolygon', coordinates: polygons.map((polygon) => polygon.map((ring) => ring.map(place))) })
  return rings
}

/** In whole pixels, each corner measured from the last, which keeps the text short. */
function pathOf(rings: Point[][], tolerance: number): string {
  const islands = rings.map((ring) => simplify([...ring, ring[0]!], tolerance, true).slice(0, -1))
  return islands
    .filter((corners) => corners.length > 2)
    .map((corners) => {
      const [start, ...steps] = corners.map(({ x, y }, index) => {
        const last = corners[index - 1] ?? { x: 0, y: 0 }
        return `${Math.round(x) - Math.round(last.x)} ${Math.round(y) - Math.round(last.y)}`
      })
      return `M${start}l${steps.join(' ')}z`.replaceAll(' -', '-')
    })
    .join('')
}

function landIn(frame: MapFrame): Land {
  const [width, height] = [Math.round(frame.box.right - frame.box.left), Math.round(frame.box.bottom - frame.box.top)]
  const rings = ringsIn(frame, width, height)
  return { width, height, path: pathOf(rings, TOLERANCE.fine), coarsePath: pathOf(rings, TOLERANCE.coarse * width) }
}

const frames = CHARTS.flatMap(({ panels }) => panels.flatMap(({ frame }) => frame ?? []))
const distinct = new Map(frames.map((frame) => [landKey(frame), frame]))
const lands = Object.fromEntries([...distinct].map(([key, frame]) => [key, landIn(frame)]))
writeFileSync(new URL('../core/src/land.generated.json', import.meta.url), JSON.stringify(lands))

// The land on each framed map, ready to draw. An entry point of its own, since the shapes are large.
import type { MapFrame, Point, Size } from './frames'
import shapes from './land.generated.json'
import { landKey } from './landKey'

/** SVG paths in pixels of the layout's page, measured from the top left of the map's border and cut off at it. */
export interface Land extends Size {
  path: string
  /** Enough for a diagram some 100 points wide. */
  coarsePath: string
}

const LANDS: Record<string, Land> = shapes

/** For a frame as the catalogue has it, not one scaled to a picture. */
export function landOf(frame: MapFrame): Land {
  const land = LANDS[landKey(frame)]
  if (!land) throw new Error('The land shapes are older than the map frames. Run `pnpm build land`.')
  return land
}

/** The corners of each island, in pixels of the layout's page. */
export function coastsOf(frame: MapFrame): Point[][] {
  const islands = landOf(frame).path.split('z').slice(0, -1)
  return islands.map((island) => {
    const steps = island.match(/-?\d+/g)!.map(Number)
    let corner = { x: frame.box.left, y: frame.box.top }
    return Array.from(
      { length: steps.length / 2 },
      (_, index) => (corner = { x: corner.x + steps[2 * index]!, y: corner.y + steps[2 * index + 1]! }),
    )
  })
}

// Names a map's land in the generated shapes. Panels that show the same area at the same scale share one entry.
import type { MapFrame } from './frames'

export const landKey = ({ pole, radius, meridian, stretch, box: { left, top, right, bottom } }: MapFrame): string =>
  [pole.x - left, pole.y - top, radius, meridian, stretch, right - left, bottom - top]
    .map((figure) => figure.toFixed(2))
    .join()

// Looks up the pins' files ahead of their views, which can then draw them in their first frame.
import { imagesOf, newestPreview } from '@/lib/charts/cacheIndex'
import { files } from '@/lib/platform/files'

import { pinnedIds } from './store'

const FIRST_TILES = 16

// A file that has gone is dealt with by the view that wants it.
const warm = async (path: string | undefined): Promise<unknown> => path && files.uri(path).catch(() => undefined)

export async function warmFirstTiles(): Promise<void> {
  const firstIds = pinnedIds().slice(0, FIRST_TILES)
  await Promise.all(firstIds.map((chartId) => warm(newestPreview(imagesOf(chartId))?.localUri)))
}

export const warmSheet = (chartId: string): void =>
  void warm(imagesOf(chartId).find(({ size }) => size === 'full')?.localUri)

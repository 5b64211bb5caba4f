// Turns a sheet into the files that are served: a 256-colour PNG and a WebP thumbnail.
import sharp, { type Sharp } from 'sharp'

import type { Rendered } from './job'
import type { Sheet } from './sheet'

const THUMB_WIDTH = 480

export async function encode({ width, height, pixels }: Sheet): Promise<Rendered> {
  const open = (): Sharp => sharp(pixels, { raw: { width, height, channels: 4 } }).removeAlpha()
  const [full, thumb] = await Promise.all([
    open().png({ palette: true, effort: 1, dither: 0 }).toBuffer(),
    open().resize({ width: THUMB_WIDTH, withoutEnlargement: true }).webp({ quality: 40, effort: 2 }).toBuffer(),
  ])
  return { full, thumb }
}

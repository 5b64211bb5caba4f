// Makes a small PNG of a stored picture, or of a part of it.
import { boxInPixels, type Box, type Size } from '@chart-viewer/core'
import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

import { files } from './files'

/** `box` is in fractions of the picture. It decodes the whole picture, so run one at a time. It never enlarges. */
export async function shrinkPicture(
  picture: Size & { localUri: string },
  width: number,
  box?: Box,
): Promise<Uint8Array> {
  const { left, top, ...size } = boxInPixels(picture, box)
  const context = ImageManipulator.manipulate(await files.uri(picture.localUri))
  try {
    context.crop({ originX: left, originY: top, ...size })
    // Android reads four pixels for each that it writes, so a longer step than a half would break thin lines.
    for (let step = size.width; step > width;) {
      step = Math.max(width, Math.ceil(step / 2))
      context.resize({ width: step })
    }
    const image = await context.renderAsync()
    const saved = new File((await image.saveAsync({ format: SaveFormat.PNG }).finally(() => image.release())).uri)
    return await saved.bytes().finally(() => saved.delete())
  } finally {
    context.release()
  }
}

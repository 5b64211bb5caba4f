// Makes a small PNG of a stored picture, which the browser decodes, crops and scales off the main thread.
import { boxInPixels, type Box, type Size } from '@chart-viewer/core'

import { encodeCanvas } from './canvas.web'
import { files } from './files'

export async function shrinkPicture(
  picture: Size & { localUri: string },
  width: number,
  box?: Box,
): Promise<Uint8Array> {
  const crop = boxInPixels(picture, box)
  const file = new Blob([(await files.read(picture.localUri)) as Uint8Array<ArrayBuffer>])
  const bitmap = await createImageBitmap(file, crop.left, crop.top, crop.width, crop.height, {
    resizeWidth: Math.min(width, crop.width),
    resizeQuality: 'high',
  })
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height)
  canvas.getContext('bitmaprenderer')!.transferFromImageBitmap(bitmap)
  return encodeCanvas(canvas)
}

// Checks that an uploaded file is what its part says: a list of strokes, or a PNG that decodes to its last row.
import { POINT_LIMIT, wholePngSize } from '@chart-viewer/core'
import { SYNC_LIMITS, type ReportPart } from '@chart-viewer/core/sync'
import { holdsStrokes } from '@chart-viewer/core/syncStrokes'
import pLimit from 'p-limit'

import { ApiError } from '../errors'

const decoding = pLimit(2)

async function decodes(bytes: Buffer, height: number): Promise<boolean> {
  // Loaded on first use: a server that nobody syncs with never pays for it.
  const { default: sharp } = await import('sharp')
  sharp.cache(false)
  try {
    const lastPixel = { left: 0, top: height - 1, width: 1, height: 1 }
    await sharp(bytes, { failOn: 'error' }).extract(lastPixel).raw().toBuffer()
    return true
  } catch {
    return false
  }
}

export async function checkUpload(part: ReportPart, bytes: Buffer): Promise<void> {
  if (part === 'strokes') {
    if (holdsStrokes(bytes)) return
    throw new ApiError('bad_request', `The strokes are not a JSON list of strokes with at most ${POINT_LIMIT} points.`)
  }
  const size = wholePngSize(bytes)
  if (size && size.width * size.height > SYNC_LIMITS.pixels) {
    throw new ApiError('too_large', `The ${part} has more than ${SYNC_LIMITS.pixels / 1e6} megapixels.`)
  }
  if (!size || !(await decoding(decodes, bytes, size.height))) {
    throw new ApiError('not_an_image', `The ${part} is not a whole PNG.`)
  }
}

// Draws a stored file. Keyed by its path, so that one picture never lingers under the next one's label.
import { useCallback, type ReactNode } from 'react'

import { forgetIfMissing } from '@/lib/charts/imageCache'
import { noteFailedWrite } from '@/lib/storage/disk'
import { useFileUri } from '@/lib/storage/useFileUri'

import { Bitmap, type BitmapProps } from './Bitmap'
import { WithSmallCopy } from './SmallCopy'

interface Props extends Partial<Omit<BitmapProps, 'uri'>> {
  path: string
  /** For a picture that a transform scales: its size on screen before any zoom, over its size in layout. */
  drawnAt?: number
}

export function StoredImage({ path, contentFit = 'fill', drawnAt = 1, onDisplay }: Props): ReactNode {
  const forget = useCallback(() => void forgetIfMissing(path).catch(noteFailedWrite), [path])
  const { uri } = useFileUri(path, forget)
  if (!uri) return null
  const picture = { uri, contentFit, onDisplay }
  return contentFit === 'fill' ? (
    <WithSmallCopy key={path} {...picture} drawnAt={drawnAt} />
  ) : (
    <Bitmap key={path} {...picture} />
  )
}

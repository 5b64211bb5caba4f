// Draws a stored file. Keyed by its path, so that one picture never lingers under the next one's label.
import { useCallback, type ReactNode } from 'react'

import { forgetImage } from '@/lib/charts/imageCache'
import { noteFailedWrite } from '@/lib/storage/disk'
import { useFileUri } from '@/lib/storage/useFileUri'

import { Bitmap, type BitmapProps } from './Bitmap'

interface Props extends Partial<Omit<BitmapProps, 'uri'>> {
  path: string
}

export function StoredImage({ path, contentFit = 'fill', onDisplay }: Props): ReactNode {
  const forget = useCallback(() => void forgetImage(path).catch(noteFailedWrite), [path])
  const uri = useFileUri(path, forget)
  return uri ? <Bitmap key={path} uri={uri} contentFit={contentFit} onDisplay={onDisplay} /> : null
}

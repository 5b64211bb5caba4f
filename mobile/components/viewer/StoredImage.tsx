// Draws a stored file. Keyed by its path, so that one picture never lingers under the next one's label.
import { useEffect, type ReactNode } from 'react'

import { forgetIfMissing } from '@/lib/charts/imageCache'
import { showToast } from '@/lib/feedback/toast'
import { useWords } from '@/lib/i18n/language'
import { useFileUri } from '@/lib/storage/useFileUri'

import { Bitmap, type BitmapProps } from './Bitmap'
import { WithSmallCopy } from './SmallCopy'

interface Props extends Partial<Omit<BitmapProps, 'uri'>> {
  path: string
  /** For a picture that a transform scales: its size on screen before any zoom, over its size in layout. */
  drawnAt?: number
}

export function StoredImage({ path, contentFit = 'fill', drawnAt = 1, onDisplay }: Props): ReactNode {
  const { t } = useWords()
  // If even this fails, the entry stays, and the next read tries again.
  const { uri, isUnreadable } = useFileUri(path, () => void forgetIfMissing(path).catch(() => undefined))
  useEffect(() => {
    if (isUnreadable) showToast(t('charts.failure.storage'))
  }, [isUnreadable, t])
  if (!uri) return null
  const picture = { uri, contentFit, onDisplay }
  return contentFit === 'fill' ? (
    <WithSmallCopy key={path} {...picture} drawnAt={drawnAt} />
  ) : (
    <Bitmap key={path} {...picture} />
  )
}

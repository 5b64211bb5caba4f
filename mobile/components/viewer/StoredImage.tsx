// Draws a stored file. Keyed by its path, so that one picture never lingers under the next one's label.
import { Image, type ImageProps } from 'expo-image'
import { useCallback, type ReactNode } from 'react'
import { Platform, StyleSheet } from 'react-native'

import { forgetImage } from '@/lib/charts/imageCache'
import { noteFailedWrite } from '@/lib/storage/disk'
import { useFileUri } from '@/lib/storage/useFileUri'

interface Props extends Omit<ImageProps, 'source'> {
  path: string
}

export function StoredImage({ path, style, contentFit = 'fill', ...props }: Props): ReactNode {
  const forget = useCallback(() => void forgetImage(path).catch(noteFailedWrite), [path])
  const uri = useFileUri(path, forget)
  if (!uri) return null
  return (
    <Image
      key={path}
      source={{ uri }}
      accessibilityLabel=""
      // A picture decoded at its view's size blurs under zoom. `fill` keeps every pixel on Android; iOS must be told too.
      contentFit={contentFit}
      allowDownscaling={Platform.OS !== 'ios' || contentFit !== 'fill'}
      cachePolicy="none"
      loading="eager"
      draggable={false}
      {...props}
      style={[styles.image, style]}
    />
  )
}

const styles = StyleSheet.create({ image: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } })

// A picture that fills its parent.
import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { Platform, StyleSheet } from 'react-native'

export interface BitmapProps {
  uri: string
  /** `cover` keeps the top of the picture. */
  contentFit: 'fill' | 'contain' | 'cover'
  onDisplay?: () => void
  /** Hears the decoded picture's width in pixels, on a phone. */
  onDecoded?: (width: number) => void
}

export function Bitmap({ uri, contentFit, onDisplay, onDecoded }: BitmapProps): ReactNode {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      contentFit={contentFit}
      contentPosition={contentFit === 'cover' ? 'top' : 'center'}
      // A picture decoded at its view's size blurs under zoom. `fill` keeps every pixel on Android; iOS must be told too.
      allowDownscaling={Platform.OS !== 'ios' || contentFit !== 'fill'}
      cachePolicy="none"
      onDisplay={onDisplay}
      onLoad={onDecoded && (({ source }) => onDecoded(source.width))}
      style={styles.image}
    />
  )
}

const styles = StyleSheet.create({ image: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } })

// A plain element: expo-image measures its box before it loads anything, which costs a browser two frames.
import type { CSSProperties, ReactNode } from 'react'

import type { BitmapProps } from './Bitmap'

const FILLING: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%', pointerEvents: 'none' }

export function Bitmap({ uri, contentFit, onDisplay }: BitmapProps): ReactNode {
  return (
    <img
      src={uri}
      alt=""
      decoding="async"
      // A sheet has loaded well before it has been decoded.
      onLoad={onDisplay && (({ currentTarget }) => void currentTarget.decode().then(onDisplay, onDisplay))}
      style={{ ...FILLING, objectFit: contentFit, objectPosition: contentFit === 'cover' ? 'top' : 'center' }}
    />
  )
}

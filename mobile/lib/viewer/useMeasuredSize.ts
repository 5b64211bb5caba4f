// A view's size, known before its first frame is drawn. Give the view both `ref` and `onLayout`.
import type { Size } from '@chart-viewer/core'
import { useState } from 'react'
import type { LayoutChangeEvent, View } from 'react-native'

interface Measured {
  size: Size | null
  ref: (view: View | null) => void
  onLayout: (event: LayoutChangeEvent) => void
}

export function useMeasuredSize(): Measured {
  const [size, setSize] = useState<Size | null>(null)
  function resize({ width, height }: Size): void {
    // A screen that is covered measures zero on the web.
    if (width > 0 && height > 0)
      setSize((known) => (known?.width === width && known.height === height ? known : { width, height }))
  }
  return {
    size,
    ref: (view) => void (view && resize({ width: view.offsetWidth, height: view.offsetHeight })),
    onLayout: ({ nativeEvent }) => resize(nativeEvent.layout),
  }
}

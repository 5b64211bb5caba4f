// Enters the picture on screen in the reading history.
import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'

import type { ChartImage } from '@/lib/charts/cacheIndex'
import { noteRead } from '@/lib/charts/history'

export function useNoteRead(image: ChartImage | undefined): void {
  const isFocused = useIsFocused()
  useEffect(() => {
    if (image && isFocused) noteRead(image)
  }, [image, isFocused])
}

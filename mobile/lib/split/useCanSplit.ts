// Split View needs a tablet's room: a phone on its side is wide enough, but too low.
import { useIsShort, useIsTablet } from '@/lib/platform/window'

export function useCanSplit(): boolean {
  const isShort = useIsShort()
  return useIsTablet() && !isShort
}

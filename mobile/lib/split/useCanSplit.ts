// Split View needs a tablet's room: a phone on its side is wide enough, but too low.
import { useIsTablet } from '@/lib/shell/useIsTablet'
import { useIsShort } from '@/lib/viewer/useIsShort'

export function useCanSplit(): boolean {
  const isShort = useIsShort()
  return useIsTablet() && !isShort
}

// Whether another screen has been in front for long enough to have slid into place.
import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'

const TRANSITION = 600

export function useIsCovered(): boolean {
  const isFocused = useIsFocused()
  const [hasWaited, setHasWaited] = useState(false)
  useEffect(() => {
    if (isFocused) return
    const timer = setTimeout(() => setHasWaited(true), TRANSITION)
    return () => {
      clearTimeout(timer)
      setHasWaited(false)
    }
  }, [isFocused])
  return hasWaited && !isFocused
}

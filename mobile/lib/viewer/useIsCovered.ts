// Whether another screen hides this one, and has had time to slide into place.
import { useRoute } from 'expo-router'
import { useNavigationState } from 'expo-router/react-navigation'
import { useEffect, useState } from 'react'

import { SHEET_ROUTES } from '@/constants/navigation'

const TRANSITION = 600

export function useIsCovered(): boolean {
  const { key } = useRoute()
  const isInView = useNavigationState(({ routes }) =>
    routes.slice(routes.findIndex((route) => route.key === key) + 1).every(({ name }) => SHEET_ROUTES.includes(name)),
  )
  const [hasWaited, setHasWaited] = useState(false)
  useEffect(() => {
    if (isInView) return
    const timer = setTimeout(() => setHasWaited(true), TRANSITION)
    return () => {
      clearTimeout(timer)
      setHasWaited(false)
    }
  }, [isInView])
  return hasWaited && !isInView
}

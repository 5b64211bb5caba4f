// The grid, joined to a scroll view that was drawn before the grid's code came.
import { useEffect, type ComponentProps, type ReactNode } from 'react'
import type Animated from 'react-native-reanimated'
import { useAnimatedRef } from 'react-native-reanimated'

import { PinGrid } from './PinGrid'

export function LateGrid({ scroller, ...props }: ComponentProps<typeof PinGrid>): ReactNode {
  const animated = useAnimatedRef<Animated.ScrollView>()
  useEffect(() => void animated(scroller.current), [animated, scroller])
  return <PinGrid {...props} scroller={animated} />
}

// The grid, and the scroll view that it steers during a drag.
import Animated from 'react-native-reanimated'

export { useAnimatedRef as useScrollerRef } from 'react-native-reanimated'

export { PinGrid } from './PinGrid'

export const Scroller = Animated.ScrollView

// A zoom state. Panes that are given the same one move together.
import { useSharedValue, type SharedValue } from 'react-native-reanimated'

import { WHOLE_VIEW, type ZoomView } from './zoomMath'

export type Zoom = SharedValue<ZoomView>

export const useZoom = (): Zoom => useSharedValue(WHOLE_VIEW)

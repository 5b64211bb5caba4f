// Layout follows the window, not the device.
import { useWindowDimensions } from 'react-native'

import { TABLET_WIDTH } from '@/constants/theme'

export const useIsTablet = (): boolean => useWindowDimensions().width >= TABLET_WIDTH

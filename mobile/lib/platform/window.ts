// Layout follows the window, not the device.
import { useWindowDimensions } from 'react-native'

import { TABLET_WIDTH } from '@/constants/theme'

const SHORT_HEIGHT = 500

export const useIsTablet = (): boolean => useWindowDimensions().width >= TABLET_WIDTH

/** As low as a phone on its side, where bars above and below would crowd the chart out. */
export function useIsShort(): boolean {
  const { width, height } = useWindowDimensions()
  return height < SHORT_HEIGHT && width > height
}

// Whether the window is as low as a phone on its side, where bars above and below would crowd the chart out.
import { useWindowDimensions } from 'react-native'

const SHORT_HEIGHT = 500

export function useIsShort(): boolean {
  const { width, height } = useWindowDimensions()
  return height < SHORT_HEIGHT && width > height
}

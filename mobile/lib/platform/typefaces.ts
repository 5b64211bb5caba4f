// A phone must have the typefaces before its first text.
import { useFonts } from 'expo-font'

import { fontFiles } from '@/constants/fonts'

/** Whether text may be drawn. The system's faces stand in for any that fail. */
export function useTypefaces(): boolean {
  const [areLoaded, error] = useFonts(fontFiles)
  return areLoaded || error !== null
}

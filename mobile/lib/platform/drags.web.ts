// Chromium takes any quick drag for a scroll that is still gliding, and spends the next tap on stopping it.
import type { View } from 'react-native'

/** Keeps the drags on a view from the browser, until the function that this returns is called. */
export function claimDrags(view: View | null, isClaimed = (): boolean => true): () => void {
  const element = view as unknown as HTMLElement | null
  const claim = (event: TouchEvent): void => void (isClaimed() && event.cancelable && event.preventDefault())
  element?.addEventListener('touchmove', claim, { passive: false })
  return () => element?.removeEventListener('touchmove', claim)
}

// In a browser, Home and the tab bar stand outside the router, which tells them here what is in front.
import { createStore } from 'zustand'

interface FrontTab {
  /** Null under another screen, and unknown until the router has started. */
  route?: string | null
  press?: (route: string) => void
}

export const frontTab = createStore<FrontTab>(() => ({}))

// The one passing message at the foot of the screen.
import { createStore } from 'zustand'

import { announce } from '@/lib/platform/host'

export interface Toast {
  message: string
  action?: { label: string; run: () => void }
}

export const toastStore = createStore<Toast | null>(() => null)

let timer: ReturnType<typeof setTimeout> | undefined

export function dismissToast(): void {
  clearTimeout(timer)
  toastStore.setState(null, true)
}

export function showToast(message: string, action?: Toast['action']): void {
  clearTimeout(timer)
  timer = setTimeout(dismissToast, action ? 8000 : 5000)
  toastStore.setState({ message, action }, true)
  announce(message)
}

// Makes a view focusable, and answers keys by their `KeyboardEvent.key`.
import type { KeyboardEvent, MouseEvent } from 'react'

import type { KeyHandlers } from './keyboard'

export const keyboardProps = (handlers: KeyHandlers): object => ({
  tabIndex: 0,
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    const handle = handlers[event.key === ' ' ? 'Enter' : event.key]
    if (!handle) return
    event.preventDefault()
    handle()
    // Moving an element in the document takes its focus away.
    const element = event.currentTarget
    requestAnimationFrame(() => element.focus())
  },
  // A screen reader clicks without a pointer, which no gesture sees.
  onClick: (event: MouseEvent) => event.detail === 0 && handlers.Enter?.(),
})

// A page translator replaces text nodes, so React would go on updating nodes that have left the page, and throw when it
// removes one. React rewrites a text that is alone in its element whole, so each run of words gets an element.
import { Children, createElement, type ReactNode } from 'react'

const isWords = (child: ReactNode): boolean => typeof child === 'string' || typeof child === 'number'

export const textRuns = (children: ReactNode): ReactNode =>
  isWords(children)
    ? children
    : Children.map(children, (child) => (isWords(child) ? createElement('span', null, child) : child))

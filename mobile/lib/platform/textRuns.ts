// The children of a text. A phone draws them as they are; the web twin guards them against a page translator.
import type { ReactNode } from 'react'

export const textRuns = (children: ReactNode): ReactNode => children

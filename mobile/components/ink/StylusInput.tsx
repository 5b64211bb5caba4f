// A phone's system keeps a stylus and a palm apart, and the ink gesture is told which of the two it has.
import type { ReactNode } from 'react'

import type { Hand } from '@/lib/ink/pen'

export const StylusInput = ({ children }: { hand: Hand; children: ReactNode }): ReactNode => children

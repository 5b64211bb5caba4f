// The four tabs, for every kind of tab bar.
import type { ReactNode } from 'react'

import { Icon } from '@/components/ui/Icon'

export const TABS = [
  { route: '(home)', label: 'pins.home', icon: 'home', symbol: 'house' },
  { route: 'catalogue', label: 'catalogue.title', icon: 'albums', symbol: 'square.stack' },
  { route: 'reports', label: 'common.reports', icon: 'document-text', symbol: 'doc.text' },
  { route: 'settings', label: 'settings.title', icon: 'settings', symbol: 'gearshape' },
] as const

export const tabTestId = (route: string): string => `tab-${route.replace(/\W/g, '')}`

export function TabIcon({ icon, isFocused }: { icon: (typeof TABS)[number]['icon']; isFocused: boolean }): ReactNode {
  return <Icon name={isFocused ? icon : `${icon}-outline`} size={22} tone={isFocused ? 'accent' : 'quiet'} />
}

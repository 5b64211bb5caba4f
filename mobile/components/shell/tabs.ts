// The four tabs, for both kinds of tab bar.
export const TABS = [
  { route: '(home)', label: 'pins.home', icon: 'home', symbol: 'house' },
  { route: 'catalogue', label: 'catalogue.title', icon: 'albums', symbol: 'square.stack' },
  { route: 'reports', label: 'common.reports', icon: 'document-text', symbol: 'doc.text' },
  { route: 'settings', label: 'settings.title', icon: 'settings', symbol: 'gearshape' },
] as const

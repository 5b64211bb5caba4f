// The design tokens: warm and dark, with one amber accent. Charts stay black on white paper.
export const colors = {
  screen: '#120905',
  bar: '#170d08',
  card: '#1f130c',
  raised: '#2b1f16',
  pressed: '#3d2919',
  hairline: 'rgba(255,255,255,0.08)',
  scrim: 'rgba(0,0,0,0.65)',
  screenVeil: 'rgba(18,9,5,0.75)',
  clear: 'rgba(18,9,5,0)',
  paper: '#ffffff',
  land: 'rgba(222,140,20,0.3)',
  landSmall: 'rgba(240,146,10,0.48)',
  diagramSea: '#101820',
  diagramLand: '#b0a28f',

  text: '#ece3d6',
  quiet: '#b0a28f',
  accent: '#e69c3a',
  accentPressed: '#f3b868',
  onAccent: '#120905',
  good: '#22c55e',
  warning: '#f59e0b',
  danger: '#f87171',
} as const

/** The colours that text and icons may take. Each but `onAccent` reaches 4.5:1 on every surface. */
export type Tone = 'text' | 'quiet' | 'accent' | 'onAccent' | 'good' | 'warning' | 'danger'

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const
export const radius = { badge: 6, control: 8, card: 12, chip: 22 } as const

export const typeScale = {
  micro: { fontSize: 11, lineHeight: 15 },
  caption: { fontSize: 12, lineHeight: 17 },
  small: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 21 },
  title: { fontSize: 17, lineHeight: 23 },
  display: { fontSize: 24, lineHeight: 31 },
} as const

export const TOUCH_TARGET = 44
export const TAB_BAR_HEIGHT = 49
/** From this window width on, the layout is a tablet's. */
export const TABLET_WIDTH = 700
export const READING_WIDTH = 680
export const readingColumn = { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' } as const

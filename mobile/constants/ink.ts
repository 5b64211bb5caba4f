// The colours that go on the white paper of a chart: the pens, the eraser's trail and an export's caption.
export const inkColors = { red: '#dc2626', blue: '#1d4ed8', black: '#000000', green: '#15803d' } as const
export const ERASER_TRAIL = 'rgba(120,120,120,0.4)'
export const CAPTION_COLOR = '#111111'

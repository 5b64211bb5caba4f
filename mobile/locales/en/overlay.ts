export const overlay = {
  title: 'Overlay',
  charts: 'Charts',
  base: 'Surface analysis',
  trial: 'This is your one free try.',
  apart: 'The times differ by {{hours}} h.',
  apartForGood: 'The times differ by {{hours}} h. No analysis of the layer’s time is at hand.',
  match: 'Match',
  assumed: 'Alignment is assumed. Check the coasts.',
  layer: 'Layer',
  upperLayer: '{{level}} hPa {{code}}',
  forecastLayer: '{{hours}} h forecast',
  opacity: 'Opacity',
  swap: 'Swap',
  onTop: '{{name}} (on top)',
  loading: '{{name}}: loading',
  baseTime: 'Time of the analysis',
  layerFailed: '{{name}} could not be loaded. {{reason}}',
  noFrame:
    '{{name}} is not drawn: this {{code}} is not the usual sheet, so the maps cannot be lined up. Retry later, or choose another time or layer.',
  notOffered:
    'This chart cannot be overlaid. Overlay puts a 200, 250 or 300 hPa chart, or a 24 or 48 h forecast, on a surface analysis.',
}

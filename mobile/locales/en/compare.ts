export const compare = {
  title: 'Compare',
  earlier: 'Earlier',
  earlierTime: 'Earlier issue time',
  divider: 'Divider',
  noEarlier: 'The source lists no earlier chart.',
  misfit: 'These two are different editions whose maps do not line up, so the divider is not shown.',
  notOffered: 'This chart has no past times. Compare works on the surface and wave analyses.',
}

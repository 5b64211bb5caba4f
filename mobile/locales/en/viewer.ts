export const viewer = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  times: 'Time',
  annotate: 'Annotate',
  export: 'Export',
  back: 'Go back',
  issueTime: 'Issue time',
  latest: 'Latest',
  newestCached: 'Newest on this device',
  hoursEarlier: '{{hours}} h earlier',
  cachedTimesOnly: 'Only the times saved on this device are listed.',
  noTimes: 'The source lists no other time.',
}

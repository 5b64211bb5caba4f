export const split = {
  title: 'Split view',
  choose: 'Choose a chart',
  change: '{{name}}: choose another chart',
  found: 'Results',
  tooNarrow: 'Split view needs a tablet-sized window. Turn the tablet, or enlarge the window.',
  noMaps: 'Split view shows charts, not map pages.',
}

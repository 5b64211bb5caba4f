export const reports = {
  empty: 'No reports yet — annotate a chart to create one.',
}

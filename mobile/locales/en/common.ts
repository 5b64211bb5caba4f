export const common = {
  appName: 'Weather Chart Viewer',
  tagline: "The Japan Meteorological Agency's specialist charts, for study and daily reading.",
  reports: 'Reports',
  zoomKeys: 'Arrow keys move the chart, and + and - zoom it',
  retry: 'Retry',
  cancel: 'Cancel',
  back: 'Back',
  close: 'Close',
  done: 'Done',
  undo: 'Undo',
  loading: 'Loading',
  noSuchChart: 'There is no chart called “{{id}}”.',
  noSuchPage: 'This link leads nowhere in the app.',
  disclaimer: {
    title: 'Disclaimer',
    accept: 'I understand',
    unofficial:
      'This app is unofficial. It is independent of the Japan Meteorological Agency, which does not endorse it.',
    check: 'Check official sources before any safety, navigation or business decision.',
    limits:
      'Charts here can be late, missing or out of date. Read the time printed on each one. The app issues no forecasts or warnings of its own.',
    banner: 'Unofficial app. Check official sources before any safety, navigation or business decision.',
  },
  fault: {
    title: 'This screen could not be shown',
    message: 'Your pins and saved reports are safe. If it happens again, Settings has a log that you can copy.',
    home: 'Go to Home',
  },
  storage: {
    damaged: 'Some saved data could not be read and was set aside. The rest has loaded.',
    writeFailed: 'That change could not be saved. Free some space on this device.',
    unreadable: 'Your saved data could not be opened. Nothing has been changed.',
  },
}

export const settings = {
  title: 'Settings',
  plan: 'Plan',
  storage: 'Storage',
  cache: 'Cached charts: {{size}} MB',
  cacheLimits: 'Up to {{issues}} issues a chart, and {{size}} MB in all',
  clear: 'Clear',
  clearTitle: 'Clear the cache?',
  clearMessage:
    'This removes {{size}} MB of charts, including those saved for offline. They will need a connection to open, and past issues may be gone for good. Pins and reports are kept.',
  cleared: 'Cache cleared',
  language: 'Language',
  languages: {
    device: "Device's language",
    en: 'English',
    ja: '日本語',
  },
  maps: 'Maps',
  land: {
    title: 'Tint the land',
    hint: 'On black-and-white charts, with coasts from Natural Earth. Annotate, reports and exports keep the plain sheet.',
  },
  credits: 'Data credits',
  sources: {
    agency: 'Japan Meteorological Agency website',
    noaa: 'NOAA Aviation Weather Center',
  },
  terms: {
    agency:
      'Charts, observations and forecasts, under the Public Data License 1.0. Tinted, overlaid, composed and annotated charts are edited.',
    noaa: 'High-level significant weather and FL340 winds.',
  },
  about: 'About',
  privacy: 'Privacy',
  termsOfUse: 'Terms of use',
  log: {
    title: 'Faults logged: {{entries}}',
    hint: 'Kept on this device only, with no position, key or note',
    copy: 'Copy',
    copied: 'Log copied',
    notCopied: 'The log could not be copied.',
  },
  licences: 'Third-party licences',
  version: 'Version {{version}}',
}

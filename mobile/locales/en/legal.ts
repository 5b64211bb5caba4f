// Each section is its heading, then its paragraphs.
export const legal = {
  privacy: {
    summary: [
      'In short',
      'There are no accounts, no advertising, no analytics and no tracking. Your position never leaves this device.',
    ],
    device: [
      'On this device',
      'The app stores your pins, reports, unsaved drawings, settings, plan, recently opened charts and saved charts here.',
      'It also keeps a short log of faults, with no position, key or note in it. The log is sent nowhere; you can copy it in Settings.',
    ],
    server: [
      'What our server sees',
      'Each request shows your IP address, the chart asked for, and a random token that names this install and not you. The server uses both to limit how often it is called, and keeps the install’s random id only if you turn sync on.',
      'The app fetches your pinned charts by itself, so that they open offline. On a phone it also does so in the background, when the system allows. Settings can limit this to Wi-Fi or turn it off.',
    ],
    location: [
      'Location',
      'Your approximate position is read only when you open Current location weather, and is not stored. The app picks the nearest weather station and asks our server about that station, so the server learns the station only.',
    ],
    sync: [
      'Cloud sync',
      'Sync is off until you turn it on. It then sends your reports (titles, notes, drawings and pictures) and the state of your plan to our server. Reports are not encrypted there, and anyone with your recovery code can read and change them.',
      '“Delete cloud copy” in Settings erases them from the server. Removing the app does not.',
    ],
    backups: [
      'Backups',
      'On iPhone and iPad, the system’s backup holds your pins, settings and reports. On Android, the cloud backup holds pins, settings, and the titles and notes of reports; their drawings and pictures move only by a direct transfer between phones, or by cloud sync. Saved charts are never backed up.',
    ],
    others: [
      'Other sites',
      'Map pages and links to sources open the sites of the Japan Meteorological Agency and other publishers, under their own privacy policies. An export goes only where you send it.',
    ],
  },
  termsOfUse: {
    use: [
      'Using the app',
      'This app is unofficial, and independent of the Japan Meteorological Agency. It issues no forecasts or warnings of its own.',
      'Charts can be late, missing, wrong or out of date. Check official sources before any safety, navigation or business decision. The app is not an approved source for flight planning or navigation.',
    ],
    content: [
      'Charts and your reports',
      'Charts come from the publishers named in Settings, under their own terms. When you share an export, keep its credit and its note that it was edited.',
      'What you draw and write is yours. Our server stores it only to sync it, and sync is not a guaranteed backup.',
    ],
    plans: [
      'Pro and renewal',
      'Pro is sold as a one-time purchase or a monthly plan. The price is shown before you buy, and is charged to your App Store or Google Play account. Where the purchase screen says that no money is charged, nothing is charged or renewed.',
      'The monthly plan renews automatically each month at that price, unless you cancel at least 24 hours before the period ends. Cancel in your store account’s subscriptions; removing the app does not cancel. Refunds follow the store’s rules.',
    ],
    lapse: [
      'When a plan ends',
      'Your pins and reports stay, and reports can still be edited and exported. Paid charts lock, sync pauses, and the free limits apply to anything new.',
    ],
    liability: [
      'Liability',
      'The app is provided as it is. Charts and features may change or stop when their sources do. As far as the law allows, we are not liable for loss that comes from relying on it, unless we caused it deliberately or by gross negligence.',
    ],
  },
}

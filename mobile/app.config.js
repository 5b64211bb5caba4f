// Adds to app.json what follows from elsewhere: the version and build numbers, and the links that open the app.
const { version } = require('../package.json')

/** The stores want a whole number that grows with each upload, so 1.2.3 becomes 1002003. */
function buildNumberOf(release) {
  const parts = /^(\d{1,3})\.(\d{1,3})\.(\d{1,3})$/.exec(release)?.slice(1)
  if (!parts) throw new Error(`The version in package.json must be three numbers under 1000, but is "${release}".`)
  return parts.reduce((number, part) => number * 1000 + Number(part), 0)
}

/** Claims the links of shared sets on the backend's host. Both systems verify only an https host. */
function linkClaims(address = '') {
  if (!address.startsWith('https://') || !URL.canParse(address)) return {}
  const host = new URL(address).hostname
  // An exact path, since the prefix /set would claim /settings too.
  const data = [{ scheme: 'https', host, path: '/set' }]
  return {
    ios: { associatedDomains: [`applinks:${host}`] },
    android: { intentFilters: [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }] },
  }
}

module.exports = ({ config }) => {
  const buildNumber = buildNumberOf(version)
  const links = linkClaims(process.env.EXPO_PUBLIC_API_URL)
  return {
    ...config,
    version,
    ios: { ...config.ios, ...links.ios, buildNumber: String(buildNumber) },
    android: { ...config.android, ...links.android, versionCode: buildNumber },
  }
}

// React Native's resolver, except that the worklets library gets its JavaScript runtime in place of the native one.
const resolve = require('@react-native/jest-preset/jest/resolver')

// The worklets plugin does not recognise a gesture in gesture-handler's CommonJS build, so it gets the source, as in Metro.
const fromSource = (manifest) => ({ ...manifest, main: manifest['react-native'] ?? manifest.main })

module.exports = (request, options) => {
  const isInWorklets =
    /node_modules\/react-native-worklets\//.test(`${options.basedir}/`) || request.startsWith('react-native-worklets')
  const extensions = isInWorklets
    ? options.extensions?.filter((extension) => !/native|ios|android/.test(extension))
    : options.extensions
  const packageFilter = request.startsWith('react-native-gesture-handler') ? fromSource : options.packageFilter
  return resolve(request, { ...options, extensions, packageFilter })
}

// React Native's resolver, except that the worklets library gets its JavaScript runtime in place of the native one.
const resolve = require('@react-native/jest-preset/jest/resolver')

module.exports = (request, options) => {
  const isInWorklets =
    /node_modules\/react-native-worklets\//.test(`${options.basedir}/`) || request.startsWith('react-native-worklets')
  const extensions = isInWorklets
    ? options.extensions?.filter((extension) => !/native|ios|android/.test(extension))
    : options.extensions
  return resolve(request, { ...options, extensions })
}

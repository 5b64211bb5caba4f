// Android's AsyncStorage stops at 6 MB. Two thousand reports with the longest notes take 18.
const { withGradleProperties } = require('expo/config-plugins')

const key = 'AsyncStorage_db_size_in_MB'

module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter((line) => line.key !== key), { type: 'property', key, value: '64' }]
    return mod
  })

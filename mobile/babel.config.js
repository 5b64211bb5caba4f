module.exports = (api) =>
  api.caller((caller) => caller?.platform === 'web')
    ? {
        presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
        // A browser has no second runtime to give a worklet's source to.
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      }
    : { presets: ['babel-preset-expo'] }

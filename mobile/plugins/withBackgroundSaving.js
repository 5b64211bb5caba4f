// Lets iOS save the pins in the background, even after it has ended the app's process.
const { withInfoPlist } = require('expo/config-plugins')

const { withLaunchCode } = require('./appDelegate')

// Expo starts React Native when a scene connects, and a launch for a background task has no scene. Every launch begins
// in the background state, so only waiting tells the two apart. A scene that connects later uses the same host.
const START_WITHOUT_SCENE = `    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      guard self.window == nil else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
    }

`

// expo-task-manager declares this mode for every app. Our task uses "processing", and App Review refuses unused modes.
const withoutFetchMode = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch')
    return mod
  })

module.exports = (config) => withLaunchCode(withoutFetchMode(config), START_WITHOUT_SCENE)

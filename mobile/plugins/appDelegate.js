// Adds Swift to the end of the iOS app delegate's launch method.
const { withAppDelegate } = require('expo/config-plugins')

const END_OF_LAUNCH = '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)'

exports.withLaunchCode = (config, swift) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults
    if (!contents.includes(END_OF_LAUNCH)) throw new Error('AppDelegate.swift lacks the launch method that we extend.')
    if (!contents.includes(swift)) mod.modResults.contents = contents.replace(END_OF_LAUNCH, swift + END_OF_LAUNCH)
    return mod
  })

// Modules run when they are first used, which keeps the launch short. A release build must have the backend's address.
const { getConfig } = require('expo/config')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

// These are written into the code, which Metro would otherwise take from its cache. A change empties the whole cache.
const address = process.env.EXPO_PUBLIC_API_URL ?? ''
const { version, extra } = getConfig(__dirname).exp
config.cacheVersion += JSON.stringify([address, version, extra.router])

function checkAddress({ dev }, platform) {
  const isForPhone = platform === 'ios' || platform === 'android'
  if (dev || !isForPhone || (address.startsWith('https://') && URL.canParse(address))) return
  throw new Error(`A release build needs the backend's https address in EXPO_PUBLIC_API_URL, which is "${address}".`)
}

config.resolver.resolveRequest = (context, name, platform) => {
  checkAddress(context, platform)
  return context.resolveRequest(context, name, platform)
}
// Japanese takes half the bytes unescaped.
config.transformer.minifierConfig.output.ascii_only = false
config.resolver.assetExts.push('woff2')

module.exports = config

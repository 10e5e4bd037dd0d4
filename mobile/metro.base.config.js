const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

/** The production and dev entries are separate Expo roots with the same bundler settings. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  // Babel transforms the modules, as in Jest and bare React Native. Expo's own transform emits a
  // getter for each export, which adds 265 KB of Hermes bytecode.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  })
  return withNativeWind(config, {
    input: path.join(__dirname, 'src/theme/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}

module.exports = { createMetroConfig }

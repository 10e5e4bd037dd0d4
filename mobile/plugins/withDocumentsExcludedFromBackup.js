const { withAppDelegate } = require('expo/config-plugins')

const LAUNCH_METHOD_SIGNATURE = /didFinishLaunchingWithOptions launchOptions[^{]*\{/
const STATEMENT =
  'try? (FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0] as NSURL)' +
  '.setResourceValue(true, forKey: .isExcludedFromBackupKey)'

/** iOS backs up the document directory, which holds unsent photos and downloaded resources. */
module.exports = function withDocumentsExcludedFromBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults
    if (!LAUNCH_METHOD_SIGNATURE.test(contents)) {
      throw new Error('AppDelegate has no didFinishLaunchingWithOptions method for the statement.')
    }
    if (!contents.includes(STATEMENT)) {
      modConfig.modResults.contents = contents.replace(
        LAUNCH_METHOD_SIGNATURE,
        `$&\n    ${STATEMENT}`,
      )
    }
    return modConfig
  })
}

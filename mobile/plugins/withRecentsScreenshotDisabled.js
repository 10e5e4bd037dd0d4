const { withMainActivity } = require('expo/config-plugins')

const ON_CREATE_CALL = /^( *)super\.onCreate\(.*\)$/m
const STATEMENT = 'if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)'

/**
 * Android can capture its app switcher thumbnail before JavaScript has covered the watchlist.
 * From Android 13 an activity can opt out of the thumbnail and still allow screenshots.
 */
module.exports = function withRecentsScreenshotDisabled(config) {
  return withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults
    if (!ON_CREATE_CALL.test(contents)) {
      throw new Error('MainActivity has no super.onCreate call to insert the statement after.')
    }
    if (!contents.includes(STATEMENT)) {
      modConfig.modResults.contents = contents.replace(ON_CREATE_CALL, `$&\n$1${STATEMENT}`)
    }
    return modConfig
  })
}

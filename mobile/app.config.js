const path = require('node:path')

const BRAND_COLOR = '#4F46E5'

function getAssetPath(name) {
  return path.join(__dirname, 'assets', name)
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Watchpost',
  slug: 'watchpost',
  scheme: 'watchpost',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: 'org.watchpost.app',
    config: { usesNonExemptEncryption: false },
    // Lets an emergency push through a Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: 'org.watchpost.app',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: getAssetPath('mark.png'), backgroundColor: BRAND_COLOR },
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // WRITE_EXTERNAL_STORAGE stays: before Android 10 the camera does not open without it.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: getAssetPath('mark.png'),
        imageWidth: 220,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#0B1020' },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Watchpost uses the camera when you add a photo to a report or message.',
        photosPermission: 'Watchpost opens your photos when you choose one to add.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks the watchlist.' }],
    ['expo-notifications', { icon: getAssetPath('notification.png'), color: BRAND_COLOR }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    require('./plugins/withDocumentsExcludedFromBackup'),
    require('./plugins/withRecentsScreenshotDisabled'),
  ],
}

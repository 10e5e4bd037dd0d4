// These packages publish untranspiled code or ES modules only.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@sentry',
  '@shopify',
  '@?expo',
  'nativewind',
  'standard-navigation',
]

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    roots: ['<rootDir>/tests', '<rootDir>/src'],
    testMatch,
    // Clearing a fake immediate after `useRealTimers` leaves Node's event loop spinning.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    transform: { '\\.css$': '<rootDir>/tests/support/emptyTransform.js' },
    transformIgnorePatterns: [`node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
  }
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['<rootDir>/tests/**/*.test.ts?(x)']),
    createProject('android', ['<rootDir>/tests/{device,app}/**/*.test.ts?(x)']),
  ],
}

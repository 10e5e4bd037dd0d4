const expoConfig = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')

// Metro does not remove unused exports, so these entry points would bundle a whole library.
const LARGE_ENTRY_POINTS = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/inter'].map(
  (name) => ({ name, message: 'Import the one module that you need.' }),
)
const RAW_LIST = {
  name: '@shopify/flash-list',
  allowTypeImports: true,
  message: 'Use VirtualList.',
}
const DEV_CODE = { regex: '/(dev|tests|e2e)/', message: 'Production code cannot import this.' }
const SERVER_ACCESS = {
  regex: '(sdk|react-query|client)\\.gen$|/generated$|^axios$',
  allowTypeImports: true,
  message: 'Reach the server through a hook.',
}
const SCROLLING = {
  name: 'react-native',
  importNames: ['ScrollView', 'FlatList', 'RefreshControl'],
  message: 'A layout owns scrolling and refresh.',
}
const OWN_LIST = { regex: '/VirtualList$', message: SCROLLING.message }

function forbidLayers(...layers) {
  return {
    regex: `\\.\\./(${layers.join('|')})/`,
    allowTypeImports: true,
    message: 'Imports run one way: screens, hooks, services, then api and device.',
  }
}

function restrictImports(files, patterns, paths = []) {
  const restrictions = {
    paths: [...LARGE_ENTRY_POINTS, ...paths],
    patterns: [DEV_CODE, ...patterns],
  }
  return { files, rules: { 'no-restricted-imports': ['error', restrictions] } }
}

module.exports = defineConfig([
  globalIgnores(['backend', '**/dist', '**/.expo', 'mobile/src/api/generated']),
  expoConfig,
  {
    rules: {
      // TypeScript checks these, many times faster.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['mobile/index.ts', 'mobile/src/**'], []),
  restrictImports(['mobile/src/screens/**'], [SERVER_ACCESS], [RAW_LIST]),
  restrictImports(
    ['mobile/src/screens/**/*Screen.tsx'],
    [SERVER_ACCESS, OWN_LIST],
    [RAW_LIST, SCROLLING],
  ),
  restrictImports(
    ['mobile/src/components/**'],
    [SERVER_ACCESS, forbidLayers('screens', 'hooks', 'services')],
  ),
  restrictImports(['mobile/src/hooks/**'], [forbidLayers('screens')]),
  restrictImports(['mobile/src/services/**'], [forbidLayers('screens', 'hooks', 'components')]),
  restrictImports(['mobile/src/{api,device}/**'], [forbidLayers('screens', 'hooks', 'services')]),
])

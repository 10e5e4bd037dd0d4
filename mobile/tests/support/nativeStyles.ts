import { execFileSync } from 'node:child_process'
import path from 'node:path'
import { Platform } from 'react-native'
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test'

const TAILWIND_ARGUMENTS = ['--config', 'tailwind.config.ts', '--input', 'src/theme/global.css']

// Jest ignores `className`. Importing this file applies the classes as Metro does for a phone.
const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), ...TAILWIND_ARGUMENTS],
  {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  },
)

beforeEach(() => {
  setupAllComponents()
  registerCSS(css, { inlineRem: 16 })
})

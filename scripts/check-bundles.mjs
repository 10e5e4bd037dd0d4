// Checks the output of `npm run build:bundles`: no development code, and each bundle's size.
import { readdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const MAX_BUNDLE_BYTES = 7_000_000

for (const platform of ['ios', 'android']) {
  const directory = path.join('mobile/dist/_expo/static/js', platform)
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'))
  const bundlePath = path.join(directory, bundleName)
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))

  if (!sources.some((source) => source.endsWith('/src/App.tsx'))) {
    throw new Error(`The ${platform} source map does not list the app's modules.`)
  }
  const devSources = sources.filter(
    (source) => !source.includes('node_modules') && /\/(dev|tests|e2e)\//.test(source),
  )
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code: ${devSources.join(', ')}`)
  }
  const { size: byteCount } = statSync(bundlePath)
  if (byteCount >= MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}.`,
    )
  }
  const megabytes = (byteCount / 1e6).toFixed(2)
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode, no development code`)
}

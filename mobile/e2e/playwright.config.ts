import { availableParallelism, tmpdir } from 'node:os'
import path from 'node:path'

import { defineConfig } from '@playwright/test'
import which from 'which'

// Every worker shares one API process.
const MAX_WORKER_COUNT = 3

const port = Number(process.env.E2E_PORT ?? 8100)
const name = `watchpost_e2e_${port}`
const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost')
databaseUrl.pathname = name

export default defineConfig({
  outputDir: 'test-results',
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKERS ?? Math.min(availableParallelism(), MAX_WORKER_COUNT)),
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screenshots', testDir: 'screenshots' },
  ],
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: Number(process.env.SCREEN_WIDTH ?? 390), height: 844 },
    // Not the demo church's zone, so that a time shown on the phone's clock fails a test.
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true }) ?? undefined,
    },
  },
  webServer: {
    command: `poetry run python -m dev.prepare --reset && poetry run uvicorn dev.preview:app --port ${port}`,
    cwd: path.join(__dirname, '../../backend'),
    url: `http://localhost:${port}/health/live`,
    timeout: 180_000,
    stderr: process.env.E2E_SERVER_LOG ? 'pipe' : 'ignore',
    env: {
      DATABASE_URL: databaseUrl.href,
      REDIS_NAMESPACE: name,
      MEDIA_DIRECTORY: path.join(tmpdir(), name),
      CORS_ORIGINS: '[]',
      DATABASE_POOL_SIZE: '8',
    },
  },
})

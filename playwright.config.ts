import { defineConfig } from '@playwright/test'

import { findChromium } from './dev/chromium'

const port = Number(process.env.PREVIEW_PORT ?? 5183)
const baseURL = `http://127.0.0.1:${port}`

export default defineConfig({
  testDir: 'tests/flows',
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: { command: `tsx scripts/servePreview.ts ${port}`, url: baseURL, timeout: 180_000 },
})

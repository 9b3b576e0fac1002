import { defineConfig } from '@playwright/test'

import { findChromium } from './dev/chromium'

const port = Number(process.env.PREVIEW_PORT ?? 5183)
const baseURL = `http://127.0.0.1:${port}`

const DISABLED_CHROMIUM_FEATURES = [
  // Each new context would start renderer processes for the address bar, and a spare one.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's, so it repeats the entries that apply to the preview.
  'AimEnabled',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  'MediaRouter',
  'PaintHolding',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
]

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
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', `--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`],
    },
  },
  webServer: { command: `tsx scripts/servePreview.ts ${port}`, url: baseURL, timeout: 180_000 },
})

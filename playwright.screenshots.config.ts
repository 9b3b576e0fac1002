import { defineConfig } from '@playwright/test'

import baseConfig from './playwright.config'

/** Scenes tagged `@main` are also captured on the other displays. */
const MAIN_SCENES = /@main/

export default defineConfig({
  ...baseConfig,
  testDir: 'tests/screenshots',
  use: { ...baseConfig.use, deviceScaleFactor: 2, colorScheme: 'dark', previewQuery: 'notch' },
  projects: [
    { name: 'dark' },
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'small', grep: MAIN_SCENES, use: { viewport: { width: 320, height: 568 }, previewQuery: '' } },
    { name: 'landscape', grep: MAIN_SCENES, use: { viewport: { width: 844, height: 390 } } },
    {
      name: 'tablet',
      grep: MAIN_SCENES,
      use: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1, colorScheme: 'light', previewQuery: '' },
    },
    { name: 'large-text', grep: MAIN_SCENES, use: { colorScheme: 'light', previewQuery: 'notch&fontScale=1.3' } },
  ],
})

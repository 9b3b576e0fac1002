import { expectNamedControls } from './accessibility'
import { test } from './fixtures'

const SETTLE_DURATION_MS = 250

/** Writes `build/screenshots/<display>/<name>.png`, and fails if a control has no accessible name. */
export async function saveScreenshot(page, name) {
  await page.evaluate(() => document.fonts.ready)
  await page.waitForTimeout(SETTLE_DURATION_MS)
  await page.screenshot({ path: `build/screenshots/${test.info().project.name}/${name}.png` })
  await expectNamedControls(page)
}

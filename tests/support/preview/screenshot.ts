import { test } from './fixtures'

const SETTLE_DURATION_MS = 250

/** Writes `build/screenshots/<display>/<name>.png`. */
export async function saveScreenshot(page, name) {
  await page.evaluate(() => document.fonts.ready)
  await page.waitForTimeout(SETTLE_DURATION_MS)
  await page.screenshot({ path: `build/screenshots/${test.info().project.name}/${name}.png` })
}

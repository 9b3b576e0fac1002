// Touch gestures through the DevTools protocol. Playwright itself offers only taps.
const MOVE_STEP_COUNT = 12
const STEP_INTERVAL_MS = 16
const LONG_PRESS_DURATION_MS = 800
/** Longer than the window over which a gesture's release velocity is measured. */
const SETTLE_DURATION_MS = 120

/** Returns the point at the given fractions of the box of `locator`, once the box has stopped moving. */
export async function getPoint(locator, xFraction = 0.5, yFraction = 0.5) {
  await (await locator.elementHandle()).waitForElementState('stable')
  const box = await locator.boundingBox()
  return { x: box.x + box.width * xFraction, y: box.y + box.height * yFraction }
}

export async function createTouch(page) {
  const session = await page.context().newCDPSession(page)
  let currentPoints = []

  async function dispatchTouches(type, points) {
    currentPoints = points
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: points.map((point, id) => ({ ...point, id })) })
    await page.waitForTimeout(STEP_INTERVAL_MS)
  }

  const pressAt = (...points) => dispatchTouches('touchStart', points)
  const releaseTouches = () => dispatchTouches('touchEnd', [])
  const cancelTouches = () => dispatchTouches('touchCancel', [])

  async function moveTo(...endPoints) {
    const startPoints = currentPoints
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const progress = step / MOVE_STEP_COUNT
      const points = startPoints.map(({ x, y }, index) => ({
        x: x + (endPoints[index].x - x) * progress,
        y: y + (endPoints[index].y - y) * progress,
      }))
      await dispatchTouches('touchMove', points)
    }
  }

  /** Drags one finger and releases it without momentum. */
  async function dragBetween(startPoint, endPoint) {
    await pressAt(startPoint)
    await moveTo(endPoint)
    await page.waitForTimeout(SETTLE_DURATION_MS)
    await releaseTouches()
  }

  async function dragBy(locator, { x = 0, y = 0 }) {
    const startPoint = await getPoint(locator)
    await dragBetween(startPoint, { x: startPoint.x + x, y: startPoint.y + y })
  }

  async function longPressOn(locator) {
    await pressAt(await getPoint(locator))
    await page.waitForTimeout(LONG_PRESS_DURATION_MS)
    await releaseTouches()
  }

  return { pressAt, moveTo, releaseTouches, cancelTouches, dragBetween, dragBy, longPressOn }
}

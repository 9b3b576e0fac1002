// Touch gestures through the DevTools protocol. Playwright itself offers only taps.
const MOVE_STEP_COUNT = 12
const STEP_INTERVAL_MS = 16
const SCROLL_START_DISTANCE = 30
const LONG_PRESS_DURATION_MS = 800
/** Longer than the window over which a gesture's release velocity is measured. */
const SETTLE_DURATION_MS = 120

/** Returns the point at the given fractions of the box of `locator`, once it is still and accepts touches. */
export async function getPoint(locator, xFraction = 0.5, yFraction = 0.5) {
  await locator.page().getByTestId('tap-blocker').first().waitFor({ state: 'detached' })
  await (await locator.elementHandle()).waitForElementState('stable')
  const box = await locator.boundingBox()
  return { x: box.x + box.width * xFraction, y: box.y + box.height * yFraction }
}

/** Returns a function that reads the number of taps and drags since this call. */
export async function startGestureCounter(page) {
  await page.evaluate(() => {
    window.gestureCount = 0
    window.addEventListener('touchstart', () => window.gestureCount++, { capture: true })
  })
  return () => page.evaluate(() => window.gestureCount)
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

  /** Moves the finger and releases it without momentum. */
  async function finishDrag(endPoint) {
    await moveTo(endPoint)
    await page.waitForTimeout(SETTLE_DURATION_MS)
    await releaseTouches()
  }

  async function dragBetween(startPoint, endPoint) {
    await pressAt(startPoint)
    await finishDrag(endPoint)
  }

  async function dragBy(locator, { x = 0, y = 0 }) {
    const startPoint = await getPoint(locator)
    await dragBetween(startPoint, { x: startPoint.x + x, y: startPoint.y + y })
  }

  /** Sends the first move together with the press, so that a slow test process cannot cause a long press. */
  async function scrollDown({ x, y }, distance) {
    await Promise.all([pressAt({ x, y }), dispatchTouches('touchMove', [{ x, y: y - SCROLL_START_DISTANCE }])])
    await finishDrag({ x, y: y - distance })
  }

  async function longPressOn(locator) {
    await pressAt(await getPoint(locator))
    await page.waitForTimeout(LONG_PRESS_DURATION_MS)
    await releaseTouches()
  }

  return { pressAt, moveTo, releaseTouches, cancelTouches, dragBetween, dragBy, scrollDown, longPressOn }
}

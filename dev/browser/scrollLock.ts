function isScrollLocked(target: EventTarget): boolean {
  return target instanceof Element && getComputedStyle(target).touchAction === 'none'
}

/** A phone applies `scrollEnabled={false}` to a touch in progress. A browser reads it only when the touch starts. */
export function applyScrollLockMidTouch(): void {
  document.addEventListener(
    'touchmove',
    (event) => {
      if (event.cancelable && event.composedPath().some(isScrollLocked)) event.preventDefault()
    },
    { passive: false },
  )
}

/**
 * A browser sends the click after a touch to whatever is under the finger on release. A phone keeps a touch with the
 * view in which it began, so a sheet or a button that a gesture mounts under the finger is never pressed by it.
 */
export function ignoreClicksOnViewsMountedMidTouch(): void {
  let mountedNodes: Node[] = []
  const observer = new MutationObserver((records) => {
    mountedNodes.push(...records.flatMap((record) => [...record.addedNodes]))
  })

  function startObserving(): void {
    mountedNodes = []
    observer.observe(document.body, { childList: true, subtree: true })
  }

  function filterClick(event: MouseEvent): void {
    observer.disconnect()
    if (mountedNodes.some((node) => event.composedPath().includes(node))) event.stopPropagation()
    mountedNodes = []
  }

  document.addEventListener('pointerdown', startObserving, { capture: true })
  document.addEventListener('click', filterClick, { capture: true })
}

import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react'
import { type GestureResponderEvent, StyleSheet, View } from 'react-native'

import { TOUCH_TARGET_SIZE } from '@/theme/metrics'

const DOUBLE_TAP_TIMEOUT_MS = 300

interface PagePoint {
  x: number
  y: number
}

const BlockSecondTapContext = createContext<() => void>(() => undefined)

/**
 * Returns a function that makes the position of the latest tap ignore touches for `DOUBLE_TAP_TIMEOUT_MS`.
 * Call it from an action that must not repeat, or that puts another control at that position.
 */
export function useBlockSecondTap(): () => void {
  return use(BlockSecondTapContext)
}

/** Blocks the second tap of a double tap that mounts or unmounts the calling sheet, dialog or dock. */
export function useOverlayTapGuard(): void {
  const blockSecondTap = useBlockSecondTap()
  useLayoutEffect(() => {
    blockSecondTap()
    return blockSecondTap
  }, [blockSecondTap])
}

interface DoubleTapGuardProps {
  isVisible: boolean
  blockedPoint: PagePoint | null
  /** Must keep its identity between renders. */
  onBlockedPointChange: (point: PagePoint | null) => void
  children: ReactNode
}

/** Must fill the screen, because it positions its blocker in page coordinates. */
export function DoubleTapGuard(props: DoubleTapGuardProps): ReactElement {
  const { isVisible, blockedPoint, onBlockedPointChange, children } = props
  const tapPoint = useRef<PagePoint | null>(null)
  const blockSecondTap = useCallback(() => {
    if (tapPoint.current !== null) onBlockedPointChange(tapPoint.current)
    tapPoint.current = null
  }, [onBlockedPointChange])

  // The cleanup runs when a tap covers or closes this screen.
  useLayoutEffect(() => {
    if (isVisible) return blockSecondTap
  }, [isVisible, blockSecondTap])

  useEffect(() => {
    if (blockedPoint === null) return
    const timer = setTimeout(() => onBlockedPointChange(null), DOUBLE_TAP_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [blockedPoint, onBlockedPointChange])

  function clearTap(): void {
    tapPoint.current = null
  }

  function recordTap({ nativeEvent }: GestureResponderEvent): void {
    const touch = nativeEvent.changedTouches[0]
    if (touch !== undefined) tapPoint.current = { x: touch.pageX, y: touch.pageY }
  }

  return (
    <View onTouchStart={clearTap} onTouchEnd={recordTap} style={styles.root}>
      <BlockSecondTapContext value={blockSecondTap}>{children}</BlockSecondTapContext>
      {isVisible && blockedPoint && (
        <View
          testID="tap-blocker"
          collapsable={false}
          style={[styles.blocker, { left: blockedPoint.x, top: blockedPoint.y }]}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  blocker: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    margin: -TOUCH_TARGET_SIZE / 2,
  },
})

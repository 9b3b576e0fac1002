import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react'
import { type GestureResponderEvent, StyleSheet, View } from 'react-native'

import { TOUCH_TARGET_SIZE } from '@/theme/metrics'

const DOUBLE_TAP_TIMEOUT_MS = 300

interface BlockerPosition {
  left: number
  top: number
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

/** Must fill the screen, because it positions its blocker in page coordinates. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const tapPosition = useRef<BlockerPosition | null>(null)
  const [blockerPosition, setBlockerPosition] = useState<BlockerPosition | null>(null)
  const blockSecondTap = useCallback(() => {
    if (tapPosition.current !== null) setBlockerPosition(tapPosition.current)
    tapPosition.current = null
  }, [])

  useEffect(() => {
    if (blockerPosition === null) return
    const timer = setTimeout(() => setBlockerPosition(null), DOUBLE_TAP_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [blockerPosition])

  function clearTap(): void {
    tapPosition.current = null
  }

  function recordTap({ nativeEvent }: GestureResponderEvent): void {
    const touch = nativeEvent.changedTouches[0]
    if (touch === undefined) return
    tapPosition.current = { left: touch.pageX - TOUCH_TARGET_SIZE / 2, top: touch.pageY - TOUCH_TARGET_SIZE / 2 }
  }

  return (
    <View onTouchStart={clearTap} onTouchEnd={recordTap} style={styles.root}>
      <BlockSecondTapContext value={blockSecondTap}>{children}</BlockSecondTapContext>
      {blockerPosition && <View testID="tap-blocker" collapsable={false} style={[styles.blocker, blockerPosition]} />}
    </View>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  blocker: { position: 'absolute', width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
})

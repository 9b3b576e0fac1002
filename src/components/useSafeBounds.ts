import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

/**
 * Returns the horizontal extent of a screen's content, in window coordinates. The window's width cannot provide it:
 * whether that includes Android's navigation bar in landscape depends on the system version.
 */
export function useSafeBounds(): { left: number; width: number } {
  const frame = useSafeAreaFrame()
  const insets = useSafeAreaInsets()
  return { left: frame.x + insets.left, width: frame.width - insets.left - insets.right }
}

import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '@/theme/metrics'

import { useSafeBounds } from './useSafeBounds'

interface ContentStyle {
  paddingHorizontal: number
  paddingBottom: number
}

/** Returns the padding that centers a screen's scrolling content on a wide window and clears the home indicator. */
export function useContentStyle(): ContentStyle {
  const { bottom } = useSafeAreaInsets()
  const { width } = useSafeBounds()
  return {
    paddingHorizontal: Math.max(SCREEN_MARGIN, (width - MAX_CONTENT_WIDTH) / 2),
    paddingBottom: bottom + SCREEN_MARGIN,
  }
}

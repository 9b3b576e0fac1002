import { useWindowDimensions } from 'react-native'

import { useTheme } from '@/theme/theme'

const MIN_REGULAR_WIDTH = 360

/** Whether the window is narrow for the current text size, so that a row of buttons needs shorter contents. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useTheme().fontScale < MIN_REGULAR_WIDTH
}

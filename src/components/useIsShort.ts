import { useWindowDimensions } from 'react-native'

const MAX_SHORT_HEIGHT = 480

/** Whether the window is as short as a phone in landscape. */
export function useIsShort(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_HEIGHT
}

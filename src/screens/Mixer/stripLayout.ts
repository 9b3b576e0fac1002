export const STRIP_GAP = 6
/** The name, the pan knob and two rows of buttons, at their largest font scale. */
export const HEIGHT_WITHOUT_FADER = 194
/** A shorter strip has its fader in a second column. */
export const MIN_ONE_COLUMN_HEIGHT = 330

const MAX_HEIGHT = 460
/** The sheet's margins and header, and the master card. */
const HEIGHT_AROUND_STRIPS = 220

export function getStripHeight(windowHeight: number): number {
  const availableHeight = windowHeight - HEIGHT_AROUND_STRIPS
  return availableHeight < MIN_ONE_COLUMN_HEIGHT ? HEIGHT_WITHOUT_FADER : Math.min(MAX_HEIGHT, availableHeight)
}

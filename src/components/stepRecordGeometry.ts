// The step record: the app's mark and every song's cover. Coordinates are about the center of a disc of radius 50.
import { DARK_PALETTE } from '@/theme/palette'

import { createArcPath } from './arcPath'

export const DISC_RADIUS = 50
export const LABEL_RADIUS = 13.5
export const SPINDLE_RADIUS = 2
export const RING_WIDTH = 4

const STEP_GAP_FRACTION = 0.16

/** From the innermost ring outwards. */
export const RING_STYLES = [
  { radius: 21, color: DARK_PALETTE.drums },
  { radius: 28.3, color: DARK_PALETTE.bass },
  { radius: 35.6, color: DARK_PALETTE.synth },
  { radius: 43, color: '#82877E' },
] as const

export const LOGO_RINGS = ['.x.xx.x..x..x.x.', '..xxx..x...x...x', 'xxxx..xx.x..x.xx', 'xx.x.xx.xxxxxx..'].map(
  (steps) => Array.from(steps, (step) => step === 'x'),
)

/** Returns an SVG path with an arc for each true value of `steps`. */
export function createRingPath(radius: number, steps: readonly boolean[]): string {
  return steps
    .map((isActive, index) =>
      isActive ? createArcPath(radius, index / steps.length, (index + 1 - STEP_GAP_FRACTION) / steps.length) : '',
    )
    .join('')
}

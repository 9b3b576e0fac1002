export const SNAP_MODES = ['bar', 'beat', 'eighth', 'sixteenth', 'eighthTriplet', 'sixteenthTriplet', 'off'] as const
export type SnapMode = (typeof SNAP_MODES)[number]

const STEPS_PER_BEAT = { beat: 1, eighth: 2, sixteenth: 4, eighthTriplet: 3, sixteenthTriplet: 6 }

/** Covers the fraction of a frame by which each repeat of a loop can exceed its bars. */
const GRID_TOLERANCE_BEATS = 0.005

/** Returns the distance between grid positions, or 0 if `mode` is `off`. */
export function getGridBeats(mode: SnapMode, beatsPerBar: number): number {
  if (mode === 'off') return 0
  return mode === 'bar' ? beatsPerBar : 1 / STEPS_PER_BEAT[mode]
}

export function snapBeat(beat: number, gridBeats: number): number {
  'worklet'
  return gridBeats === 0 ? beat : Math.round(beat / gridBeats) * gridBeats
}

/** Returns the first grid position at or after `beat`. */
export function snapBeatUp(beat: number, gridBeats: number): number {
  return gridBeats === 0 ? beat : Math.ceil((beat - GRID_TOLERANCE_BEATS) / gridBeats) * gridBeats
}

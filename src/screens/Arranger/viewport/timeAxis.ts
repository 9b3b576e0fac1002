/** The mapping between beats and lane coordinates at one scroll position and zoom. */
export interface TimeAxis {
  /** The x of beat 0, which is negative once it has scrolled out of view. */
  zeroX: number
  pointsPerBeat: number
}

export function convertBeatToX(beat: number, axis: TimeAxis): number {
  'worklet'
  return axis.zeroX + beat * axis.pointsPerBeat
}

export function convertXToBeat(x: number, axis: TimeAxis): number {
  'worklet'
  return Math.max(0, (x - axis.zeroX) / axis.pointsPerBeat)
}

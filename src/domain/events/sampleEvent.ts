/** One playback of a buffer. Frame counts are in output time, except `offsetFrames`. */
export interface SampleEvent {
  /** Position in the song. */
  startFrame: number
  lengthFrames: number
  bufferIndex: number
  /** Position in the buffer at `startFrame`; can be fractional. */
  offsetFrames: number
  /** Buffer frames per output frame. A negative rate plays backwards from `offsetFrames`. */
  rate: number
  /** The rate moves from `glideStartRate` to `rate` over the first `glideFrames`. */
  glideStartRate: number
  glideFrames: number
  /** The gain moves linearly from `startGain` to `endGain` over `lengthFrames`. */
  startGain: number
  endGain: number
  /** Linear ramps inside `lengthFrames` that remove the click of a cut. */
  fadeInFrames: number
  fadeOutFrames: number
  /** Whether the event plays on to its end when the loop wraps, instead of being faded out there. */
  ringsAcrossLoop: boolean
}

/** A point of a piecewise linear gain envelope over song frames. */
export interface GainPoint {
  frame: number
  gain: number
}

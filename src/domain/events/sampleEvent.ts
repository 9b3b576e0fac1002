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

type RequiredEventFields = Pick<SampleEvent, 'startFrame' | 'lengthFrames' | 'bufferIndex'>

/** Without further `fields`, the event plays its buffer unchanged from the start. */
export function createSampleEvent(fields: RequiredEventFields & Partial<SampleEvent>): SampleEvent {
  return {
    offsetFrames: 0,
    rate: 1,
    glideStartRate: fields.rate ?? 1,
    glideFrames: 0,
    startGain: 1,
    endGain: 1,
    fadeInFrames: 0,
    fadeOutFrames: 0,
    ringsAcrossLoop: false,
    ...fields,
  }
}

/** A glide is linear in pitch, so exponential in rate. */
function getRate(event: SampleEvent, elapsedFrames: number): number {
  if (elapsedFrames >= event.glideFrames) return event.rate
  return event.glideStartRate * (event.rate / event.glideStartRate) ** (elapsedFrames / event.glideFrames)
}

/** Returns the position in the buffer `elapsedFrames` after the start of `event`: the integral of its rate. */
export function getBufferPosition(event: SampleEvent, elapsedFrames: number): number {
  const { offsetFrames, rate, glideStartRate, glideFrames } = event
  if (glideFrames === 0 || rate === glideStartRate) return offsetFrames + rate * elapsedFrames
  const glideDistance =
    ((getRate(event, elapsedFrames) - glideStartRate) * glideFrames) / Math.log(rate / glideStartRate)
  return offsetFrames + glideDistance + rate * Math.max(0, elapsedFrames - glideFrames)
}

/** Returns consecutive events that together sound like `event`, or `event` alone if `frame` is not inside it. */
export function splitEvent(event: SampleEvent, frame: number): SampleEvent[] {
  const headFrames = frame - event.startFrame
  const tailFrames = event.lengthFrames - headFrames
  if (headFrames <= event.fadeInFrames || tailFrames <= event.fadeOutFrames) return [event]
  const gain = event.startGain + ((event.endGain - event.startGain) * headFrames) / event.lengthFrames
  return [
    { ...event, lengthFrames: headFrames, endGain: gain, fadeOutFrames: 0, ringsAcrossLoop: false },
    {
      ...event,
      startFrame: frame,
      lengthFrames: tailFrames,
      offsetFrames: getBufferPosition(event, headFrames),
      glideStartRate: getRate(event, headFrames),
      glideFrames: Math.max(0, event.glideFrames - headFrames),
      startGain: gain,
      fadeInFrames: 0,
    },
  ]
}

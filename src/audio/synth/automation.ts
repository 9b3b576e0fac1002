// Schedules changes of stock parameters at context frames.
import { SAMPLE_RATE } from '@/config/limits'
import type { Envelope } from '@/domain/synth/patch'
import { TIME_CONSTANTS_PER_STAGE } from '@/domain/synth/voiceParameters'
import type { StockParam } from '@/services/audio/stockNodes'

/** The duration of a change that should be immediate but must not click. */
export const DECLICK_SECONDS = 0.02

/**
 * Keeps the conversion of a time back to a frame, which truncates, from being one frame early. It is small because a
 * browser interpolates a buffer that starts between two frames, which attenuates the noise's high frequencies.
 */
const ROUNDING_MARGIN_FRAMES = 0.01

export function convertFrameToTime(frame: number): number {
  return (frame + ROUNDING_MARGIN_FRAMES) / SAMPLE_RATE
}

/** Returns the frame at which a fall to 0 over `durationSeconds` is 80 dB down. */
export function getSilenceFrame(frame: number, durationSeconds: number): number {
  return frame + Math.ceil(2 * durationSeconds * SAMPLE_RATE)
}

/** Moves `param` from its value at `frame` to `target`, replacing whatever was scheduled after `frame`. */
export function moveParam(param: StockParam, target: number, frame: number, durationSeconds = DECLICK_SECONDS): void {
  param.cancelAndHoldAtTime(convertFrameToTime(frame))
  param.setTargetAtTime(target, convertFrameToTime(frame), durationSeconds / TIME_CONSTANTS_PER_STAGE)
}

/** Returns a function that moves `param` to a value, unless that is already its target. */
export function createParamSetter(param: StockParam, initialValue: number): (value: number, frame: number) => void {
  let target = initialValue
  return (value, frame) => {
    if (value !== target) moveParam(param, value, frame)
    target = value
  }
}

/** Schedules the attack and decay. Returns a function that applies new settings while the note is held. */
export function startEnvelope(
  param: StockParam,
  initialEnvelope: Envelope,
  initialPeak: number,
  startFrame: number,
  startValue = 0,
): (envelope: Envelope, peak: number, frame: number) => void {
  const decayFrame = startFrame + Math.round(initialEnvelope.a * SAMPLE_RATE)
  let decay = { level: initialPeak * initialEnvelope.s, seconds: initialEnvelope.d }
  param.setValueAtTime(startValue, convertFrameToTime(startFrame))
  param.linearRampToValueAtTime(initialPeak, convertFrameToTime(decayFrame))
  param.setTargetAtTime(decay.level, convertFrameToTime(decayFrame), decay.seconds / TIME_CONSTANTS_PER_STAGE)

  return (envelope, peak, frame) => {
    if (peak * envelope.s === decay.level && envelope.d === decay.seconds) return
    decay = { level: peak * envelope.s, seconds: envelope.d }
    const changeFrame = Math.max(frame, decayFrame)
    const remainingSeconds = decay.seconds - (changeFrame - decayFrame) / SAMPLE_RATE
    moveParam(param, decay.level, changeFrame, Math.max(remainingSeconds, DECLICK_SECONDS))
  }
}

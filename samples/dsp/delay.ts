import { SAMPLE_RATE } from '@/config/limits'
import { convertMsToFrames } from '@/domain/time'

import { applyFilter } from './filter'
import { applyVariableDelay } from './resample'
import { createCurve, type MixInput, mixSounds, mixToMono, type Signal, type Sound } from './signal'

const FRAMES_PER_MS = SAMPLE_RATE / 1000
const CHORUS_VOICES = [
  { minDelayMs: 11, depthMs: 2.2, rateHz: 0.53 },
  { minDelayMs: 17, depthMs: 1.8, rateHz: 0.71 },
]
const WOW_RATE_HZ = 0.9
const ECHO_REPEAT_COUNT = 4
const ECHO_FEEDBACK = 0.5
const ECHO_LOW_PASS_HZ = 4200
const ECHO_PAN = 0.8

function modulateDelay(signal: Signal, minDelayMs: number, depthMs: number, rateHz: number): Signal {
  const frameCount = signal.length + convertMsToFrames(minDelayMs + 2 * depthMs)
  const delayFrames = createCurve(frameCount, (timeMs) => {
    return FRAMES_PER_MS * (minDelayMs + depthMs * (1 - Math.cos((2 * Math.PI * rateHz * timeMs) / 1000)))
  })
  return applyVariableDelay(signal, delayFrames)
}

export function applyChorus(sound: Sound, wetGain: number): Sound {
  const input = mixToMono(sound)
  const wet = CHORUS_VOICES.map(({ minDelayMs, depthMs, rateHz }) => modulateDelay(input, minDelayMs, depthMs, rateHz))
  return mixSounds([{ sound }, { sound: wet, gain: wetGain }])
}

/** The slow pitch drift of a worn tape. */
export function applyWow(signal: Signal, depthCents: number): Signal {
  const depthMs = (1000 * (2 ** (depthCents / 1200) - 1)) / (2 * Math.PI * WOW_RATE_HZ)
  return modulateDelay(signal, 0, depthMs, WOW_RATE_HZ)
}

/** Slows playback linearly to a halt over `durationMs`. */
export function applyTapeStop(signal: Signal, durationMs: number): Signal {
  const getDelayFrames = (timeMs: number): number => (FRAMES_PER_MS * timeMs * timeMs) / (2 * durationMs)
  return applyVariableDelay(signal, createCurve(convertMsToFrames(durationMs), getDelayFrames))
}

/** Repeats alternate between the sides and get darker. */
export function applyPingPongEcho(sound: Sound, delayMs: number, wetGain: number): Sound {
  const inputs: MixInput[] = [{ sound }]
  let repeat = mixToMono(sound)
  for (let repeatIndex = 0; repeatIndex < ECHO_REPEAT_COUNT; repeatIndex++) {
    repeat = applyFilter(repeat, 'lowPass', ECHO_LOW_PASS_HZ)
    inputs.push({
      sound: [repeat],
      gain: wetGain * ECHO_FEEDBACK ** repeatIndex,
      pan: repeatIndex % 2 === 0 ? -ECHO_PAN : ECHO_PAN,
      startFrame: convertMsToFrames(delayMs * (repeatIndex + 1)),
    })
  }
  return mixSounds(inputs)
}

import { convertDbToGain } from '@/domain/decibels'
import type { SampleRole } from '@/domain/sample'
import { convertMsToFrames } from '@/domain/time'

import { applySoftClip } from '../dsp/distortion'
import { applyFades } from '../dsp/envelope'
import { applyFilter } from '../dsp/filter'
import { measureLoudnessDb } from '../dsp/loudness'
import { applyReverb } from '../dsp/reverb'
import { addSignal, getFrameCount, scaleSignal, type Signal, type Sound } from '../dsp/signal'
import { trimTail, trimToOnset } from '../dsp/trim'
import { ROLE_SETTINGS } from './roles'

const SUBSONIC_CUTOFF_HZ = 12
const LOW_CUT_HZ = 90
const CLIP_KNEE = convertDbToGain(-3)
const CLIP_CEILING = convertDbToGain(-0.6)
const TAIL_THRESHOLD_DB = -52
const FADE_IN_FRAMES = 6
const SWELL_FADE_FRAMES = convertMsToFrames(8)
/** The share of a one-shot's length over which it fades out. */
const FADE_OUT_RATIO = 0.18

function applyLowCut(sound: Sound, role: SampleRole): Sound {
  const cutoffHz = ROLE_SETTINGS[role].hasLowCut ? LOW_CUT_HZ : SUBSONIC_CUTOFF_HZ
  return sound.map((channel) => applyFilter(channel, 'highPass', cutoffHz))
}

/** Subtracts the mean under a parabolic window, which leaves both ends unchanged. */
function removeDcOffset(signal: Signal): Signal {
  let sum = 0
  for (let frame = 0; frame < signal.length; frame++) sum += signal[frame] ?? 0
  const mean = sum / signal.length
  const output = new Float32Array(signal.length)
  for (let frame = 0; frame < signal.length; frame++) {
    const progress = frame / (signal.length - 1)
    output[frame] = (signal[frame] ?? 0) - 6 * mean * progress * (1 - progress)
  }
  return output
}

function setLoudness(sound: Sound, role: SampleRole): Sound {
  const gain = convertDbToGain(ROLE_SETTINGS[role].loudnessDb - measureLoudnessDb(sound))
  return sound.map((channel) => removeDcOffset(applySoftClip(scaleSignal(channel, gain), CLIP_KNEE, CLIP_CEILING)))
}

export function masterOneShot(input: Sound, role: SampleRole): Sound {
  const { maxDurationMs = Infinity, isSwell, ambience } = ROLE_SETTINGS[role]
  const untrimmed = applyLowCut(ambience ? applyReverb(input, ambience) : input, role)
  const started = isSwell ? untrimmed : trimToOnset(untrimmed)
  const limited = started.map((channel) => channel.subarray(0, convertMsToFrames(maxDurationMs)))
  // A riser keeps its length and its level to the end, because it ends on a beat.
  const sound = role === 'riser' ? limited : trimTail(limited, TAIL_THRESHOLD_DB)
  const fadeInFrames = isSwell ? SWELL_FADE_FRAMES : FADE_IN_FRAMES
  const fadeOutFrames = role === 'riser' ? SWELL_FADE_FRAMES : Math.round(getFrameCount(sound) * FADE_OUT_RATIO)
  const faded = sound.map((channel) => applyFades(channel, fadeInFrames, fadeOutFrames))
  return setLoudness(faded, role)
}

/** Adds everything after `frameCount` to the start, which is what a listener hears from the second repeat on. */
function wrapTail(signal: Signal, frameCount: number): Signal {
  const output = new Float32Array(frameCount)
  for (let frame = 0; frame < signal.length; frame += frameCount) addSignal(output, signal.subarray(frame))
  return output
}

export function masterLoop(input: Sound, role: SampleRole, frameCount: number): Sound {
  const wrapped = applyLowCut(input, role).map((channel) => wrapTail(channel, frameCount))
  return setLoudness(wrapped, role)
}

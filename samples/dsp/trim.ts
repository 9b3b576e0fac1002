import { convertDbToGain } from '@/domain/decibels'
import { convertMsToFrames } from '@/domain/time'

import { applyFades } from './envelope'
import { measurePeak, type Sound } from './signal'

const ONSET_THRESHOLD_DB = -18
const PRE_ROLL_FRAMES = convertMsToFrames(1)

/** Removes what precedes the attack, except for a short fade-in. */
export function trimToOnset(sound: Sound): Sound {
  const threshold = measurePeak(sound) * convertDbToGain(ONSET_THRESHOLD_DB)
  const onsetFrames = sound.map((channel) => channel.findIndex((value) => Math.abs(value) >= threshold))
  const startFrame = Math.min(...onsetFrames.filter((frame) => frame >= 0)) - PRE_ROLL_FRAMES
  return startFrame > 0 ? sound.map((channel) => applyFades(channel.subarray(startFrame), PRE_ROLL_FRAMES, 0)) : sound
}

/** Removes the end of `sound` that stays below `thresholdDb`, relative to its peak. */
export function trimTail(sound: Sound, thresholdDb: number): Sound {
  const threshold = measurePeak(sound) * convertDbToGain(thresholdDb)
  const lastFrames = sound.map((channel) => channel.findLastIndex((value) => Math.abs(value) >= threshold))
  return sound.map((channel) => channel.subarray(0, Math.max(...lastFrames) + 1))
}

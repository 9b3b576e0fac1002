import { convertMsToFrames } from '@/domain/time'

import { applyFilter } from './filter'
import { getFrameCount, mixSignals, type Signal, type Sound } from './signal'

/** About the integration time of the ear, so that a short hit and a sustained note are comparable. */
const WINDOW_FRAMES = convertMsToFrames(200)

/** The K-weighting of ITU-R BS.1770: a 4 dB high shelf at 1682 Hz and a high-pass filter at 38 Hz. */
export function applyKWeighting(signal: Signal): Signal {
  const shelved = mixSignals([
    [signal, 1],
    [applyFilter(signal, 'bandPass', 1682), 0.2587],
    [applyFilter(signal, 'highPass', 1682), 0.5849],
  ])
  return applyFilter(shelved, 'highPass', 38.1, 0.5)
}

/** Returns the K-weighted power of the loudest window, averaged over the channels, in dBFS. */
export function measureLoudnessDb(sound: Sound): number {
  const powers = new Float32Array(getFrameCount(sound))
  for (const channel of sound.map(applyKWeighting)) {
    for (let frame = 0; frame < powers.length; frame++) {
      const value = channel[frame] ?? 0
      powers[frame] = (powers[frame] ?? 0) + value * value
    }
  }
  let energy = 0
  let maxEnergy = 0
  for (let frame = 0; frame < powers.length; frame++) {
    energy += powers[frame] ?? 0
    if (frame >= WINDOW_FRAMES) energy -= powers[frame - WINDOW_FRAMES] ?? 0
    if (energy > maxEnergy) maxEnergy = energy
  }
  return 10 * Math.log10(maxEnergy / (WINDOW_FRAMES * sound.length))
}

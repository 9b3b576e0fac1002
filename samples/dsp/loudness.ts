import { convertMsToFrames } from '@/domain/time'

import { getFrameCount, type Signal, type Sound } from './signal'

// The K-weighting filters of ITU-R BS.1770, as biquads for 44.1 kHz.
const HIGH_SHELF = { b0: 1.5308412301, b1: -2.6509799952, b2: 1.1690790799, a1: -1.6636551133, a2: 0.7125954281 }
const HIGH_PASS = { b0: 1, b1: -2, b2: 1, a1: -1.9891696736, a2: 0.9891990358 }

export const BLOCK_FRAMES = convertMsToFrames(10)
/** 200 ms is about the integration time of the ear, so a short hit and a sustained note are comparable. */
const BLOCKS_PER_WINDOW = 20

function addWeightedEnergies(blockEnergies: Float64Array, signal: Signal): void {
  let shelfState1 = 0
  let shelfState2 = 0
  let highPassState1 = 0
  let highPassState2 = 0
  for (let blockIndex = 0; blockIndex < blockEnergies.length; blockIndex++) {
    const endFrame = Math.min(signal.length, (blockIndex + 1) * BLOCK_FRAMES)
    let energy = blockEnergies[blockIndex] ?? 0
    for (let frame = blockIndex * BLOCK_FRAMES; frame < endFrame; frame++) {
      const input = signal[frame] ?? 0
      const shelved = HIGH_SHELF.b0 * input + shelfState1
      shelfState1 = HIGH_SHELF.b1 * input + shelfState2 - HIGH_SHELF.a1 * shelved
      shelfState2 = HIGH_SHELF.b2 * input - HIGH_SHELF.a2 * shelved
      const weighted = HIGH_PASS.b0 * shelved + highPassState1
      highPassState1 = HIGH_PASS.b1 * shelved + highPassState2 - HIGH_PASS.a1 * weighted
      highPassState2 = HIGH_PASS.b2 * shelved - HIGH_PASS.a2 * weighted
      energy += weighted * weighted
    }
    blockEnergies[blockIndex] = energy
    // Rounding flushes a decayed state to zero before it becomes a slow subnormal number.
    shelfState1 = Math.fround(shelfState1)
    shelfState2 = Math.fround(shelfState2)
  }
}

/** Returns the K-weighted energy of each run of `BLOCK_FRAMES`, summed over the channels. */
export function measureBlockEnergies(sound: Sound): Float64Array {
  const blockEnergies = new Float64Array(Math.ceil(getFrameCount(sound) / BLOCK_FRAMES))
  for (const channel of sound) addWeightedEnergies(blockEnergies, channel)
  return blockEnergies
}

/** Returns the K-weighted power of the loudest window, averaged over the channels, in dBFS. */
export function measureLoudnessDb(sound: Sound): number {
  const blockEnergies = measureBlockEnergies(sound)
  let energy = 0
  let maxEnergy = 0
  for (const [blockIndex, blockEnergy] of blockEnergies.entries()) {
    energy += blockEnergy - (blockEnergies[blockIndex - BLOCKS_PER_WINDOW] ?? 0)
    maxEnergy = Math.max(maxEnergy, energy)
  }
  return 10 * Math.log10(maxEnergy / (BLOCKS_PER_WINDOW * BLOCK_FRAMES * sound.length))
}

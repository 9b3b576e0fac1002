import { BLOCK_FRAMES, measureBlockEnergies } from '../../../samples/dsp/loudness'

// Windows of 400 ms that overlap by 75%.
const BLOCKS_PER_WINDOW = 40
const BLOCKS_PER_HOP = 10
const ABSOLUTE_GATE_LUFS = -70
const RELATIVE_GATE_LU = -10

function computeMeanLufs(powers) {
  return -0.691 + 10 * Math.log10(powers.reduce((sum, power) => sum + power, 0) / powers.length)
}

/** Returns the gated, integrated loudness of ITU-R BS.1770. */
export function measureLufs(channels) {
  const energies = measureBlockEnergies(channels)
  const powers = []
  for (let start = 0; start + BLOCKS_PER_WINDOW <= energies.length; start += BLOCKS_PER_HOP) {
    const energy = energies.subarray(start, start + BLOCKS_PER_WINDOW).reduce((sum, value) => sum + value, 0)
    powers.push(energy / (BLOCKS_PER_WINDOW * BLOCK_FRAMES))
  }
  const audiblePowers = powers.filter((power) => computeMeanLufs([power]) > ABSOLUTE_GATE_LUFS)
  const gateLufs = computeMeanLufs(audiblePowers) + RELATIVE_GATE_LU
  return computeMeanLufs(audiblePowers.filter((power) => computeMeanLufs([power]) > gateLufs))
}

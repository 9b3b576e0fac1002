import { MAX_PEAK_VALUE } from '@/domain/sample'

export const WAVEFORM_BAR_WIDTH = 1.75
const BAR_SPACING = 3

/** Returns the largest of `peaks` in [`startIndex`, `endIndex`), scaled to [0, 1]. Reads at least one peak. */
export function getMaxPeak(peaks: Uint8Array, startIndex: number, endIndex: number): number {
  const firstIndex = Math.floor(startIndex)
  let maxPeak = peaks[firstIndex] ?? 0
  for (let index = firstIndex + 1; index < endIndex; index++) maxPeak = Math.max(maxPeak, peaks[index] ?? 0)
  return maxPeak / MAX_PEAK_VALUE
}

/** Returns an SVG path of vertical bars. `getLevel` gives the level in [0, 1] between two x coordinates. */
export function createWaveformPath(
  width: number,
  height: number,
  getLevel: (startX: number, endX: number) => number,
): string {
  let path = ''
  for (let x = 0; x + WAVEFORM_BAR_WIDTH <= width; x += BAR_SPACING) {
    // The round caps add one bar width to each bar's height.
    const barHeight = Math.max(0.1, getLevel(x, x + BAR_SPACING) * (height - WAVEFORM_BAR_WIDTH))
    path += `M${x + 1} ${((height - barHeight) / 2).toFixed(1)}v${barHeight.toFixed(1)}`
  }
  return path
}

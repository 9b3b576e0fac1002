import { BPM_RANGE, DEFAULT_BPM } from '@/config/limits'

import { clampToRange } from './range'
import { convertBeatsToMs, convertMsToBeats } from './time'

const NUMBER_BEFORE_BPM_PATTERN = /(?:^|\D)(\d{2,3}(?:\.\d+)?)[\s_-]*bpm/gi
const NUMBER_AFTER_BPM_PATTERN = /bpm[\s_:=-]*(\d{2,3}(?:\.\d+)?)(?!\d)/gi

/** A loop at either end of `BPM_RANGE` can fall just outside it, because its length is a whole number of frames. */
const BPM_TOLERANCE = 0.01

function isSupportedBpm(bpm: number): boolean {
  return Math.abs(bpm - clampToRange(bpm, BPM_RANGE)) <= BPM_TOLERANCE
}

function parseBpmFromName(fileName: string): number | null {
  const matches = [...fileName.matchAll(NUMBER_BEFORE_BPM_PATTERN), ...fileName.matchAll(NUMBER_AFTER_BPM_PATTERN)]
  return matches.map((match) => Number(match[1])).find(isSupportedBpm) ?? null
}

/** Returns the supported tempo nearest to `DEFAULT_BPM` at which `durationMs` is a whole number of bars. */
function estimateBpmFromDuration(durationMs: number, beatsPerBar: number): number | null {
  const barCountAtDefaultBpm = convertMsToBeats(durationMs, DEFAULT_BPM) / beatsPerBar
  const bpmOfOneBar = convertBeatsToMs(beatsPerBar, 1) / durationMs
  const candidates = [Math.floor(barCountAtDefaultBpm), Math.ceil(barCountAtDefaultBpm)]
    .map((barCount) => barCount * bpmOfOneBar)
    .filter(isSupportedBpm)
    .sort((first, second) => Math.abs(first - DEFAULT_BPM) - Math.abs(second - DEFAULT_BPM))
  return candidates[0] ?? null
}

/** Returns a sample's `originalBpm`, or null for a one-shot. A tempo in `fileName` takes precedence. */
export function detectBpm(fileName: string, durationMs: number, beatsPerBar = 4): number | null {
  const bpm = parseBpmFromName(fileName) ?? estimateBpmFromDuration(durationMs, beatsPerBar)
  return bpm === null ? null : clampToRange(bpm, BPM_RANGE)
}

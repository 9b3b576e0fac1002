import { SEMITONES_PER_OCTAVE } from '../key'
import { createRandom } from '../random'
import type { SynthSound } from './patch'

type ArpSettings = SynthSound['arp']

/** A rate is a note value, so 1/4 is one beat. */
export const ARP_STEP_BEATS: Record<ArpSettings['rate'], number> = { '1/4': 1, '1/8': 0.5, '1/16': 0.25, '1/32': 0.125 }

/** Returns one cycle of the arpeggio. Up-down does not repeat its highest and lowest note. */
export function listArpeggioPitches({ mode, octaves }: ArpSettings, heldPitches: readonly number[]): number[] {
  const pitches = heldPitches.flatMap((pitch) =>
    Array.from({ length: octaves }, (_, octave) => pitch + octave * SEMITONES_PER_OCTAVE),
  )
  const ascending = [...new Set(pitches)].sort((left, right) => left - right)
  const descending = [...ascending].reverse()
  if (mode === 'down') return descending
  return mode === 'upDown' ? [...ascending, ...descending.slice(1, -1)] : ascending
}

/**
 * Returns the pitch at `step` of an arpeggio that began at `firstStep`. A random pitch depends only on `step`, so that
 * a recording has the notes that were heard.
 */
export function getArpeggioPitch(
  arp: ArpSettings,
  heldPitches: readonly number[],
  step: number,
  firstStep: number,
): number | undefined {
  const cycle = listArpeggioPitches(arp, heldPitches)
  if (cycle.length === 0) return undefined
  return arp.mode === 'random' ? createRandom(step).pickItem(cycle) : cycle[(step - firstStep) % cycle.length]
}

import { SIXTEENTHS_PER_BEAT } from '../time'

export interface MotifNote {
  startBeat: number
  lengthBeats: number
  /** Zero-based scale degree. */
  degree: number
}

/**
 * Parses a bar such as `5-3-1-5- 6--5--..`, one character a sixteenth: a digit starts that scale degree (1 is the
 * root and 8 its octave), `-` holds it and `.` is a rest. The bar is cut or repeated to fill `beatsPerBar`.
 */
export function parseMotif(motif: string, beatsPerBar: number): MotifNote[] {
  const steps = motif
    .replaceAll(' ', '')
    .repeat(2)
    .slice(0, beatsPerBar * SIXTEENTHS_PER_BEAT)
  return Array.from(steps.matchAll(/(\d)-*/g), (match) => ({
    startBeat: match.index / SIXTEENTHS_PER_BEAT,
    lengthBeats: match[0].length / SIXTEENTHS_PER_BEAT,
    degree: Number(match[1]) - 1,
  }))
}

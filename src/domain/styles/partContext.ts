import type { Project } from '../project'
import type { Style } from './style'

export const PHRASE_BAR_COUNT = 4

/** What a generated part has to fit. */
export interface PartContext extends Pick<Project, 'key' | 'beatsPerBar' | 'styleId'> {
  style: Style
  /** One chord root for each bar of the part. */
  chordDegrees: readonly number[]
  /** Relative to the start of the part. */
  kickBeats: readonly number[]
}

export function isPhraseEnd(barIndex: number): boolean {
  return (barIndex + 1) % PHRASE_BAR_COUNT === 0
}

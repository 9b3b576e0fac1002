// Expands a note into the hits that it plays, with its roll and the song's swing applied.
import { isOnGrid, type Note, type Roll } from './pattern'

const SWING_PERIOD_BEATS = 0.5
/** Thirty-second notes, the finest straight grid of the editors. */
const STRAIGHT_STEPS_PER_BEAT = 8
const ROLL_MIN_GAIN = 0.25
const ROLL_PITCH_SEMITONES = 7

export interface NoteHit {
  /** The position without swing, which decides whether a trimmed clip contains the hit. */
  gridBeat: number
  startBeat: number
  endBeat: number
  /** Fractional within a pitch ramp. */
  pitch: number
  gain: number
  glide: boolean
  /** Whether the next hit of the same roll starts at `endBeat`. */
  isCutByRoll: boolean
}

/**
 * Moves the middle of each eighth note toward its last third, and the straight positions around it in proportion.
 * Triplet positions do not move.
 */
function applySwing(beat: number, swing: number): number {
  if (!isOnGrid(beat, STRAIGHT_STEPS_PER_BEAT)) return beat
  const phase = (beat % SWING_PERIOD_BEATS) / SWING_PERIOD_BEATS
  const maxDelayBeats = SWING_PERIOD_BEATS * (2 / 3 - 1 / 2)
  return beat + swing * maxDelayBeats * (1 - Math.abs(2 * phase - 1))
}

/** Returns the gain and transposition of one hit of `roll`. */
export function getRollRamp(roll: Roll | null, hitIndex: number): { gain: number; semitones: number } {
  if (roll === null || roll.ramp === 'none') return { gain: 1, semitones: 0 }
  const progress = hitIndex / (roll.hitCount - 1)
  switch (roll.ramp) {
    case 'volumeUp':
      return { gain: ROLL_MIN_GAIN + (1 - ROLL_MIN_GAIN) * progress, semitones: 0 }
    case 'volumeDown':
      return { gain: 1 - (1 - ROLL_MIN_GAIN) * progress, semitones: 0 }
    case 'pitchUp':
      return { gain: 1, semitones: ROLL_PITCH_SEMITONES * progress }
    case 'pitchDown':
      return { gain: 1, semitones: -ROLL_PITCH_SEMITONES * progress }
  }
}

export function listNoteHits(note: Note, swing: number): NoteHit[] {
  const hitCount = note.roll?.hitCount ?? 1
  const startBeat = applySwing(note.startBeat, swing)
  const lengthBeats = applySwing(note.startBeat + note.lengthBeats, swing) - startBeat
  return Array.from({ length: hitCount }, (_, index) => {
    const { gain, semitones } = getRollRamp(note.roll, index)
    return {
      gridBeat: note.startBeat + (note.lengthBeats * index) / hitCount,
      startBeat: startBeat + (lengthBeats * index) / hitCount,
      endBeat: startBeat + (lengthBeats * (index + 1)) / hitCount,
      pitch: note.pitch + semitones,
      gain: note.velocity * gain,
      glide: note.glide && index === 0,
      isCutByRoll: index < hitCount - 1,
    }
  })
}

import { type BeatRange, containsBeat } from '../beatRange'
import { snapBeatUp } from '../edits/snap'
import { clearRange } from './barEdits'
import { addNote, replaceNote, setNotes } from './noteEdits'
import { BEAT_TOLERANCE, createNote, type Note, type Pattern, type Roll } from './pattern'
import type { Voicing } from './voicing'

export const FILL_INTERVALS = [1, 2, 4] as const

/** Returns the index of the step that contains `beat`. */
export function getStepIndex(beat: number, stepsPerBeat: number): number {
  'worklet'
  return Math.floor((beat + BEAT_TOLERANCE) * stepsPerBeat)
}

/** Returns the first note within a step, which is off the grid if it was written on another one. */
export function findStepNote(pattern: Pattern, stepIndex: number): Note | undefined {
  return pattern.notes.find((note) => getStepIndex(note.startBeat, pattern.stepsPerBeat) === stepIndex)
}

export function isStepInsideRoll({ notes, stepsPerBeat }: Pattern, stepIndex: number): boolean {
  return notes.some(
    ({ roll, startBeat, lengthBeats }) =>
      roll !== null && containsBeat({ startBeat, endBeat: startBeat + lengthBeats }, stepIndex / stepsPerBeat),
  )
}

export function getStepLengthBeats({ stepsPerBeat }: Pattern, { holdBeats }: Voicing): number {
  return Math.max(1 / stepsPerBeat, snapBeatUp(holdBeats, 1 / stepsPerBeat))
}

export function createStepNote(pattern: Pattern, stepIndex: number, voicing: Voicing): Note {
  const startBeat = stepIndex / pattern.stepsPerBeat
  return createNote({ startBeat, lengthBeats: getStepLengthBeats(pattern, voicing), pitch: voicing.pitch })
}

function getStepRange({ stepsPerBeat }: Pattern, stepIndex: number): BeatRange {
  return { startBeat: stepIndex / stepsPerBeat, endBeat: (stepIndex + 1) / stepsPerBeat }
}

/** Replaces the notes within the step of `note`. */
export function setStepNote(pattern: Pattern, note: Note, voicing: Voicing): Pattern {
  const stepRange = getStepRange(pattern, getStepIndex(note.startBeat, pattern.stepsPerBeat))
  return addNote(clearRange(pattern, stepRange), note, voicing)
}

/** A bass note that the step had cut is held again, because the pads cannot change a length. */
export function clearStep(pattern: Pattern, stepIndex: number, voicing: Voicing): Pattern {
  const stepRange = getStepRange(pattern, stepIndex)
  const holdBeats = getStepLengthBeats(pattern, voicing)
  const notes = clearRange(pattern, stepRange).notes.map((note) => {
    const wasCut =
      voicing.isMonophonic && note.roll === null && containsBeat(stepRange, note.startBeat + note.lengthBeats)
    return wasCut ? { ...note, lengthBeats: Math.max(note.lengthBeats, holdBeats) } : note
  })
  return setNotes(pattern, notes, voicing)
}

/** Replaces the notes with one on every `interval`-th step. */
export function fillSteps(pattern: Pattern, interval: number, voicing: Voicing): Pattern {
  const noteCount = Math.ceil(getStepIndex(pattern.lengthBeats, pattern.stepsPerBeat) / interval)
  const notes = Array.from({ length: noteCount }, (_, index) => createStepNote(pattern, index * interval, voicing))
  return setNotes(pattern, notes, voicing)
}

/** Returns `note` with a roll of `hitCount`, or without one. A new roll spans one step. */
export function applyRoll(pattern: Pattern, note: Note, hitCount: Roll['hitCount'] | null, voicing: Voicing): Note {
  if (hitCount === null) {
    return note.roll === null ? note : { ...note, roll: null, lengthBeats: getStepLengthBeats(pattern, voicing) }
  }
  if (note.roll !== null) return { ...note, roll: { ...note.roll, hitCount } }
  return { ...note, roll: { hitCount, ramp: 'none' }, lengthBeats: 1 / pattern.stepsPerBeat }
}

/** Spreads the roll of `note` over `stepCount` steps, and clears the later ones. */
export function setRollLength(pattern: Pattern, note: Note, stepCount: number, voicing: Voicing): Pattern {
  const lengthBeats = stepCount / pattern.stepsPerBeat
  const coveredRange = { startBeat: note.startBeat + 1 / pattern.stepsPerBeat, endBeat: note.startBeat + lengthBeats }
  return replaceNote(clearRange(pattern, coveredRange), note, { ...note, lengthBeats }, voicing)
}

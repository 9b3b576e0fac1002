// The note grid's rows, hit testing and drag arithmetic. Points are relative to the grid's content.
import type { Point } from '@/components/geometry'
import { snapBeat } from '@/domain/edits/snap'
import { isInKey, type Key, MIDI_NOTE_RANGE } from '@/domain/key'
import { BEAT_TOLERANCE, type Note } from '@/domain/pattern/pattern'
import { clampToRange } from '@/domain/range'

export const ROW_HEIGHT = 44
/** How far the resize handle of the selected note reaches beyond its end. */
export const HANDLE_WIDTH = 22
const INNER_HANDLE_WIDTH = 14
const PITCH_SPAN_SEMITONES = 24

export interface GridModel {
  notes: readonly Note[]
  selectedNote: Note | undefined
  /** The pitch of each row, from the top. */
  pitches: readonly number[]
  lengthBeats: number
  gridBeats: number
}

export interface NoteDrag {
  note: Note
  part: 'body' | 'end'
}

/** Returns two octaves on either side of `centerPitch`, within `lockedKey` if any, and the pitch of every note. */
export function listRowPitches(centerPitch: number, notes: readonly Note[], lockedKey: Key | null): number[] {
  const spanPitches = Array.from({ length: 2 * PITCH_SPAN_SEMITONES + 1 }, (_, index) =>
    clampToRange(centerPitch - PITCH_SPAN_SEMITONES + index, MIDI_NOTE_RANGE),
  ).filter((pitch) => lockedKey === null || isInKey(pitch, lockedKey))
  return [...new Set([...spanPitches, ...notes.map((note) => note.pitch)])].sort((left, right) => right - left)
}

export function getRowTop(pitches: readonly number[], pitch: number): number {
  return pitches.filter((rowPitch) => rowPitch > pitch).length * ROW_HEIGHT
}

/** Positions are percentages of the content's width, so that a zoom changes one width and renders nothing. */
export function convertBeatsToPercent(beats: number, lengthBeats: number): `${number}%` {
  return `${(beats / lengthBeats) * 100}%`
}

export function getPitchAt({ pitches }: GridModel, y: number): number | undefined {
  'worklet'
  return pitches[Math.floor(y / ROW_HEIGHT)]
}

export function getCellBeat({ gridBeats }: GridModel, beat: number): number {
  return Math.floor(beat / gridBeats) * gridBeats
}

export function findNoteAt(model: GridModel, point: Point, beatWidth: number): Note | undefined {
  'worklet'
  const pitch = getPitchAt(model, point.y)
  const beat = point.x / beatWidth
  return model.notes.find(
    (note) => note.pitch === pitch && beat >= note.startBeat && beat < note.startBeat + note.lengthBeats,
  )
}

/** Returns what a drag from `point` changes, or null if it scrolls. */
export function findNoteDrag(model: GridModel, point: Point, beatWidth: number): NoteDrag | null {
  'worklet'
  const getDistancePastEnd = (note: Note): number => point.x - (note.startBeat + note.lengthBeats) * beatWidth
  const { selectedNote } = model
  if (selectedNote !== undefined && selectedNote.pitch === getPitchAt(model, point.y)) {
    const distance = getDistancePastEnd(selectedNote)
    if (distance >= 0 && distance < HANDLE_WIDTH) return { note: selectedNote, part: 'end' }
  }
  const note = findNoteAt(model, point, beatWidth)
  if (note === undefined) return null
  const handleWidth = Math.min(INNER_HANDLE_WIDTH, (note.lengthBeats * beatWidth) / 3)
  return { note, part: getDistancePastEnd(note) >= -handleWidth ? 'end' : 'body' }
}

/** Returns the note after a drag by `offset`, snapped to the grid and kept inside the pattern. */
export function getDraggedNote(model: GridModel, { note, part }: NoteDrag, offset: Point, beatWidth: number): Note {
  'worklet'
  const { pitches, lengthBeats, gridBeats } = model
  const offsetBeats = offset.x / beatWidth
  if (part === 'end') {
    const endBeat = snapBeat(note.startBeat + note.lengthBeats + offsetBeats, gridBeats)
    const lengthRange = { min: Math.min(gridBeats, note.lengthBeats), max: lengthBeats - note.startBeat }
    return { ...note, lengthBeats: clampToRange(endBeat - note.startBeat, lengthRange) }
  }
  const rowIndex = pitches.indexOf(note.pitch) + Math.round(offset.y / ROW_HEIGHT)
  const pitch = pitches[clampToRange(rowIndex, { min: 0, max: pitches.length - 1 })] ?? note.pitch
  // A vertical drag keeps the position of a note that is off the grid.
  if (Math.abs(offsetBeats) < gridBeats / 2) return { ...note, pitch }
  const startRange = { min: 0, max: lengthBeats - gridBeats }
  return { ...note, pitch, startBeat: clampToRange(snapBeat(note.startBeat + offsetBeats, gridBeats), startRange) }
}

/** Returns the note from whose pitch `note` would glide. */
export function findPreviousNote(notes: readonly Note[], note: Note): Note | undefined {
  return notes
    .filter((other) => other.startBeat < note.startBeat - BEAT_TOLERANCE)
    .sort((left, right) => left.startBeat - right.startBeat)
    .at(-1)
}

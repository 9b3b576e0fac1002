import { BEAT_TOLERANCE, type Note, type Pattern } from './pattern'
import type { Voicing } from './voicing'

/** Identifies a note, since no two notes of a pattern share both values. */
export type NotePosition = Pick<Note, 'startBeat' | 'pitch'>

function haveSameStart(left: NotePosition, right: NotePosition): boolean {
  return Math.abs(left.startBeat - right.startBeat) < BEAT_TOLERANCE
}

/** Whether the two notes cannot sound at once. */
function haveSameVoice(left: Note, right: Note, { isMonophonic }: Voicing): boolean {
  return isMonophonic || left.pitch === right.pitch
}

export function findNote(pattern: Pattern, position: NotePosition): Note | undefined {
  return pattern.notes.find((note) => note.pitch === position.pitch && haveSameStart(note, position))
}

/** Replaces all notes. Each is shortened to end with the pattern, or at the next note that shares its voice. */
export function setNotes(pattern: Pattern, notes: readonly Note[], voicing: Voicing): Pattern {
  const sortedNotes = [...notes].sort((left, right) => left.startBeat - right.startBeat)
  const fittedNotes = sortedNotes.map((note) => {
    const nextNote = sortedNotes.find(
      (other) => other.startBeat > note.startBeat + BEAT_TOLERANCE && haveSameVoice(note, other, voicing),
    )
    const maxLengthBeats = (nextNote?.startBeat ?? pattern.lengthBeats) - note.startBeat
    return note.lengthBeats > maxLengthBeats + BEAT_TOLERANCE ? { ...note, lengthBeats: maxLengthBeats } : note
  })
  return { ...pattern, notes: fittedNotes }
}

/** `note` replaces a note that starts with it in the same voice. */
export function addNote(pattern: Pattern, note: Note, voicing: Voicing): Pattern {
  const otherNotes = pattern.notes.filter(
    (other) => !(haveSameStart(note, other) && haveSameVoice(note, other, voicing)),
  )
  return setNotes(pattern, [...otherNotes, note], voicing)
}

export function deleteNote(pattern: Pattern, position: NotePosition): Pattern {
  const deletedNote = findNote(pattern, position)
  return { ...pattern, notes: pattern.notes.filter((note) => note !== deletedNote) }
}

export function replaceNote(pattern: Pattern, position: NotePosition, note: Note, voicing: Voicing): Pattern {
  return addNote(deleteNote(pattern, position), note, voicing)
}

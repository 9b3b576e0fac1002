// After a change of `beatsPerBar` a pattern can end mid-bar; its partial last bar counts as a bar.
import { PATTERN_BAR_COUNT_RANGE } from '@/config/limits'

import { type BeatRange, containsBeat } from '../beatRange'
import type { Note, Pattern } from './pattern'

export function getBarCount(pattern: Pattern, beatsPerBar: number): number {
  return Math.ceil(pattern.lengthBeats / beatsPerBar)
}

export function getBarRange(pattern: Pattern, barIndex: number, beatsPerBar: number): BeatRange {
  const startBeat = barIndex * beatsPerBar
  return { startBeat, endBeat: Math.min(pattern.lengthBeats, startBeat + beatsPerBar) }
}

/** Deletes the notes that start in `range`. */
export function clearRange(pattern: Pattern, range: BeatRange): Pattern {
  const notes = pattern.notes.filter((note) => !containsBeat(range, note.startBeat))
  return notes.length === pattern.notes.length ? pattern : { ...pattern, notes }
}

function shiftNote(note: Note, offsetBeats: number, patternLengthBeats: number): Note {
  const startBeat = Math.max(0, note.startBeat + offsetBeats)
  return { ...note, startBeat, lengthBeats: Math.min(note.lengthBeats, patternLengthBeats - startBeat) }
}

export function canAddBar(pattern: Pattern, beatsPerBar: number): boolean {
  return getBarCount(pattern, beatsPerBar) < PATTERN_BAR_COUNT_RANGE.max
}

/** Appends a copy of the last bar, as the starting point of a variation. */
export function addBar(pattern: Pattern, beatsPerBar: number): Pattern {
  if (!canAddBar(pattern, beatsPerBar)) return pattern
  const barCount = getBarCount(pattern, beatsPerBar)
  const lengthBeats = (barCount + 1) * beatsPerBar
  const lastBar = getBarRange(pattern, barCount - 1, beatsPerBar)
  const copiedNotes = pattern.notes
    .filter((note) => containsBeat(lastBar, note.startBeat))
    .map((note) => shiftNote(note, beatsPerBar, lengthBeats))
  return { ...pattern, lengthBeats, notes: [...pattern.notes, ...copiedNotes] }
}

/** Later bars move forward. The only bar of a pattern is kept. */
export function deleteBar(pattern: Pattern, barIndex: number, beatsPerBar: number): Pattern {
  if (getBarCount(pattern, beatsPerBar) <= PATTERN_BAR_COUNT_RANGE.min) return pattern
  const bar = getBarRange(pattern, barIndex, beatsPerBar)
  const barBeats = bar.endBeat - bar.startBeat
  const lengthBeats = pattern.lengthBeats - barBeats
  const notes = clearRange(pattern, bar).notes.map((note) =>
    shiftNote(note, note.startBeat > bar.startBeat ? -barBeats : 0, lengthBeats),
  )
  return { ...pattern, lengthBeats, notes }
}

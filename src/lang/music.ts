import { type Key, type Scale, SEMITONES_PER_OCTAVE } from '@/domain/key'
import type { SampleCategory } from '@/domain/sample'

const PITCH_CLASS_NAMES = ['C', 'D♭', 'D', 'E♭', 'E', 'F', 'G♭', 'G', 'A♭', 'A', 'B♭', 'B']

const scaleNames: Record<Scale, string> = {
  minor: 'minor',
  harmonicMinor: 'harmonic minor',
  phrygian: 'Phrygian',
  major: 'major',
}

export const categoryNames: Record<SampleCategory, string> = {
  drums: 'Drums',
  bass: 'Bass',
  synth: 'Synth',
  sfx: 'SFX',
  other: 'Other',
}

export function formatPitchClass(midiNote: number): string {
  return PITCH_CLASS_NAMES[midiNote % SEMITONES_PER_OCTAVE] ?? ''
}

export function formatOctave(midiNote: number): string {
  return String(Math.floor(midiNote / SEMITONES_PER_OCTAVE) - 1)
}

/** Returns scientific pitch notation: MIDI note 60 is "C4". */
export function formatNote(midiNote: number): string {
  return formatPitchClass(midiNote) + formatOctave(midiNote)
}

export function formatKey(key: Key): string {
  return `${formatPitchClass(key.tonic)} ${scaleNames[key.scale]}`
}

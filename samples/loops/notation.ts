export const BEATS_PER_BAR = 4
const STEPS_PER_BEAT = 4
const PITCH_CLASSES: Readonly<Record<string, number>> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 }
const ACCIDENTALS: Readonly<Record<string, number>> = { '#': 1, b: -1 }
const HIT_SYMBOLS: Readonly<Record<string, Omit<Hit, 'startBeat'>>> = {
  x: { gain: 1, semitones: 0 },
  o: { gain: 0.62, semitones: 0 },
  '-': { gain: 0.35, semitones: 0 },
  '^': { gain: 0.7, semitones: 3 },
  v: { gain: 0.7, semitones: -5 },
}

interface Hit {
  startBeat: number
  gain: number
  semitones: number
}

export interface ScoreNote {
  startBeat: number
  endBeat: number
  midiNote: number
  /** Index in its chord, from the first written note. */
  chordIndex: number
  glides: { startBeat: number; midiNote: number }[]
}

function splitBars(notation: string): string[][] {
  return notation.split('|').map((bar) => bar.trim().split(/\s+/))
}

export function countBars(notation: string): number {
  return splitBars(notation).length
}

/**
 * Parses a rhythm such as `x.o. x.o. xoo x.vv`. A bar has four groups, and the symbols of a group divide one beat
 * evenly. `.` is a rest; the other symbols are those of `HIT_SYMBOLS`.
 */
export function parseRhythm(notation: string): Hit[] {
  const bars = splitBars(notation)
  const invalidBar = bars.find((groups) => groups.length !== BEATS_PER_BAR)
  if (invalidBar) throw new SyntaxError(`Bar "${invalidBar.join(' ')}" must have ${BEATS_PER_BAR} groups`)
  return bars.flat().flatMap((group, beat) =>
    Array.from(group).flatMap((symbol, index) => {
      if (symbol === '.') return []
      const hit = HIT_SYMBOLS[symbol]
      if (!hit) throw new SyntaxError(`Unknown rhythm symbol "${symbol}" in "${group}"`)
      return [{ ...hit, startBeat: beat + index / group.length }]
    }),
  )
}

/** Returns the MIDI note of a name such as `F#3`, or null if `name` is not a note name. */
export function parseNoteName(name: string): number | null {
  const [, letter = '', accidental = '', octave] = /^([A-G])([#b]?)([0-8])$/.exec(name) ?? []
  const pitchClass = PITCH_CLASSES[letter]
  return pitchClass === undefined ? null : 12 * (Number(octave) + 1) + pitchClass + (ACCIDENTALS[accidental] ?? 0)
}

/** Moves `midiNote` by octaves to within a tritone of `centerNote`. */
export function getNearestOctave(midiNote: number, centerNote: number): number {
  return midiNote + 12 * Math.round((centerNote - midiNote) / 12)
}

function parseChord(text: string): number[] {
  if (text === '.') return []
  return text.split('+').map((name) => {
    const midiNote = parseNoteName(name)
    if (midiNote === null) throw new SyntaxError(`Unknown note name "${name}"`)
    return midiNote
  })
}

/**
 * Parses a melody such as `F4:6 .:2 F3+C4:4 G4 ~Ab4`. The number is a length in sixteenth notes and defaults to 2.
 * `.` is a rest, `+` joins a chord, and `~` glides the previous note to a new pitch.
 */
export function parseMelody(notation: string): ScoreNote[] {
  const notes: ScoreNote[] = []
  let startBeat = 0
  for (const [barIndex, tokens] of splitBars(notation).entries()) {
    for (const token of tokens) {
      const [pitches = '', stepCount = '2'] = token.replace('~', '').split(':')
      const endBeat = startBeat + Number(stepCount) / STEPS_PER_BEAT
      const glidingNote = token.startsWith('~') ? notes.at(-1) : undefined
      for (const [chordIndex, midiNote] of parseChord(pitches).entries()) {
        if (glidingNote) {
          glidingNote.glides.push({ startBeat, midiNote })
          glidingNote.endBeat = endBeat
        } else notes.push({ startBeat, endBeat, midiNote, chordIndex, glides: [] })
      }
      startBeat = endBeat
    }
    if (startBeat !== (barIndex + 1) * BEATS_PER_BAR) {
      throw new SyntaxError(`Bar "${tokens.join(' ')}" must last ${BEATS_PER_BAR * STEPS_PER_BEAT} sixteenth notes`)
    }
  }
  return notes
}

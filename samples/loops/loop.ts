import { convertDbToGain } from '@/domain/decibels'
import { convertBeatsToMs, convertBeatToFrame, convertMsToFrames } from '@/domain/time'

import { measureLoudnessDb } from '../dsp/loudness'
import { mixSounds, normalizeSound, type Sound } from '../dsp/signal'
import { type Processing, processSound, processVoice } from '../voices/processing'
import type { Note, Voice } from '../voices/voice'
import { BEATS_PER_BAR, countBars, parseMelody, parseRhythm, type ScoreNote } from './notation'

/** `render` returns the bars followed by their tail, which the builder wraps to the start. */
export interface Loop {
  barCount: number
  midiNotes: readonly number[]
  render: Voice
}

interface PartMix {
  gainDb?: number
  pan?: number
}

interface Performance extends PartMix {
  /** Delay between the notes of a chord. */
  strumMs?: number
}

const OFFBEAT_GAIN = 0.85
const GAIN_VARIATION = 0.15
/** Notes from G3 up are scattered across the stereo field. Lower ones stay in the center. */
const MIN_PANNED_NOTE = 55
const NOTE_PAN_SPREAD = 0.6
const PART_LOUDNESS_DB = -12

/** Renders each distinct input once. */
function memoizeRenderer<Input>(renderSound: (input: Input) => Sound): (input: Input) => Sound {
  const sounds = new Map<string, Sound>()
  return (input) => {
    const cacheKey = JSON.stringify(input)
    const sound = sounds.get(cacheKey) ?? renderSound(input)
    sounds.set(cacheKey, sound)
    return sound
  }
}

/** `gainDb` is the peak of an accented hit. */
export function playRhythm(voice: Voice, notation: string, { gainDb = 0, pan }: PartMix = {}): Loop {
  const hits = parseRhythm(notation)
  const render: Voice = (context) => {
    const sound = normalizeSound(voice(context))
    const transposeHit = memoizeRenderer((pitchSemitones: number) =>
      processSound(sound, { pitchSemitones }, context.bpm),
    )
    return mixSounds(
      hits.map(({ startBeat, gain, semitones }) => ({
        sound: transposeHit(semitones),
        gain: gain * convertDbToGain(gainDb),
        pan,
        startFrame: convertBeatToFrame(startBeat, context.bpm),
      })),
    )
  }
  return { barCount: countBars(notation), midiNotes: [], render }
}

function convertScoreNote({ startBeat, endBeat, midiNote, glides }: ScoreNote, bpm: number): Note {
  return {
    midiNote,
    gateMs: convertBeatsToMs(endBeat - startBeat, bpm),
    glides: glides.map((glide, index) => ({
      startMs: convertBeatsToMs(glide.startBeat - startBeat, bpm),
      semitones: glide.midiNote - (glides[index - 1]?.midiNote ?? midiNote),
    })),
  }
}

/** Parts with equal `gainDb` are equally loud, whatever their voices. */
export function playMelody(voice: Voice, notation: string, { gainDb = 0, pan, strumMs = 0 }: Performance = {}): Loop {
  const notes = parseMelody(notation)
  const render: Voice = (context) => {
    const { bpm, random } = context
    const renderNote = memoizeRenderer((note: Note) => normalizeSound(voice({ ...context, note })))
    const sound = mixSounds(
      notes.map((note) => ({
        sound: renderNote(convertScoreNote(note, bpm)),
        gain: (Number.isInteger(note.startBeat) ? 1 : OFFBEAT_GAIN) * (1 - GAIN_VARIATION * random()),
        pan: note.midiNote >= MIN_PANNED_NOTE ? NOTE_PAN_SPREAD * (2 * random() - 1) : 0,
        startFrame: convertBeatToFrame(note.startBeat, bpm) + convertMsToFrames(note.chordIndex * strumMs),
      })),
    )
    return mixSounds([{ sound, pan, gain: convertDbToGain(PART_LOUDNESS_DB + gainDb - measureLoudnessDb(sound)) }])
  }
  const midiNotes = notes.flatMap((note) => [note, ...note.glides]).map((pitch) => pitch.midiNote)
  return { barCount: countBars(notation), midiNotes, render }
}

/** Mixes `parts`. Shorter parts repeat to the length of the longest. */
export function mixParts(parts: readonly Loop[], processing: Processing = {}): Loop {
  const barCount = Math.max(...parts.map((part) => part.barCount))
  const renderParts: Voice = (context) =>
    mixSounds(
      parts.flatMap((part) => {
        const sound = part.render(context)
        return Array.from({ length: barCount / part.barCount }, (_, repeatIndex) => ({
          sound,
          startFrame: convertBeatToFrame(repeatIndex * part.barCount * BEATS_PER_BAR, context.bpm),
        }))
      }),
    )
  return { barCount, midiNotes: parts.flatMap((part) => part.midiNotes), render: processVoice(renderParts, processing) }
}

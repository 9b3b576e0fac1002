// Vendors put a sample's role, tempo and key in its file and directory names.
import path from 'node:path'

import { BPM_RANGE } from '@/config/limits'
import type { Key } from '@/domain/key'
import type { PackSample } from '@/domain/packManifest'
import type { SampleCategory, SampleRole } from '@/domain/sample'
import { detectBpm } from '@/domain/tempoDetection'
import { convertMsToBeats } from '@/domain/time'

import { ROLE_SETTINGS } from '../builder/roles'
import { BEATS_PER_BAR, getNearestOctave, parseNoteName } from '../loops/notation'

type FileDescription = Pick<PackSample, 'category' | 'role' | 'originalBpm' | 'rootNote' | 'key'>
type KeywordTable<Value> = readonly (readonly [value: Value, keywords: string])[]

/** The first match wins, so that "808 Kick" and "Bass Drum" are kicks. */
const ROLE_KEYWORDS: KeywordTable<SampleRole> = [
  ['riser', 'riser|uplifter|sweep up'],
  ['downlifter', 'downlifter|downer|sub drop|tape stop'],
  ['impact', 'impact'],
  ['kick', 'kick|kik|bd|bass ?drum'],
  ['rim', 'rim|rimshot|snap'],
  ['snare', 'snare|snr|sd'],
  ['clap', 'clap'],
  ['openHat', 'open ?(hi ?)?hat|(hi)?hat open|ohh?'],
  ['closedHat', '(hi)?hat|hh|chh?'],
  ['crash', 'crash|cymbal|ride'],
  ['percussion', 'perc|percussion|tom|conga|bongo|shaker|tambourine'],
  ['cowbell', 'cowbell'],
  ['bass808', '808'],
  ['synthBass', 'bass|bassline|sub|reese'],
  ['bell', 'bell'],
  ['keys', 'keys|piano|organ'],
  ['pluck', 'pluck|guitar|harp'],
  ['pad', 'pad|choir|string'],
  ['lead', 'lead|synth|flute|brass|melody|melodies|melodic'],
  ['chant', 'chant|vox|vocal'],
  ['texture', 'texture|ambience|atmosphere|vinyl'],
]
const CATEGORY_KEYWORDS: KeywordTable<SampleCategory> = [
  ['drums', 'drum|break'],
  ['sfx', 's?fx|effect'],
]
const LOOP_ROLES: Partial<Record<SampleCategory, SampleRole>> = {
  drums: 'drumLoop',
  bass: 'bassLoop',
  synth: 'melodyLoop',
}

const BAR_COUNT_TOLERANCE = 0.001
const LOOP_PATTERN = /\b(loops?|bpm)\b/
const ONE_SHOT_PATTERN = /\bone ?shots?\b/
const KEY_PATTERN = /(?<![A-Za-z])([A-G][#b]?)[ _-]?(?:([Mm]aj(?:or)?)|[Mm]in(?:or)?|m)(?![A-Za-z])/
const NOTE_PATTERN = /[ _(-]([A-G][#b]?)([0-8])?\)?$/

/** Converts "OpenHat_01" to "open hat 01". */
function separateWords(name: string): string {
  return (name.match(/[A-Z]+(?![a-z])|[A-Z]?[a-z]+|\d+/g) ?? []).join(' ').toLowerCase()
}

/** Returns the match in the earliest of `names` that has one. */
function findByKeyword<Value>(table: KeywordTable<Value>, names: readonly string[]): Value | undefined {
  return names.flatMap((name) =>
    table.filter(([, keywords]) => new RegExp(`\\b(${keywords})(e?s)?\\b`).test(name)),
  )[0]?.[0]
}

function parseKey(baseName: string): Key | null {
  const [, tonicName = '', major] = KEY_PATTERN.exec(baseName) ?? []
  const midiNote = parseNoteName(`${tonicName}4`)
  return midiNote === null ? null : { tonic: midiNote % 12, scale: major ? 'major' : 'minor' }
}

/** A note without an octave is the one nearest to `centerNote`. */
function parseRootNote(baseName: string, centerNote: number): number | null {
  const [, noteName = '', octave] = NOTE_PATTERN.exec(baseName) ?? []
  const midiNote = parseNoteName(noteName + (octave ?? '4'))
  return midiNote === null || octave ? midiNote : getNearestOctave(midiNote, centerNote)
}

/** Returns a number in the name, as in "Keys_150_Bm", that is a tempo at which the file lasts whole bars. */
function parseUnlabeledBpm(baseName: string, durationMs: number): number | null {
  const candidates = (baseName.match(/\d+/g) ?? [])
    .map(Number)
    .filter((bpm) => bpm >= BPM_RANGE.min && bpm <= BPM_RANGE.max)
  const hasWholeBars = (bpm: number): boolean => {
    const barCount = convertMsToBeats(durationMs, bpm) / BEATS_PER_BAR
    return Math.abs(barCount - Math.round(barCount)) < BAR_COUNT_TOLERANCE
  }
  return candidates.find(hasWholeBars) ?? null
}

/** Returns null for a one-shot. The duration alone would also give a tempo to a long 808 or crash. */
function detectLoopBpm(baseName: string, directoryNames: readonly string[], durationMs: number): number | null {
  const rawNames = [baseName, ...directoryNames]
  const kindName = rawNames.map(separateWords).find((name) => LOOP_PATTERN.test(name) || ONE_SHOT_PATTERN.test(name))
  const unlabeledBpm = /bpm/i.test(baseName) ? null : parseUnlabeledBpm(baseName, durationMs)
  if (kindName === undefined) return parseKey(baseName) === null ? null : unlabeledBpm
  return LOOP_PATTERN.test(kindName) ? (unlabeledBpm ?? detectBpm(rawNames.join('/'), durationMs)) : null
}

/** `relativePath` uses forward slashes. The file's name takes precedence over its directories. */
export function describeFile(relativePath: string, durationMs: number): FileDescription {
  const { dir: directoryPath, name: baseName } = path.posix.parse(relativePath)
  const directoryNames = directoryPath.split('/').reverse()
  const names = [baseName, ...directoryNames].map(separateWords)
  const role = findByKeyword(ROLE_KEYWORDS, names) ?? 'other'
  const category =
    role === 'other' ? (findByKeyword(CATEGORY_KEYWORDS, names) ?? 'other') : ROLE_SETTINGS[role].category

  const originalBpm = detectLoopBpm(baseName, directoryNames, durationMs)
  if (originalBpm === null) {
    const { pitch } = ROLE_SETTINGS[role]
    return {
      category,
      role,
      originalBpm,
      key: null,
      rootNote: pitch ? parseRootNote(baseName, pitch.centerNote) : null,
    }
  }
  const loopRole = role === 'closedHat' ? 'hatLoop' : (LOOP_ROLES[category] ?? role)
  return {
    category,
    role: loopRole,
    originalBpm,
    key: category === 'drums' ? null : parseKey(baseName),
    rootNote: null,
  }
}

// Five octaves, from C1 to C6. Horizontal positions are in white keys from the left edge of a range.
import { SEMITONES_PER_OCTAVE } from '@/domain/key'
import { clampToRange } from '@/domain/range'

const LOWEST_PITCH = 24
const WHITE_SEMITONES = [0, 2, 4, 5, 7, 9, 11]
const MIN_WHITE_KEY_WIDTH = 44
const BLACK_KEY_WIDTH = 0.66

export const WHITE_KEY_COUNT = 5 * WHITE_SEMITONES.length + 1
export const MIDDLE_C_WHITE_INDEX = 3 * WHITE_SEMITONES.length
export const BLACK_KEY_HEIGHT_FRACTION = 0.6

export interface KeyRange {
  firstWhiteIndex: number
  whiteKeyCount: number
}

export interface KeyShape {
  pitch: number
  isBlack: boolean
  left: number
  width: number
}

export function getWhitePitch(whiteIndex: number): number {
  const octave = Math.floor(whiteIndex / WHITE_SEMITONES.length)
  return LOWEST_PITCH + octave * SEMITONES_PER_OCTAVE + (WHITE_SEMITONES[whiteIndex % WHITE_SEMITONES.length] ?? 0)
}

/** Returns the keys that fit in `width`, at least an octave, from `firstWhiteIndex` or as near to it as possible. */
export function getKeyRange(firstWhiteIndex: number, width: number): KeyRange {
  const whiteKeyCount = clampToRange(Math.floor(width / MIN_WHITE_KEY_WIDTH), {
    min: WHITE_SEMITONES.length,
    max: WHITE_KEY_COUNT,
  })
  return {
    firstWhiteIndex: clampToRange(firstWhiteIndex, { min: 0, max: WHITE_KEY_COUNT - whiteKeyCount }),
    whiteKeyCount,
  }
}

/** Returns the white keys, then the black keys between them. */
export function listKeys({ firstWhiteIndex, whiteKeyCount }: KeyRange): KeyShape[] {
  const whiteKeys = Array.from({ length: whiteKeyCount }, (_, left) => ({
    pitch: getWhitePitch(firstWhiteIndex + left),
    isBlack: false,
    left,
    width: 1,
  }))
  const blackKeys = whiteKeys
    .filter(({ pitch }, index) => whiteKeys[index + 1]?.pitch === pitch + 2)
    .map(({ pitch, left }) => ({
      pitch: pitch + 1,
      isBlack: true,
      left: left + 1 - BLACK_KEY_WIDTH / 2,
      width: BLACK_KEY_WIDTH,
    }))
  return [...whiteKeys, ...blackKeys]
}

/** The coordinates are fractions of the keyboard, from its top left. A finger beyond an edge plays the nearest key. */
export function getPitchAt(range: KeyRange, xFraction: number, yFraction: number): number {
  const position = xFraction * range.whiteKeyCount
  const blackKey = listKeys(range).find(
    ({ isBlack, left, width }) => isBlack && position >= left && position < left + width,
  )
  if (blackKey !== undefined && yFraction < BLACK_KEY_HEIGHT_FRACTION) return blackKey.pitch
  return getWhitePitch(
    range.firstWhiteIndex + clampToRange(Math.floor(position), { min: 0, max: range.whiteKeyCount - 1 }),
  )
}

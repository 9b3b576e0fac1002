/** Lengths in beats. `T` marks a triplet and `D` a dotted value; `off` disables tempo sync. */
export const NOTE_VALUE_BEATS = {
  off: 0,
  '1/32': 1 / 8,
  '1/16T': 1 / 6,
  '1/16': 1 / 4,
  '1/8T': 1 / 3,
  '1/16D': 3 / 8,
  '1/8': 1 / 2,
  '1/4T': 2 / 3,
  '1/8D': 3 / 4,
  '1/4': 1,
  '1/2T': 4 / 3,
  '1/4D': 3 / 2,
  '1/2': 2,
}
export type NoteValue = keyof typeof NOTE_VALUE_BEATS

// A stored parameter is an index into one of these lists, so their order is part of the project format.
export const ECHO_NOTE_VALUES: readonly NoteValue[] = [
  '1/32',
  '1/16T',
  '1/16',
  '1/8T',
  '1/16D',
  '1/8',
  '1/4T',
  '1/8D',
  '1/4',
  '1/2T',
  '1/4D',
  '1/2',
]
export const GARBLE_NOTE_VALUES: readonly NoteValue[] = ['off', '1/4', '1/8', '1/8T', '1/16', '1/16T', '1/32']

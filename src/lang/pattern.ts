import type { Scale } from '@/domain/key'
import type { Note, Roll } from '@/domain/pattern/pattern'

import { formatCount } from './format'
import { formatNote } from './music'

const PATTERN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'

export const patternText = {
  title: 'Pattern',
  editor: 'Editor',
  steps: 'Steps',
  notes: 'Notes',
  bars: 'Bars',
  addBar: 'Add a bar',
  velocity: 'Velocity',
  dice: 'Roll the dice',
  solo: 'Hear this track alone',
  erase: 'Erase',
  clearPattern: 'Clear the pattern',
  missingSound: "This sound is missing, so the pattern is silent. Download its pack or swap the track's sound.",
  silentTrack: 'This track is off in the mix. The headphones button plays it.',
  overlapping: 'This pattern overlaps another clip, so both play.',
  trimmed: 'The grayed-out part is trimmed off in the song.',
  getBarLabel: (barNumber: number): string => `Bar ${barNumber}`,
  getClearBarLabel: (barNumber: number): string => `Clear bar ${barNumber}`,
  getDeleteBarLabel: (barNumber: number): string => `Delete bar ${barNumber}`,
}

export const stepsText = {
  overview: 'Patterns playing here',
  triplets: 'Triplets',
  fill: 'Fill',
  roll: 'Roll',
  selectStep: 'Edit roll and velocity',
  rollOff: 'Off',
  rollShape: 'Roll shape',
  ramp: 'Ramp',
  rollLength: 'Length',
  hint: 'Tap a pad to turn it on or off. Touch and hold one to give it a roll or change how hard it hits.',
  fillLabels: { 1: 'Every step', 2: 'Every 2 steps', 4: 'Every 4 steps' },
  fillHint: 'Replaces the steps of every bar',
  rampLabels: {
    none: 'Even',
    volumeUp: 'Gets louder',
    volumeDown: 'Gets quieter',
    pitchUp: 'Pitch rises',
    pitchDown: 'Pitch falls',
  } satisfies Record<Roll['ramp'], string>,
  getStepLabel: (stepNumber: number, roll: Roll | null): string =>
    roll === null ? `Step ${stepNumber}` : `Step ${stepNumber}, roll of ${roll.hitCount}`,
  getStepCountLabel: (stepCount: number): string => formatCount(stepCount, 'step'),
}

export const notesText = {
  grid: 'Note grid',
  snap: 'Snap',
  snapHint: 'Where notes land. T means triplets.',
  gridNames: { 1: '1/4', 2: '1/8', 4: '1/16', 8: '1/32', 3: '1/8T', 6: '1/16T' },
  glide: 'Glide',
  deleteNote: 'Delete note',
  followKick: 'Follow the kick',
  noKick: 'Put a kick under this pattern first.',
  hint: 'Tap to add, drag to move, pinch to zoom.',
  actionLabels: {
    earlier: 'Move earlier',
    later: 'Move later',
    higher: 'Move up',
    lower: 'Move down',
    longer: 'Make longer',
    shorter: 'Make shorter',
  },
  getScaleLockLabel: (keyName: string): string => `Lock to ${keyName}`,
  getSnapLabel: (gridName: string): string => `Snap to ${gridName}`,
  getPitchLabel: (pitch: number): string => `Hear ${formatNote(pitch)}`,
  getNoteLabel: ({ pitch, startBeat, glide }: Note): string =>
    `${formatNote(pitch)} at beat ${Number((startBeat + 1).toFixed(2))}${glide ? ', glides' : ''}`,
}

export const keyText = {
  title: 'Key and swing',
  key: 'Key',
  scale: 'Scale',
  swing: 'Swing',
  hint: 'Notes and melodic loops move with the key. Swing pushes every second step late, for a looser bounce.',
  scaleLabels: {
    minor: 'Minor',
    harmonicMinor: 'Harmonic minor',
    phrygian: 'Phrygian',
    major: 'Major',
  } satisfies Record<Scale, string>,
}

/** Returns "Pattern A", or the first later letter that is absent from `existingNames`. */
export function createPatternName(existingNames: readonly string[]): string {
  const names = Array.from(PATTERN_LETTERS, (letter) => `${patternText.title} ${letter}`)
  return names.find((name) => !existingNames.includes(name)) ?? `${patternText.title} ${existingNames.length + 1}`
}

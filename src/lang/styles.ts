import type { BarRange, StyleId } from '@/domain/project'
import type { PartId } from '@/domain/styles/style'

import { formatDuration } from './format'
import { formatBarRange } from './position'

export const styleNames: Record<StyleId, string> = {
  darkTrap: 'Dark Trap',
  drill: 'Drill',
  melodic: 'Melodic',
  rage: 'Rage',
  phonk: 'Phonk',
}

export const partNames: Record<PartId, string> = {
  melody: 'Melody',
  bass: '808',
  hats: 'Hi-hats',
  kick: 'Kick',
  snare: 'Snare',
  openHat: 'Open hat',
  accents: 'Accents',
  chords: 'Chords',
}

export const stylesText = {
  startFrom: 'Start from',
  blank: 'Blank',
  shuffle: 'Shuffle',
  loadingStyles: 'Loading the sounds for these styles…',
  stylesUnavailable: "Styles need the sound library, which couldn't be loaded. You can still start blank.",
  regenerateTrack: 'Generate again',
  arrangeSong: 'Make it a song',
  nothingToArrange: 'Add a few sounds first, then make them a song.',
  replaceTitle: 'Replace the timeline?',
  replace: 'Replace',
  getReplaceMessage: (loop: BarRange): string =>
    `The song is built from ${formatBarRange(loop).toLowerCase()}, and everything else on the timeline is replaced. Undo brings it back.`,
  getArrangedText: (durationMs: number): string => `Your loop is now a ${formatDuration(durationMs)} song`,
  trackRegenerated: 'New part generated',
}

import { BPM_RANGE } from '@/config/limits'
import type { LibraryTab } from '@/domain/library/sampleFilter'
import type { Sample, SampleRole } from '@/domain/sample'
import { convertMsToBeats, MS_PER_MINUTE } from '@/domain/time'

import { formatBpm, formatCount, formatDuration, joinDetails } from './format'
import { formatKey, formatNote } from './music'

const MAX_LISTED_SONG_COUNT = 5
/** A sample has no time signature of its own. */
const ASSUMED_BEATS_PER_BAR = 4
const NO_BREAK_SPACE = '\u00A0'

export const tabNames: Record<LibraryTab, string> = { bundled: 'Bundled', mine: 'My samples', imported: 'Imported' }

export const roleGroupNames: Record<SampleRole, string> = {
  kick: 'Kicks',
  snare: 'Snares',
  clap: 'Claps',
  rim: 'Rims',
  closedHat: 'Closed hi-hats',
  openHat: 'Open hi-hats',
  percussion: 'Percussion',
  crash: 'Cymbals',
  hatLoop: 'Hi-hat loops',
  drumLoop: 'Drum loops',
  bass808: '808s',
  synthBass: 'Synth basses',
  bassLoop: 'Bass loops',
  bell: 'Bells',
  keys: 'Keys',
  pluck: 'Plucks',
  pad: 'Pads',
  lead: 'Leads',
  cowbell: 'Cowbells',
  melodyLoop: 'Melody loops',
  riser: 'Risers',
  downlifter: 'Downlifters',
  impact: 'Impacts',
  chant: 'Chants',
  texture: 'Textures',
  other: 'More sounds',
}

export const libraryText = {
  title: 'Library',
  search: 'Search sounds',
  categories: 'Kind of sound',
  all: 'All',
  favorites: 'Favorites',
  getPlayLabel: (name: string): string => `Play ${name}`,
  getStopLabel: (name: string): string => `Stop ${name}`,

  addTitle: 'Add a sound',
  add: 'Add',
  synth: 'Synth',
  openLibrary: 'Open the full library',
  dragHint: 'Tap to listen. Hold to drag.',
  changeTrack: 'Change track',
  trackPickerTitle: 'Add sounds to',
  newTrack: 'New track',
  songPickerTitle: 'Add to a song',
  newSong: 'New song',
  openSong: 'Open',
  getAddLabel: (name: string): string => `Add ${name}`,
  getSongPickerSubtitle: (name: string): string => `${name} goes on a new track at bar 1`,
  getAddedMessage: (name: string, songName: string): string => `Added ${name} to ${songName}`,
  getTargetText: (trackName: string | null, barNumber: number | null): string =>
    `Adding to ${trackName ?? 'a new track'} at ${barNumber === null ? 'the playhead' : `bar${NO_BREAK_SPACE}${barNumber}`}`,

  swapTitle: 'Swap sound',
  use: 'Use',
  inUse: 'In use',
  playSong: 'Play song',
  pauseSong: 'Pause song',
  getUseLabel: (name: string): string => `Use ${name}`,

  favorite: 'Add to favorites',
  unfavorite: 'Remove from favorites',
  save: 'Save or share',
  editDetails: 'Edit tempo, category and note',
  renameTitle: 'Rename sample',
  deleteFailed: "Couldn't delete the sample. Try again.",
  getDeleteMessage: (songNames: readonly string[]): string =>
    songNames.length === 0
      ? "No song uses this sample. Deleting it can't be undone."
      : `Its clips will be removed from ${formatSongNames(songNames)}. This can't be undone.`,
  unreadableName: 'Unreadable sample',
  unreadableDeleteMessage: "Its audio is deleted too. This can't be undone.",

  import: 'Import from cloud',
  loadFailedTitle: "Couldn't load the library",
  loadFailedMessage: 'Nothing was deleted. Try again, or restart the app.',
  emptyStates: {
    search: { title: 'No sounds found', message: 'Try a shorter word, like “kick”, “808” or “bell”.' },
    favorites: { title: 'No favorites here yet', message: 'Open the menu beside a sound and tap “Add to favorites”.' },
    category: { title: 'Nothing of this kind here', message: 'Pick another kind, or see everything.' },
    mine: { title: 'No samples of your own yet', message: "Record one in a song's synth, or import your own files." },
    imported: {
      title: 'Nothing imported yet',
      message: 'Bring in WAV, AIFF, MP3 and M4A files from your cloud storage.',
    },
  },
  showAll: 'Show all',
}

export const sampleDetailsText = {
  title: 'Sample details',
  category: 'Category',
  timing: 'Timing',
  oneShot: 'One-shot',
  oneShotHint: 'Plays at its own length, whatever the tempo of the song.',
  loop: 'Loop',
  tempo: 'Sample tempo',
  tempoUnit: 'BPM',
  tempoInvalid: `Enter a tempo from ${BPM_RANGE.min} to ${BPM_RANGE.max}.`,
  halveTempo: 'Halve tempo',
  doubleTempo: 'Double tempo',
  hasRootNote: 'Tune to a note',
  rootNoteHint: 'Keeps its patterns in the key of the song.',
  rootNote: 'Root note',
  octave: 'Octave',
  getLoopHint: (durationMs: number, bpm: number): string =>
    `${formatBarCount(durationMs, bpm)} at this tempo. It stretches to fit the song.`,
}

/** Returns the quoted names as a phrase, such as “A”, “B” and 3 more songs. */
export function formatSongNames(names: readonly string[]): string {
  const phrases = names.slice(0, MAX_LISTED_SONG_COUNT).map((name) => `“${name}”`)
  if (names.length > MAX_LISTED_SONG_COUNT) phrases.push(formatCount(names.length - MAX_LISTED_SONG_COUNT, 'more song'))
  const lastPhrase = phrases.pop() ?? ''
  return phrases.length === 0 ? lastPhrase : `${phrases.join(', ')} and ${lastPhrase}`
}

function formatBarCount(durationMs: number, bpm: number): string {
  return formatCount(Number((convertMsToBeats(durationMs, bpm) / ASSUMED_BEATS_PER_BAR).toFixed(1)), 'bar')
}

function formatSampleDuration(durationMs: number): string {
  if (durationMs >= MS_PER_MINUTE) return formatDuration(durationMs)
  return durationMs < 100 ? `${Math.round(durationMs)} ms` : `${(durationMs / 1000).toFixed(1)} s`
}

/** Returns a line such as "One-shot · 0.4 s", "F1 · 2.1 s", "2 bars · 140 BPM" or "140 BPM · F minor". */
export function describeSample({ durationMs, originalBpm, rootNote, key }: Sample): string {
  if (originalBpm === null) {
    return joinDetails(
      rootNote === null ? sampleDetailsText.oneShot : formatNote(rootNote),
      formatSampleDuration(durationMs),
    )
  }
  if (key !== null) return joinDetails(formatBpm(originalBpm), formatKey(key).replace(' ', NO_BREAK_SPACE))
  return joinDetails(formatBarCount(durationMs, originalBpm), formatBpm(originalBpm))
}

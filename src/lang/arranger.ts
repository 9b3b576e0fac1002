import { BPM_RANGE } from '@/config/limits'
import type { SnapMode } from '@/domain/edits/snap'

import { formatCount } from './format'

export const arrangerText = {
  notFoundTitle: 'Song not found',
  notFoundMessage: 'It may have been deleted. Go back and pick another one.',
  emptyTitle: 'Start with a sound',
  emptyMessage: 'Pick a drum loop or a kick, then press play. Every sound you add gets its own track.',
  browseSounds: 'Browse sounds',
  track: 'Track',
  addTrack: 'Add track',
  addAnotherTrack: 'Add another track',
  addSoundToTrack: 'Add sound to the selected track',
  sound: 'Sound',
  newTrack: 'New track',
  pattern: 'Pattern',
  addPatternHere: 'Add a pattern here',
  clip: 'Clip',
  addClipHere: 'Add a clip here',
  export: 'Export and share',
  mixer: 'Mixer',
  more: 'More',
  redo: 'Redo',
  stop: 'Stop',
  loop: 'Loop',
  loopRegion: 'Loop region',
  loopStart: 'Loop start',
  loopEnd: 'Loop end',
  metronome: 'Metronome',
  playhead: 'Playhead',
  scrollTracks: 'Scroll tracks',
  getElapsedText: (elapsed: string, total: string): string => `${elapsed} of ${total}`,
  getMissingText: (sampleName: string): string => `${sampleName} is silent until you download its pack.`,
  getTrackCountText: (trackCount: number): string => formatCount(trackCount, 'track'),
}

export const gridText = {
  title: 'Snap and zoom',
  snap: 'Snap to',
  zoom: 'Zoom',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  wholeSong: 'Whole song',
  followPlayhead: 'Follow the playhead',
  getButtonLabel: (snapName: string): string => `Snap and zoom, ${snapName}`,
}

export const snapNames: Record<SnapMode, string> = {
  bar: 'Bar',
  beat: 'Beat',
  eighth: '1/8',
  sixteenth: '1/16',
  eighthTriplet: '1/8 triplet',
  sixteenthTriplet: '1/16 triplet',
  off: 'Off',
}

export const shortSnapNames: Record<SnapMode, string> = {
  ...snapNames,
  eighthTriplet: '1/8T',
  sixteenthTriplet: '1/16T',
}

export const tempoText = {
  title: 'Tempo',
  bpm: 'BPM',
  hint: 'Tap the number to type a tempo',
  invalid: `Enter a whole number from ${BPM_RANGE.min} to ${BPM_RANGE.max}.`,
  tap: 'Tap tempo',
  keyAndSwing: 'Key and swing',
  getButtonLabel: (bpm: number): string => `Tempo, ${bpm} BPM`,
}

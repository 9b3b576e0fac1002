import { formatCount, formatSigned } from './format'

export const trackText = {
  muteInitial: 'M',
  soloInitial: 'S',
  addSound: 'Add a sound at the playhead',
  swapSound: 'Swap sound',
  deselect: 'Deselect track',
  renameTitle: 'Rename track',
  position: 'Position',
  pitch: 'Pitch',
  pitchInSemitones: 'Pitch in semitones',
  followsKey: "Follow the song's key",
  formatSemitones: (semitones: number): string => `${formatSigned(semitones)} st`,
  getDeletedText: (name: string): string => `Deleted ${name}`,
  getEffectsBadge: (effectCount: number): string => (effectCount === 0 ? 'FX' : `FX${effectCount}`),
  getEffectsLabel: (name: string): string => `Effects for ${name}`,
  getFollowsKeyDetail: (key: string): string => `Tunes this track's melody and bass loops to ${key}`,
  getMuteLabel: (name: string): string => `Mute ${name}`,
  getPitchLabel: (name: string, pitch: string): string => `Pitch of ${name}, ${pitch}`,
  getSoloLabel: (name: string): string => `Solo ${name}`,
  getSummary: (clipCount: number): string => formatCount(clipCount, 'clip'),
  getVolumeLabel: (name: string): string => `Volume of ${name}`,
}

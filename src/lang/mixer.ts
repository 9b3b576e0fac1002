import { formatCount } from './format'

export const mixerText = {
  title: 'Mixer',
  depth: 'Depth',
  duck: 'Duck',
  duckingHint: 'Pick the kick to make an 808 dip out of its way.',
  duckingOff: 'Off',
  duckingSource: 'Dip on each hit of',
  duckingTitle: 'Ducking',
  emptyMessage: 'Add a track to your song, then come back to set its level.',
  emptyTitle: 'Nothing to mix yet',
  hit: 'Hit',
  limiter: 'Limiting',
  master: 'Master',
  noSourceMessage: 'Ducking dips one track on the hits of another. Add a kick first.',
  noSourceTitle: 'It takes two tracks',
  pause: 'Pause the mix',
  play: 'Play the mix',
  release: 'Release',
  silent: 'Silent',
  formatPan: (pan: number): string =>
    pan === 0 ? 'Center' : `${pan < 0 ? 'Left' : 'Right'} ${Math.round(Math.abs(pan) * 100)}`,
  getDuckingLabel: (name: string, isOn: boolean): string => `Ducking for ${name}, ${isOn ? 'on' : 'off'}`,
  getPanLabel: (name: string): string => `Pan of ${name}`,
  getSubtitle: (trackCount: number): string => formatCount(trackCount, 'track'),
}

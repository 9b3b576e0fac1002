import type { OscillatorSettings, SynthSound } from '@/domain/synth/patch'
import type { PresetGroup } from '@/domain/synth/presets/presetGroups'

import { formatShortDuration } from './audioUnits'
import { formatCount, formatSigned, joinDetails } from './format'
import { formatNote } from './music'

export const waveNames: Record<OscillatorSettings['wave'], string> = {
  sine: 'Sine',
  saw: 'Saw',
  square: 'Square',
  triangle: 'Triangle',
  noise: 'Noise',
}

export const filterTypeNames: Record<SynthSound['filter']['type'], string> = {
  lowpass: 'Low-pass',
  highpass: 'High-pass',
  bandpass: 'Band-pass',
}

export const arpModeNames: Record<SynthSound['arp']['mode'], string> = {
  off: 'Off',
  up: 'Up',
  down: 'Down',
  upDown: 'Up-down',
  random: 'Random',
}

export const lfoTargetNames: Record<SynthSound['lfo']['target'], string> = {
  pitch: 'Pitch',
  cutoff: 'Cutoff',
  amplitude: 'Volume',
}

export const presetGroupNames: Record<PresetGroup, string> = {
  bass: 'Bass',
  plucks: 'Plucks',
  leads: 'Leads',
  pads: 'Pads',
  arps: 'Arps',
  effects: 'FX',
}

export const synthTabNames = { oscillators: 'Osc', filter: 'Filter', volume: 'Volume', arp: 'Arp', lfo: 'LFO' }

export const envelopeStageNames = { a: 'Attack', d: 'Decay', s: 'Sustain', r: 'Release' }

export const synthText = {
  title: 'Synth',
  sections: 'Synth sections',
  osc1: 'Osc 1',
  osc2: 'Osc 2',
  wave: 'Wave',
  octave: 'Octave',
  detune: 'Detune',
  level: 'Level',
  oscillator: 'Oscillator',
  mix: 'Mix',
  filterType: 'Filter type',
  cutoff: 'Cutoff',
  resonance: 'Resonance',
  filterEnv: 'Filter envelope',
  ampEnv: 'Volume envelope',
  amount: 'Amount',
  voices: 'Voices',
  poly: 'Chords',
  mono: 'Mono',
  glide: 'Glide',
  off: 'Off',
  arpMode: 'Arp direction',
  arpHint: 'Pick a direction, then hold some keys.\nThe arp plays them one by one, on the beat.',
  arpRate: 'Speed',
  arpOctaves: 'Octaves',
  latch: 'Latch',
  latchHint: 'Plays on after you let go',
  lfo: 'LFO',
  lfoHint: 'Turn up Depth to make the sound wobble.',
  lfoTarget: 'LFO target',
  rate: 'Rate',
  depth: 'Depth',
  keyboardRange: 'Keyboard range',
  song: 'Song',
  playAlong: 'Play along with the song',
  inKey: "In the song's key",
  metronome: 'Metronome',
  metronomeSettings: 'Metronome settings',
  getControlLabel: (section: string, control: string): string => `${section} ${control.toLowerCase()}`,
  getHandleLabel: (control: string): string => `${control} handle`,
  formatCents: (cents: number): string => `${formatSigned(cents)} ct`,
  formatSeconds: (seconds: number): string => formatShortDuration(seconds * 1000),
  formatAmount: (amount: number): string => `${formatSigned(amount * 100)}%`,
  formatMix: (mix: number): string => `${100 - Math.round(mix * 100)} : ${Math.round(mix * 100)}`,
  formatKeyRange: (lowPitch: number, highPitch: number): string =>
    `${formatNote(lowPitch)} to ${formatNote(highPitch)}`,
}

export const patchText = {
  title: 'Sounds',
  mine: 'My sounds',
  emptyTitle: 'No sounds of your own yet',
  emptyMessage: 'Turn a few knobs on any sound, then save it here.',
  saveAsNew: 'Save as new sound',
  saveTitle: 'Save sound',
  renameTitle: 'Rename sound',
  overwrite: 'Save changes',
  subtitle: 'Tap one to hear it',
  groups: 'Sound groups',
  editsReplaced: 'Your unsaved changes were replaced',
  unreadableName: 'Unreadable sound',
  deleteMessage: 'Samples that you recorded with it stay in My samples.',
  getPickerLabel: (name: string, isEdited: boolean): string => `Sound: ${name}${isEdited ? ', edited' : ''}`,
  getSavedText: (name: string): string => `Saved “${name}” to My sounds`,
  describeSound: ({ osc1, osc2, oscMix, isMono, arp }: SynthSound): string =>
    joinDetails(
      [oscMix < 1 && waveNames[osc1.wave], oscMix > 0 && waveNames[osc2.wave]].filter(Boolean).join(' + '),
      isMono ? synthText.mono : null,
      arp.mode === 'off' ? null : `${arpModeNames[arp.mode]} ${arp.rate}`,
    ),
}

export const takeText = {
  record: 'Record sample',
  recordShort: 'Record',
  optionsTitle: 'Recording',
  length: 'Length',
  playsSong: 'Play the song',
  playsSongHint: 'You hear it, but only the synth is recorded',
  snap: 'Snap notes to 1/16',
  snapHint: 'Moves early and late notes onto the beat',
  progress: 'Recording progress',
  recordingFailed: "Couldn't record — storage full?",
  reviewTitle: 'Your take',
  silentTitle: 'Nothing was recorded',
  silentMessage: 'Play the keys after the count-in. Only the synth goes into a take.',
  play: 'Play take',
  stop: 'Stop take',
  sampleName: 'Sample name',
  addToSong: 'Add to the song',
  retake: 'Retake',
  discardTitle: 'Discard this take?',
  discardMessage: "It hasn't been saved to My samples.",
  discard: 'Discard',
  keep: 'Keep',
  formatBars: (barCount: number): string => formatCount(barCount, 'bar'),
  getOptionsLabel: (barCount: number): string => `Recording options, ${formatCount(barCount, 'bar')}`,
  getAddHint: (bar: number): string => `On a new track, at bar ${bar}`,
  getCountInText: (beatCount: number): string => `Get ready… ${beatCount}`,
  getProgressText: (bar: number, barCount: number): string => `Recording bar ${bar} of ${barCount}`,
  getSavedText: (name: string): string => `Saved “${name}” to My samples`,
}

import type { Clip } from '@/domain/clip'
import type { Sample } from '@/domain/sample'

export const clipText = {
  edit: 'Edit',
  editPattern: 'Edit pattern',
  makePattern: 'Turn into a pattern',
  split: 'Split',
  splitAtPlayhead: 'Split at the playhead',
  splitMissed: 'Put the playhead over the clip, then tap Split.',
  effects: 'Effects',
  sound: 'Fades, gain and reverse',
  zoomToClip: 'Zoom to clip',
  download: 'Download',
  downloadDetail: "This sound's pack isn't on your phone",
  menu: 'Clip menu',
  missing: 'Missing',
  preparing: 'Preparing',
  position: 'Move clip',
  moveToTrackAbove: 'Move to the track above',
  moveToTrackBelow: 'Move to the track below',
  trimStart: 'Trim start',
  trimEnd: 'Trim end',
  loopCount: 'Repeats',
  playClip: 'Play this clip',
  stopClip: 'Stop this clip',
  gain: 'Gain',
  fadeIn: 'Fade in',
  fadeOut: 'Fade out',
  noFade: 'Off',
  reverse: 'Reverse',
  reverseDetails: { audio: 'Plays the clip backwards', pattern: 'Plays each hit backwards' },
  getLabel: (name: string, position: string): string => `${name} clip, ${position}`,
}

export function getClipName(clip: Clip, sample: Sample | undefined): string {
  return clip.kind === 'pattern' ? clip.pattern.name : (sample?.name ?? 'Unknown sound')
}

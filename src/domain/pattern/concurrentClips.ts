// What the other tracks play during a pattern.
import { type BeatRange, containsBeat } from '../beatRange'
import type { Clip, PatternClip } from '../clip'
import { listClipRepeats } from '../events/clipRepeat'
import type { Project } from '../project'
import type { Sample, SamplesById } from '../sample'
import { getClipEndBeat } from '../timeline'
import type { Track } from '../track'
import { BEAT_TOLERANCE } from './pattern'
import { getFirstRepeatRange, getTrimRange } from './patternClips'

export interface TrackPattern {
  track: Track
  clip: PatternClip
}

/** Returns the beats at which `clip` triggers its sample within `range` of the song, relative to the range's start. */
export function listOnsetBeats(clip: Clip, sample: Sample | undefined, bpm: number, range: BeatRange): number[] {
  const repeatOffsets =
    clip.kind === 'audio'
      ? [0]
      : clip.pattern.notes
          .filter((note) => containsBeat(getTrimRange(clip), note.startBeat))
          .map((note) => note.startBeat - clip.trimStartBeat)
  return listClipRepeats([clip], sample, bpm)
    .filter((repeat) => repeat.startBeat < range.endBeat && repeat.endBeat > range.startBeat)
    .flatMap((repeat) => repeatOffsets.map((offset) => repeat.startBeat + offset))
    .filter((beat) => containsBeat(range, beat))
    .map((beat) => Math.max(0, beat - range.startBeat))
}

function overlapsRange(clip: PatternClip, { startBeat, endBeat }: BeatRange, bpm: number): boolean {
  return clip.startBeat < endBeat - BEAT_TOLERANCE && getClipEndBeat(clip, undefined, bpm) > startBeat + BEAT_TOLERANCE
}

/** Whether another pattern of `track` plays at the same time as `clip`. */
export function overlapsOtherPattern({ track, clip }: TrackPattern, bpm: number): boolean {
  const range = { startBeat: clip.startBeat, endBeat: getClipEndBeat(clip, undefined, bpm) }
  return track.clips.some(
    (other) => other.id !== clip.id && other.kind === 'pattern' && overlapsRange(other, range, bpm),
  )
}

/**
 * Returns, in track order, `clip` and one pattern of each other track that plays during its first repeat.
 * A pattern that plays during `preferredRange` takes precedence.
 */
export function listConcurrentPatterns(
  { tracks, bpm }: Project,
  clip: PatternClip,
  preferredRange = getFirstRepeatRange(clip),
): TrackPattern[] {
  return tracks.flatMap((track) => {
    const clips = track.clips.filter((other) => other.kind === 'pattern')
    const concurrentClip =
      clips.find((other) => other.id === clip.id) ??
      clips.find((other) => overlapsRange(other, preferredRange, bpm)) ??
      clips.find((other) => overlapsRange(other, getFirstRepeatRange(clip), bpm))
    return concurrentClip === undefined ? [] : { track, clip: concurrentClip }
  })
}

/** The user's own samples have no role, so their name decides. */
function isKick(sample: Sample | undefined): boolean {
  return sample?.role === 'kick' || (sample?.role === 'other' && /kick/i.test(sample.name))
}

/** Returns the beats of the pattern of `clip` on which another clip plays a kick, in the first repeat that has any. */
export function listKickBeats({ tracks, bpm }: Project, clip: PatternClip, samples: SamplesById): number[] {
  const kickClips = tracks
    .flatMap((track) => track.clips)
    .filter((other) => other.id !== clip.id && isKick(samples[other.sampleId]))
  for (const repeat of listClipRepeats([clip], undefined, bpm)) {
    const startBeat = repeat.startBeat - clip.trimStartBeat
    const range = { startBeat, endBeat: startBeat + clip.pattern.lengthBeats }
    const kickBeats = kickClips.flatMap((kickClip) => listOnsetBeats(kickClip, samples[kickClip.sampleId], bpm, range))
    if (kickBeats.length > 0) return kickBeats
  }
  return []
}

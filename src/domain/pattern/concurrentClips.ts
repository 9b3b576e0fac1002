// What the other tracks play during a pattern.
import type { Clip, PatternClip } from '../clip'
import { listClipRepeats } from '../events/clipRepeat'
import type { Project } from '../project'
import type { Sample, SamplesById } from '../sample'
import { getClipEndBeat } from '../timeline'
import type { Track } from '../track'
import type { BeatRange } from '../transport'
import { containsBeat } from './barEdits'
import { BEAT_TOLERANCE } from './pattern'
import { getFirstRepeatRange, getPatternOriginBeat, getTrimRange } from './patternClips'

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

/** Returns, in track order, `clip` and one pattern of each other track that plays during its first repeat. */
export function listConcurrentPatterns(project: Project, clip: PatternClip): TrackPattern[] {
  const { startBeat, endBeat } = getFirstRepeatRange(clip)
  const isConcurrent = (other: PatternClip): boolean =>
    other.startBeat < endBeat - BEAT_TOLERANCE &&
    getClipEndBeat(other, undefined, project.bpm) > startBeat + BEAT_TOLERANCE
  return project.tracks.flatMap((track) => {
    const clips = track.clips.filter((other) => other.kind === 'pattern')
    const concurrentClip = clips.includes(clip) ? clip : clips.find(isConcurrent)
    return concurrentClip === undefined ? [] : { track, clip: concurrentClip }
  })
}

/** The user's own samples have no role, so their name decides. */
function isKick(sample: Sample | undefined): boolean {
  return sample?.role === 'kick' || (sample?.role === 'other' && /kick/i.test(sample.name))
}

/** Returns the beats of the pattern of `clip` on which another clip plays a kick. */
export function listKickBeats(project: Project, clip: PatternClip, samples: SamplesById): number[] {
  const startBeat = getPatternOriginBeat(clip)
  const range = { startBeat, endBeat: startBeat + clip.pattern.lengthBeats }
  return project.tracks
    .flatMap((track) => track.clips)
    .filter((other) => other !== clip && isKick(samples[other.sampleId]))
    .flatMap((kickClip) => listOnsetBeats(kickClip, samples[kickClip.sampleId], project.bpm, range))
}

import { LOOP_COUNT_RANGE, MIN_TRIMMED_DURATION_MS } from '@/config/limits'

import type { AudioClip, Clip, PatternClip } from '../clip'
import { createId } from '../id'
import { MIDI_NOTE_RANGE, SEMITONES_PER_OCTAVE } from '../key'
import { createUniqueName } from '../name'
import { DEFAULT_ROOT_NOTE } from '../pattern/pattern'
import type { Project } from '../project'
import { updateTrack } from '../projectTree'
import { clampToRange } from '../range'
import type { Sample, SamplesById } from '../sample'
import { getClipDurationMs, getClipEndBeat } from '../timeline'
import { createTrack, getMainSampleId } from '../track'

/** Keeps notes near the new root note. Between pitched samples the shift is whole octaves, which keeps the key. */
function getTransposition(oldSample: Sample | undefined, newSample: Sample): number {
  const oldRootNote = oldSample?.rootNote ?? null
  const semitones = (newSample.rootNote ?? DEFAULT_ROOT_NOTE) - (oldRootNote ?? DEFAULT_ROOT_NOTE)
  if (oldRootNote === null || newSample.rootNote === null) return semitones
  return Math.round(semitones / SEMITONES_PER_OCTAVE) * SEMITONES_PER_OCTAVE
}

export function retunePattern(clip: PatternClip, oldSample: Sample | undefined, newSample: Sample): PatternClip {
  const semitones = getTransposition(oldSample, newSample)
  if (semitones === 0) return clip
  const notes = clip.pattern.notes.map((note) => ({
    ...note,
    pitch: clampToRange(note.pitch + semitones, MIDI_NOTE_RANGE),
  }))
  return { ...clip, pattern: { ...clip.pattern, notes } }
}

/**
 * A loop that replaces a loop fills the same beats, with a second clip for a partial last repeat. Any other sample plays
 * untrimmed.
 */
function replaceAudioSample(clip: AudioClip, oldSample: Sample | undefined, newSample: Sample): Clip[] {
  const { id: sampleId, durationMs, originalBpm } = newSample
  const untrimmedClip = { ...clip, sampleId, trimStartMs: 0, trimEndMs: durationMs }
  if (originalBpm === null || (oldSample?.originalBpm ?? null) === null) return [untrimmedClip]
  const spanMs = getClipDurationMs(clip, oldSample, originalBpm)
  const loopCount = clampToRange(Math.floor((spanMs + MIN_TRIMMED_DURATION_MS) / durationMs), LOOP_COUNT_RANGE)
  const trimRange = { min: MIN_TRIMMED_DURATION_MS, max: durationMs }
  const repeatedClip = { ...untrimmedClip, trimEndMs: clampToRange(spanMs, trimRange), loopCount }
  const remainderMs = spanMs - loopCount * durationMs
  if (remainderMs < MIN_TRIMMED_DURATION_MS) return [repeatedClip]
  const lastRepeat = {
    ...untrimmedClip,
    id: createId(),
    startBeat: getClipEndBeat(repeatedClip, newSample, originalBpm),
    trimEndMs: clampToRange(remainderMs, trimRange),
    loopCount: 1,
    fadeInBeats: 0,
  }
  return [{ ...repeatedClip, fadeOutBeats: 0 }, lastRepeat]
}

/** Replaces the track's main sample in every clip that plays it. A name that the user chose is kept. */
export function replaceTrackSample(
  project: Project,
  trackId: string,
  newSample: Sample,
  samples: SamplesById,
): Project {
  return updateTrack(project, trackId, (track) => {
    const oldSampleId = getMainSampleId(track)
    if (oldSampleId === newSample.id) return track
    const oldSample = samples[oldSampleId]
    const clips = track.clips.flatMap((clip) => {
      if (clip.sampleId !== oldSampleId) return clip
      return clip.kind === 'pattern'
        ? { ...retunePattern(clip, oldSample, newSample), sampleId: newSample.id, sampleRegion: null }
        : replaceAudioSample(clip, oldSample, newSample)
    })
    const hasDefaultName = [track.name, track.name.replace(/ \d+$/, '')].some((name) => name === oldSample?.name)
    const otherNames = project.tracks.filter((other) => other !== track).map((other) => other.name)
    const name = hasDefaultName ? createUniqueName(newSample.name, otherNames) : track.name
    const { kind, sampleId, category } = createTrack(newSample)
    return { ...track, name, kind, sampleId, category, clips }
  })
}

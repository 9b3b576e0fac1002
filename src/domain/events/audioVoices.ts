import type { AudioClip } from '../clip'
import { convertSemitonesToRate, getKeyShiftSemitones } from '../key'
import type { Sample } from '../sample'
import { convertBeatToFrame, convertFramesToMs, convertMsToBeats, convertMsToFrames } from '../time'
import { getStretchRatio } from '../timeline'
import type { Track } from '../track'
import { type BufferSource, createStretchedSource, createUnstretchedSource } from './bufferSource'
import { applyClipGain } from './clipGain'
import { areRepeatsAdjacent, type ClipRepeat, listClipRepeats, MAX_RINGING_FRAMES } from './clipRepeat'
import { createSampleEvent, type SampleEvent } from './sampleEvent'
import type { SongSettings, Voice } from './trackEvents'

const MAX_RESAMPLED_DURATION_MS = 1000
const CUT_FADE_FRAMES = 128
/** Shorter, so that the hit on a loop's first beat keeps its attack. */
const LOOP_START_FADE_FRAMES = 32
const TRIM_TOLERANCE_MS = 0.03

/** The audio clips of one track that play the same sample, and therefore the same buffer. */
export interface AudioClipGroup {
  clips: readonly AudioClip[]
  source: BufferSource
  pitchRate: number
}

/** Whether a pitch change also changes the length, as on a sampler. */
function isResampled(sample: Sample): boolean {
  return sample.originalBpm === null && sample.durationMs < MAX_RESAMPLED_DURATION_MS
}

export function createAudioClipGroup(
  clips: readonly AudioClip[],
  sample: Sample,
  track: Track,
  song: SongSettings,
): AudioClipGroup {
  const keyShift = track.followsKey && sample.key !== null ? getKeyShiftSemitones(sample.key, song.key) : 0
  const pitchRate = convertSemitonesToRate(track.pitchSemitones + keyShift)
  if (isResampled(sample)) return { clips, source: createUnstretchedSource(sample), pitchRate }
  const usedRange = {
    startFrame: convertMsToFrames(clips.reduce((startMs, clip) => Math.min(startMs, clip.trimStartMs), Infinity)),
    endFrame: convertMsToFrames(clips.reduce((endMs, clip) => Math.max(endMs, clip.trimEndMs), 0)),
  }
  const source = createStretchedSource(sample, usedRange, getStretchRatio(sample, song.bpm) * pitchRate)
  return { clips, source, pitchRate }
}

/** Returns how much of `sample` is trimmed off before and after `clip`, in playing order. */
function getTrimmedOffMs(clip: AudioClip, sample: Sample): { beforeMs: number; afterMs: number } {
  const endMs = sample.durationMs - clip.trimEndMs
  return clip.reversed ? { beforeMs: endMs, afterMs: clip.trimStartMs } : { beforeMs: clip.trimStartMs, afterMs: endMs }
}

/** Whether the audio of `next` continues that of `previous`: across a split, or from the sample's end to its start. */
function isSeamless(
  previous: ClipRepeat<AudioClip>,
  next: ClipRepeat<AudioClip>,
  sample: Sample,
  bpm: number,
): boolean {
  if (!areRepeatsAdjacent(previous, next, bpm)) return false
  const skippedMs = getTrimmedOffMs(previous.clip, sample).afterMs + getTrimmedOffMs(next.clip, sample).beforeMs
  return skippedMs < TRIM_TOLERANCE_MS || Math.abs(skippedMs - sample.durationMs) < TRIM_TOLERANCE_MS
}

/** A one-shot starts and ends in silence, so only its trimmed edges are cuts. Both edges of a loop are. */
function getCutFades(clip: AudioClip, sample: Sample): Pick<SampleEvent, 'fadeInFrames' | 'fadeOutFrames'> {
  const { beforeMs, afterMs } = getTrimmedOffMs(clip, sample)
  const isLoop = sample.originalBpm !== null
  const untrimmedFadeInFrames = isLoop ? LOOP_START_FADE_FRAMES : 0
  return {
    fadeInFrames: beforeMs > TRIM_TOLERANCE_MS ? CUT_FADE_FRAMES : untrimmedFadeInFrames,
    fadeOutFrames: afterMs > TRIM_TOLERANCE_MS || isLoop ? CUT_FADE_FRAMES : 0,
  }
}

/**
 * Returns the song frames between the start of the buffer, were it not trimmed off, and the start of `repeat`.
 * Both positions are rounded from absolute beats, so the two halves of a split clip stay aligned to the frame.
 */
function getSkippedFrames({ clip, startBeat }: ClipRepeat<AudioClip>, source: BufferSource, bpm: number): number {
  const skippedMs = clip.reversed
    ? convertFramesToMs(source.range.endFrame) - clip.trimEndMs
    : clip.trimStartMs - convertFramesToMs(source.range.startFrame)
  const skippedBeats = convertMsToBeats(Math.max(0, skippedMs), source.sample.originalBpm ?? bpm)
  return convertBeatToFrame(startBeat, bpm) - convertBeatToFrame(startBeat - skippedBeats, bpm)
}

export function compileAudioVoices(group: AudioClipGroup, bufferIndex: number, bpm: number): Voice[] {
  const { source, pitchRate } = group
  const { sample } = source
  const speed = isResampled(sample) ? pitchRate : 1
  const repeats = listClipRepeats(group.clips, sample, bpm)

  return repeats.map((repeat, index) => {
    const { clip } = repeat
    const previous = repeats[index - 1]
    const next = repeats[index + 1]
    const continuesPrevious = speed === 1 && previous !== undefined && isSeamless(previous, repeat, sample, bpm)
    const continuesIntoNext = speed === 1 && next !== undefined && isSeamless(repeat, next, sample, bpm)
    const startFrame = convertBeatToFrame(repeat.startBeat, bpm)
    const endFrame = convertBeatToFrame(continuesIntoNext ? next.startBeat : repeat.endBeat, bpm)
    const lengthFrames = Math.max(1, Math.round((endFrame - startFrame) / speed))
    const offsetFrames = (getSkippedFrames(repeat, source, bpm) * pitchRate) / speed
    const fades = getCutFades(clip, sample)
    const isSplitHead = continuesIntoNext && fades.fadeOutFrames > 0
    const event = createSampleEvent({
      startFrame,
      lengthFrames,
      bufferIndex,
      offsetFrames: clip.reversed ? source.frameCount - 1 - offsetFrames : offsetFrames,
      rate: clip.reversed ? -pitchRate : pitchRate,
      fadeInFrames: continuesPrevious ? 0 : fades.fadeInFrames,
      fadeOutFrames: continuesIntoNext ? 0 : fades.fadeOutFrames,
      ringsAcrossLoop: sample.originalBpm === null && lengthFrames <= MAX_RINGING_FRAMES && !isSplitHead,
    })
    const isSplitTail = continuesPrevious && offsetFrames > 0
    return { events: applyClipGain(event, clip, sample, bpm), onsetFrame: isSplitTail ? null : startFrame }
  })
}

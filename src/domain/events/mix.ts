// Compiles a whole project. Whatever an edit did not affect keeps its identity, so that the player can skip it.
import type { Project } from '../project'
import type { SamplesById } from '../sample'
import { getTrackEndBeat, roundUpToBars } from '../timeline'
import { isTrackAudible, type Track } from '../track'
import { compileTrackEvents } from './compileTrackEvents'
import { compileDuckingEnvelope } from './duckingEnvelope'
import type { GainPoint } from './sampleEvent'
import type { TrackEvents } from './trackEvents'

const NO_ONSETS: readonly number[] = []
const UNITY_ENVELOPE: readonly GainPoint[] = []

export interface MixInput {
  project: Project
  samples: SamplesById
  /** A temporary solo, which overrides every mute and solo of the project. */
  soloTrackId: string | null
}

export interface MixTrack {
  track: Track
  trackEvents: TrackEvents
  endBeat: number
  /** The volume, or 0 if the track is not audible. */
  gain: number
  duckingEnvelope: readonly GainPoint[]
}

export interface Mix extends MixInput {
  /** In the order of `project.tracks`. */
  tracks: readonly MixTrack[]
  isAnyTrackSoloed: boolean
}

/** Tries `indexHint` first: most edits leave every track at its index. */
export function findMixTrack(tracks: readonly MixTrack[], trackId: string, indexHint = 0): MixTrack | undefined {
  const hintedTrack = tracks[indexHint]
  return hintedTrack?.track.id === trackId ? hintedTrack : tracks.find(({ track }) => track.id === trackId)
}

function haveSameSongSettings(left: Project, right: Project): boolean {
  return left.bpm === right.bpm && left.key === right.key && left.swing === right.swing
}

function haveSameEvents(track: Track, samples: SamplesById, previous: Track, previousSamples: SamplesById): boolean {
  return (
    track.clips === previous.clips &&
    track.pitchSemitones === previous.pitchSemitones &&
    track.followsKey === previous.followsKey &&
    track.category === previous.category &&
    (samples === previousSamples ||
      track.clips.every(({ sampleId }) => samples[sampleId] === previousSamples[sampleId]))
  )
}

/** Compiles everything except the ducking envelopes, which depend on the events of other tracks. */
function compileTracks(input: MixInput, isAnyTrackSoloed: boolean, previousMix: Mix | null): MixTrack[] {
  const { project, samples, soloTrackId } = input
  const previousTracks = previousMix?.tracks ?? []
  const previousSamples = previousMix?.samples ?? {}
  const isContextUnchanged =
    previousMix?.isAnyTrackSoloed === isAnyTrackSoloed &&
    previousMix.soloTrackId === soloTrackId &&
    previousSamples === samples

  return project.tracks.map((track, index) => {
    const previous = findMixTrack(previousTracks, track.id, index)
    if (isContextUnchanged && previous?.track === track) return previous
    const isAudible = soloTrackId === null ? isTrackAudible(track, isAnyTrackSoloed) : track.id === soloTrackId
    const gain = isAudible ? track.volume : 0
    if (previous !== undefined && haveSameEvents(track, samples, previous.track, previousSamples)) {
      return { ...previous, track, gain }
    }
    return {
      track,
      trackEvents: compileTrackEvents(track, project, samples),
      endBeat: getTrackEndBeat(track, samples, project.bpm),
      gain,
      duckingEnvelope: previous?.duckingEnvelope ?? UNITY_ENVELOPE,
    }
  })
}

/** A muted source does not duck. One that a solo silences does, so that a soloed track sounds as in the mix. */
function getDuckingOnsets({ ducking }: Track, tracks: readonly MixTrack[]): readonly number[] {
  const source = ducking === null ? undefined : findMixTrack(tracks, ducking.sourceTrackId)
  return source === undefined || source.track.muted ? NO_ONSETS : source.trackEvents.onsetFrames
}

function compileDucking(tracks: readonly MixTrack[], previousTracks: readonly MixTrack[]): MixTrack[] {
  return tracks.map((mixTrack, index) => {
    const { track } = mixTrack
    if (track.ducking === null) {
      return mixTrack.duckingEnvelope === UNITY_ENVELOPE ? mixTrack : { ...mixTrack, duckingEnvelope: UNITY_ENVELOPE }
    }
    const onsetFrames = getDuckingOnsets(track, tracks)
    const previous = findMixTrack(previousTracks, track.id, index)?.track
    if (previous?.ducking === track.ducking && getDuckingOnsets(previous, previousTracks) === onsetFrames) {
      return mixTrack
    }
    return { ...mixTrack, duckingEnvelope: compileDuckingEnvelope(onsetFrames, track.ducking) }
  })
}

export function compileMix(input: MixInput, previousMix: Mix | null = null): Mix {
  const { project, samples, soloTrackId } = input
  const reusableMix = previousMix !== null && haveSameSongSettings(project, previousMix.project) ? previousMix : null
  const isAnyTrackSoloed = project.tracks.some((track) => track.solo)
  const tracks = compileDucking(compileTracks(input, isAnyTrackSoloed, reusableMix), reusableMix?.tracks ?? [])
  return { project, samples, soloTrackId, tracks, isAnyTrackSoloed }
}

/** Returns the project's length in beats: the end of its last clip, rounded up to a bar. */
export function getMixEndBeat({ project, tracks }: Mix): number {
  const endBeat = tracks.reduce((maxBeat, track) => Math.max(maxBeat, track.endBeat), 0)
  return roundUpToBars(endBeat, project) * project.beatsPerBar
}

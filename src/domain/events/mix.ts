// Compiles a whole project. Whatever an edit did not affect keeps its identity, so that the player can skip it.
import type { Lazy } from '../lazy'
import type { Project } from '../project'
import type { SamplesById } from '../sample'
import { getTrackEndBeat, roundUpToBars } from '../timeline'
import { hasSoloedTrack, isTrackAudible, type Track } from '../track'
import { compileTrack } from './compileTrack'
import { compileDuckingEnvelope } from './duckingEnvelope'
import type { GainPoint } from './sampleEvent'
import type { CompiledTrack, TrackEvents } from './trackEvents'

export interface MixInput {
  project: Project
  samples: SamplesById
  /** A temporary solo, which overrides every mute and solo of the project. */
  soloTrackId: string | null
}

export interface MixTrack extends CompiledTrack {
  track: Track
  endBeat: number
  /** The volume, or 0 if the track is not audible. */
  gain: number
  /** The events of the track that ducks this one. */
  duckingEvents: Lazy<TrackEvents> | null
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

/** Compiles everything except `duckingEvents`, which refers to another track. */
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
      ...compileTrack(track, project, samples),
      endBeat: getTrackEndBeat(track, samples, project.bpm),
      gain,
      duckingEvents: null,
    }
  })
}

/** A muted source does not duck. One that a solo silences does, so that a soloed track sounds as in the mix. */
function findDuckingEvents({ ducking }: Track, tracks: readonly MixTrack[]): MixTrack['duckingEvents'] {
  const source = ducking === null ? undefined : findMixTrack(tracks, ducking.sourceTrackId)
  return source === undefined || source.track.muted ? null : source.trackEvents
}

function linkDuckingEvents(tracks: readonly MixTrack[]): MixTrack[] {
  return tracks.map((mixTrack) => {
    const duckingEvents = findDuckingEvents(mixTrack.track, tracks)
    return duckingEvents === mixTrack.duckingEvents ? mixTrack : { ...mixTrack, duckingEvents }
  })
}

export function compileGainEnvelope({ track, duckingEvents }: MixTrack): GainPoint[] {
  if (track.ducking === null || duckingEvents === null) return []
  return compileDuckingEnvelope(duckingEvents.getValue().onsetFrames, track.ducking)
}

export function compileMix(input: MixInput, previousMix: Mix | null = null): Mix {
  const { project, samples, soloTrackId } = input
  const reusableMix = previousMix !== null && haveSameSongSettings(project, previousMix.project) ? previousMix : null
  const isAnyTrackSoloed = hasSoloedTrack(project.tracks)
  const tracks = linkDuckingEvents(compileTracks(input, isAnyTrackSoloed, reusableMix))
  return { project, samples, soloTrackId, tracks, isAnyTrackSoloed }
}

/** Returns the project's length in beats: the end of its last clip, rounded up to a bar. */
export function getMixEndBeat({ project, tracks }: Mix): number {
  const endBeat = tracks.reduce((maxBeat, track) => Math.max(maxBeat, track.endBeat), 0)
  return roundUpToBars(endBeat, project) * project.beatsPerBar
}

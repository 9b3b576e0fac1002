import type { Lazy } from '../lazy'
import type { Project } from '../project'
import type { BufferSource } from './bufferSource'
import type { SampleEvent } from './sampleEvent'

/** The fields of a project that affect the events of every track. */
export type SongSettings = Pick<Project, 'bpm' | 'key' | 'swing'>

export interface TrackEvents {
  /** Sorted by `startFrame`. */
  events: readonly SampleEvent[]
  /** The sorted frames at which a sound is triggered. An event that continues another adds none. */
  onsetFrames: readonly number[]
}

export interface CompiledTrack {
  /** Indexed by the `bufferIndex` of an event. */
  sources: readonly BufferSource[]
  /** Lazy, because a song has thousands of events and loading its buffers needs none of them. */
  trackEvents: Lazy<TrackEvents>
}

/** The events of one repeat of an audio clip, or of one hit of a pattern. */
export interface Voice {
  events: readonly SampleEvent[]
  /** Null if the voice continues the previous one. */
  onsetFrame: number | null
}

import type { Project } from '../project'
import type { BufferSource } from './bufferSource'
import type { SampleEvent } from './sampleEvent'

/** The fields of a project that affect the events of every track. */
export type SongSettings = Pick<Project, 'bpm' | 'key' | 'swing'>

export interface TrackEvents {
  /** Sorted by `startFrame`. */
  events: readonly SampleEvent[]
  /** Indexed by the `bufferIndex` of an event. */
  sources: readonly BufferSource[]
  /** The sorted frames at which a sound is triggered. An event that continues another adds none. */
  onsetFrames: readonly number[]
}

/** The events of one repeat of an audio clip, or of one hit of a pattern. */
export interface Voice {
  events: readonly SampleEvent[]
  /** Null if the voice continues the previous one. */
  onsetFrame: number | null
}

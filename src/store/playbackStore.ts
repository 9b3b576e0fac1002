import { createStore, type StoreApi } from 'zustand'

import type { BeatRange } from '@/domain/beatRange'
import type { SongTransport } from '@/domain/transport'

/** Replaces the project's loop region, and with `soloTrackId` its mutes and solos. It is never saved. */
export interface FocusedLoop extends BeatRange {
  soloTrackId: string | null
}

export interface PlaybackState {
  /** The project in the player: the open one, or the one last played from the list. */
  projectId: string | null
  isPlaying: boolean
  /** Null while paused, and until the audio starts. */
  transport: SongTransport | null
  /** The playhead while `transport` is null. */
  pausedBeat: number
  /** The clips whose audio is being decoded or stretched. */
  preparingClipIds: ReadonlySet<string>
  focus: { loop: FocusedLoop; previousBeat: number; wasPlaying: boolean } | null
  /** The id of the sample, project or file that is being auditioned. */
  auditionId: string | null
  metronomeTransport: SongTransport | null
  recordingStatus: 'idle' | 'countIn' | 'recording' | 'saving'
}

export function createPlaybackStore(): StoreApi<PlaybackState> {
  return createStore<PlaybackState>(() => ({
    projectId: null,
    isPlaying: false,
    transport: null,
    pausedBeat: 0,
    preparingClipIds: new Set(),
    focus: null,
    auditionId: null,
    metronomeTransport: null,
    recordingStatus: 'idle',
  }))
}

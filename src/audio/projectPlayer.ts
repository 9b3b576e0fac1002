import { createStore, type StoreApi } from 'zustand'
import { shallow } from 'zustand/shallow'

import { areBeatRangesEqual, type BeatRange } from '@/domain/beatRange'
import { compileMix, getMixEndBeat, type Mix, type MixInput } from '@/domain/events/mix'
import { createTransport, getTransportBeat, type SongTransport } from '@/domain/transport'
import type { TrackNode } from '@/services/audio/audioGraph'

import { createBatchCompiler } from './batchCompiler'
import type { BufferCache, BufferLease } from './bufferCache'
import { CLOCK_POLL_INTERVAL_MS, type LiveOutput, type OutputLease, SCHEDULING_LEAD_FRAMES } from './liveOutput'
import { createMixPlayer, type LoadProgress } from './mixPlayer'
import type { TrackTransport } from './trackPlayer'

/** After this long, playback starts with resampled substitutes for the stretches that are not ready. */
const STRETCH_TIMEOUT_MS = 150
/** A tempo switch is delayed by the time that sending every event again can take: about 6 microseconds each. */
const LEAD_FRAMES_PER_EVENT = 0.25

export interface Song extends MixInput {
  loop: BeatRange | null
  /** Where playback ends without a loop. Defaults to the project's length. */
  endBeat?: number
}

export interface PlayOptions {
  /** Starts from beat 0 without the scheduling lead. Tracks can then be a block apart, so it suits only one. */
  isImmediate?: boolean
  delayFrames?: number
  /** Returns the beat to play at `contextFrame`. Defaults to the paused position. */
  getStartBeat?: (contextFrame: number) => number
}

export interface PlayerState extends LoadProgress {
  /** True from the call of `startPlayback`, while `transport` stays null until the audio is ready. */
  isPlaying: boolean
  transport: SongTransport | null
  pausedBeat: number
  /** Whether the last playback ran to the end of the song. */
  hasEnded: boolean
}

/** Plays a project on the live output and follows its edits without stopping. */
export interface ProjectPlayer {
  store: StoreApi<PlayerState>
  loadSong: (song: Song) => void
  unloadSong: () => void
  /** Resolves when `transport` is set, or when the start was canceled. */
  startPlayback: (options?: PlayOptions) => Promise<void>
  pausePlayback: () => void
  seekToBeat: (beat: number) => void
  getBeat: () => number
  getTrackNode: (trackId: string) => TrackNode | null
}

/** The resources of one playback, from start to pause. */
interface Session {
  output?: OutputLease
  endTimer?: ReturnType<typeof setInterval>
}

async function waitUntilPlayable(leases: readonly BufferLease[]): Promise<void> {
  if (leases.length === 0) return
  const timeout = new Promise<void>((resolve) => setTimeout(resolve, STRETCH_TIMEOUT_MS))
  await Promise.all(leases.map((lease) => lease.decoding))
  await Promise.race([Promise.all(leases.map((lease) => lease.loading)), timeout])
}

function getTempoSwitchDelayFrames({ tracks }: Mix): number {
  const eventCount = tracks.reduce((count, track) => count + track.trackEvents.getValue().events.length, 0)
  return Math.floor(eventCount * LEAD_FRAMES_PER_EVENT)
}

export function createProjectPlayer(liveOutput: LiveOutput, cache: BufferCache): ProjectPlayer {
  const mixPlayer = createMixPlayer(cache, () => applyChanges(store.getState().transport))
  const store = createStore<PlayerState>(() => ({
    isPlaying: false,
    transport: null,
    pausedBeat: 0,
    hasEnded: false,
    ...mixPlayer.getLoadProgress(),
  }))
  const compiler = createBatchCompiler()
  let song: (Song & Mix) | null = null
  /** Replaces `song`, which plays on until then, when its events are compiled. */
  let pendingSong: (Song & Mix) | null = null
  let session: Session | null = null

  /** Nodes are updated only during playback, because a suspended graph queues what it is sent. */
  function applyChanges(transport: (SongTransport & TrackTransport) | null): void {
    if (song !== null && session?.output !== undefined) mixPlayer.syncNodes(session.output, song.project.bpm, transport)
    const state = store.getState()
    const { preparingClipIds, failedLeases } = mixPlayer.getLoadProgress()
    if (transport !== state.transport) store.setState({ transport })
    if (!shallow(preparingClipIds, state.preparingClipIds)) store.setState({ preparingClipIds })
    if (!shallow(failedLeases, state.failedLeases)) store.setState({ failedLeases })
  }

  function getBeatAt(contextFrame: number): number {
    const { transport, pausedBeat } = store.getState()
    return transport === null ? pausedBeat : getTransportBeat(transport, contextFrame)
  }

  function getBeat(): number {
    return getBeatAt(session?.output?.graph.getCurrentFrame() ?? 0)
  }

  function isAtEnd(): boolean {
    return song?.loop === null && getBeat() >= (song.endBeat ?? getMixEndBeat(song))
  }

  /** Switches every track at one future frame, which is not before the end of a count-in. */
  function scheduleTransport({ isImmediate = false, delayFrames = 0, getStartBeat = getBeatAt }: PlayOptions): void {
    if (song === null || session?.output === undefined) return
    const leadFrames = isImmediate ? 0 : SCHEDULING_LEAD_FRAMES + delayFrames
    const earliestFrame = session.output.graph.getCurrentFrame() + leadFrames
    const contextFrame = Math.max(earliestFrame, store.getState().transport?.contextFrame ?? 0)
    const transport = createTransport(contextFrame, getStartBeat(contextFrame), song.project.bpm, song.loop)
    applyChanges({ ...transport, isImmediate })
  }

  function applySong(nextSong: Song & Mix): void {
    const isLoopChanged = !areBeatRangesEqual(nextSong.loop, song?.loop ?? null)
    song = nextSong
    pendingSong = null
    mixPlayer.setTracks(song.tracks)
    const { transport } = store.getState()
    if (transport === null) applyChanges(null)
    else if (transport.bpm !== song.project.bpm) scheduleTransport({ delayFrames: getTempoSwitchDelayFrames(song) })
    else if (isLoopChanged) scheduleTransport({})
    else applyChanges(transport)
  }

  function loadSong(input: Song): void {
    const nextSong = { ...input, ...compileMix(input, pendingSong ?? song) }
    if (store.getState().transport === null) {
      compiler.precompileTracks(nextSong.tracks)
      applySong(nextSong)
    } else {
      pendingSong = nextSong
      compiler.compileTracks(nextSong.tracks, () => applySong(nextSong))
    }
  }

  /** Leaves the nodes running, so that the last sounds of a song ring out. */
  function endSession(pausedBeat: number, hasEnded: boolean): void {
    clearInterval(session?.endTimer)
    session?.output?.release()
    session = null
    store.setState({ isPlaying: false, transport: null, pausedBeat, hasEnded })
    if (pendingSong !== null) loadSong(pendingSong)
  }

  function pausePlayback(): void {
    const pausedBeat = getBeat()
    mixPlayer.stopNodes()
    endSession(pausedBeat, false)
  }

  function unloadSong(): void {
    pausePlayback()
    compiler.cancelCompilation()
    song = null
    mixPlayer.setTracks([])
    applyChanges(null)
    store.setState({ pausedBeat: 0 })
  }

  async function runSession(newSession: Session, options: PlayOptions): Promise<void> {
    const [output] = await Promise.all([liveOutput.acquireOutput(), waitUntilPlayable(mixPlayer.listUnreadyLeases())])
    if (session !== newSession) {
      output.release()
      return
    }
    session.output = output
    session.endTimer = setInterval(() => {
      if (isAtEnd()) endSession(0, true)
    }, CLOCK_POLL_INTERVAL_MS)
    // Building the nodes can take longer than the scheduling lead, so it precedes the reading of the clock.
    applyChanges(null)
    scheduleTransport(options)
  }

  async function startPlayback(options: PlayOptions = {}): Promise<void> {
    if (song === null || session !== null) return
    const newSession: Session = {}
    session = newSession
    store.setState({ isPlaying: true, hasEnded: false, pausedBeat: isAtEnd() ? 0 : getBeat() })
    try {
      await runSession(newSession, options)
    } catch (error) {
      if (session === newSession) pausePlayback()
      throw error
    }
  }

  function seekToBeat(beat: number): void {
    if (store.getState().transport === null) store.setState({ pausedBeat: beat })
    else scheduleTransport({ getStartBeat: () => beat })
  }

  const { getTrackNode } = mixPlayer
  return { store, loadSong, unloadSong, startPlayback, pausePlayback, seekToBeat, getBeat, getTrackNode }
}

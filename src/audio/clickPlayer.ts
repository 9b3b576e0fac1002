import { MAX_RENDER_DURATION_MS } from '@/config/limits'
import { compileClickEvents, type Meter, synthesizeClick } from '@/domain/metronome'
import { convertBeatToFrame, convertFrameToBeat, convertMsToBeats } from '@/domain/time'
import { createTransport, type SongTransport } from '@/domain/transport'
import type { AudioBackend } from '@/services/audio/audioBackend'
import type { LiveGraph } from '@/services/audio/audioGraph'

import { MONITOR_GAIN, SCHEDULING_LEAD_FRAMES } from './liveOutput'

/** Plays the click straight to the speaker, so that no recording contains it. */
export interface ClickPlayer {
  /** Starts on an accent at `originFrame`, by default as soon as possible, and continues indefinitely. */
  playMeter: (meter: Meter, originFrame?: number) => SongTransport
  /** Clicks on the beats of a song, and on those of the `countInFrames` (at most a bar) before it starts. */
  followSong: (transport: SongTransport, beatsPerBar: number, countInFrames: number) => void
  setGain: (gain: number) => void
  dispose: () => void
}

export function createClickPlayer(graph: LiveGraph, backend: AudioBackend, initialGain: number): ClickPlayer {
  const buffer = backend.createBuffer([synthesizeClick()])
  const node = graph.createTrackNode()

  function setGain(gain: number): void {
    node.setGain(gain * (1 - MONITOR_GAIN))
  }

  function playMeter(meter: Meter, originFrame = graph.getCurrentFrame() + SCHEDULING_LEAD_FRAMES): SongTransport {
    // `bpm` bars last a whole number of minutes, hence of frames, so the loop does not drift.
    const loop = { startBeat: 0, endBeat: meter.bpm * meter.beatsPerBar }
    node.setSequence({ events: compileClickEvents(meter, loop), buffers: [buffer] })
    const transport = createTransport(originFrame, 0, meter.bpm, loop)
    node.setTransport(transport)
    return transport
  }

  function followSong(transport: SongTransport, beatsPerBar: number, countInFrames: number): void {
    const { contextFrame, songFrame, loop, bpm } = transport
    // The click's timeline is a bar ahead of the song's, so that a count-in to beat 0 has no negative frames.
    const barFrames = convertBeatToFrame(beatsPerBar, bpm)
    const leadFrames = Math.min(countInFrames, barFrames)
    const songBeat = convertFrameToBeat(songFrame, bpm)
    const firstBeat = convertFrameToBeat(Math.min(songFrame, loop?.startFrame ?? songFrame), bpm)
    const range = {
      startBeat: Math.floor(firstBeat) - beatsPerBar,
      endBeat: songBeat + convertMsToBeats(MAX_RENDER_DURATION_MS, bpm),
    }
    node.setSequence(
      { events: compileClickEvents({ bpm, beatsPerBar }, range, barFrames), buffers: [buffer] },
      {
        contextFrame: contextFrame - leadFrames,
        songFrame: songFrame + barFrames - leadFrames,
        loop: loop === null ? null : { startFrame: loop.startFrame + barFrames, endFrame: loop.endFrame + barFrames },
      },
    )
  }

  function dispose(): void {
    node.dispose()
    buffer.release()
  }

  setGain(initialGain)
  node.connectTo('destination')
  return { playMeter, followSong, setGain, dispose }
}

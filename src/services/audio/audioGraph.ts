// The node graph of the audio engine. No method of a node causes a click: each change is ramped or crossfaded.
import type { EffectType } from '@/domain/effects/effectSlot'
import type { GainPoint, SampleEvent } from '@/domain/events/sampleEvent'
import type { FrameRange } from '@/domain/time'

import type { FileLocation } from '../fileSystem'
import type { StockNode, StockNodeFactory } from './stockNodes'

/** Decoded 44,100 Hz mono or stereo audio. */
export interface PcmBuffer {
  readonly frameCount: number
  readonly channelCount: number
  /** Drops this reference. The memory is freed once no node plays the buffer. */
  release: () => void
}

export interface Sequence {
  /** Sorted by `startFrame`. */
  events: readonly SampleEvent[]
  buffers: readonly PcmBuffer[]
}

/** Anchors the song to the graph's clock: `songFrame` plays at `contextFrame`. */
export interface Transport {
  contextFrame: number
  songFrame: number
  loop: FrameRange | null
}

export interface EffectSettings {
  /** An effect whose id is already in the chain keeps its state, so its tail continues. */
  id: string
  type: EffectType
  bypass: boolean
  /** In the order of the effect's parameter enum in `native/effects/`. */
  values: readonly number[]
}

export interface MeterReading {
  /** Linear peaks since the previous reading. */
  leftPeak: number
  rightPeak: number
}

export interface GraphNode {
  /**
   * A node has one output. `destination` is the speaker, or the result of an offline render. The speaker scales down
   * each block that exceeds full scale.
   */
  connectTo: (target: BusNode | 'destination') => void
  setGain: (gain: number) => void
  readMeter: () => MeterReading
  dispose: () => void
}

/** Sampler → effects → ChannelStrip. */
export interface TrackNode extends GraphNode {
  /** With `transport`, both take effect at `transport.contextFrame`; otherwise the sequence changes immediately. */
  setSequence: (sequence: Sequence, transport?: Transport) => void
  /** Plays `sequence` from song frame 0, starting with the next rendered block. */
  triggerSequence: (sequence: Sequence) => void
  /** The previous transport continues until `transport.contextFrame`. Null stops immediately. */
  setTransport: (transport: Transport | null) => void
  setEffects: (effects: readonly EffectSettings[]) => void
  setPan: (pan: number) => void
  /** Multiplies the gain by an envelope over song frames. An empty list is unity gain. */
  setGainEnvelope: (points: readonly GainPoint[]) => void
  readGainReductionDb: (effectId: string) => number
}

export interface Recording {
  /** Resolves with the number of frames written, after the WAV file is closed. */
  readonly completion: Promise<number>
  /** Ends the recording with the frames that have left the bus, before the end of its range. */
  stop: () => void
}

/** The sum of its inputs → Limiter → Recorder → gain. */
export interface BusNode extends GraphNode {
  /** The limiter's lookahead, by which the output lags the input. */
  readonly latencyFrames: number
  readGainReductionDb: () => number
  /** Writes the audio that enters the bus during the context frames of `range`, limited, to a 16-bit stereo WAV. */
  startRecording: (file: FileLocation, range: FrameRange) => Promise<Recording>
}

export interface AudioGraph {
  getCurrentFrame: () => number
  createTrackNode: () => TrackNode
  createBusNode: () => BusNode
}

export interface LiveGraph extends AudioGraph {
  stockNodes: StockNodeFactory
  /** Returns a function that disconnects `node` again. */
  connectStockNode: (node: StockNode, bus: BusNode) => () => void
  resumeOutput: () => Promise<void>
  suspendOutput: () => Promise<void>
}

export interface OfflineGraph extends AudioGraph {
  /**
   * Renders the next `frameCount` frames off the JavaScript thread. The nodes must not change after the first call, and
   * only the last call may end inside a block.
   */
  renderFrames: (frameCount: number) => Promise<PcmBuffer>
  /** Frees the nodes. */
  dispose: () => void
}

import type { FrameRange } from '@/domain/time'

import type { FileLocation } from '../fileSystem'
import type { Unsubscribe } from '../subscription'
import type { LiveGraph, OfflineGraph, PcmBuffer } from './audioGraph'
import type { WavConverter } from './wavConversion'
import type { WavWriter } from './wavWriter'

export interface StretchRequest {
  range: FrameRange
  outputFrameCount: number
  /** Whether the end of `range` continues into its start, so that the output must repeat seamlessly too. */
  isLoop: boolean
}

/** The audio engine. The methods that return a promise do their work off the JavaScript thread. */
export interface AudioBackend extends WavConverter {
  createLiveGraph: () => Promise<LiveGraph>
  createOfflineGraph: () => Promise<OfflineGraph>
  createBuffer: (channels: readonly Float32Array[]) => PcmBuffer
  /** Decodes a file that the app wrote or ships. `range` is cut at the end of the file. */
  decodeFile: (file: FileLocation, range?: FrameRange) => Promise<PcmBuffer>
  /** Changes the length and keeps the pitch. Rejects when `signal` aborts. */
  stretchBuffer: (buffer: PcmBuffer, request: StretchRequest, signal: AbortSignal) => Promise<PcmBuffer>
  /** Returns the largest absolute value, across channels, of each run of `framesPerPeak` frames. */
  measurePeaks: (buffer: PcmBuffer, framesPerPeak: number) => Promise<Float32Array>
  createWavWriter: (file: FileLocation) => WavWriter
  computeCrc32: (bytes: Uint8Array) => Promise<number>
}

export interface AudioSession {
  /** Reports a phone call, another app taking the output, and a headphone unplug. */
  subscribeToInterruptions: (listener: () => void) => Unsubscribe
}

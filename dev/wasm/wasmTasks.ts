import type { FrameRange } from '@/domain/time'
import type { StretchRequest } from '@/services/audio/audioBackend'
import { encodeRange, encodeStretchRequest } from '@/services/audio/nodeProtocol'

import { type Address, createWasmInstance } from './wasmInstance'
import { decodeWav } from './wavDecoder'

type Channels = readonly Float32Array[]

/** The operations on whole buffers. Their arguments and results can be posted between threads. */
export interface WasmTasks {
  decodeWav: typeof decodeWav
  encodeWavHeader: (frameCount: number, channelCount: number) => Uint8Array
  encodeWavSamples: (channels: Channels, range: FrameRange) => Uint8Array
  stretchChannels: (channels: Channels, request: StretchRequest) => Float32Array[]
  measurePeaks: (channels: Channels, framesPerPeak: number) => Float32Array
  computeCrc32: (bytes: Uint8Array) => number
}

export function createWasmTasks(module: WebAssembly.Module): WasmTasks {
  const { exports, callWithValues, uploadBuffer, viewBytes, viewFloats } = createWasmInstance(module)

  function callWithBuffer<Result>(
    channels: Channels,
    values: ArrayLike<number>,
    call: (buffer: Address) => Result,
  ): Result {
    const buffer = uploadBuffer(channels)
    try {
      return callWithValues(values, () => call(buffer))
    } finally {
      exports.deleteBuffer(buffer)
    }
  }

  return {
    decodeWav,
    encodeWavHeader: (frameCount, channelCount) => {
      exports.encodeWavHeader(frameCount, channelCount)
      return viewBytes().slice()
    },
    encodeWavSamples: (channels, range) => {
      callWithBuffer(channels, encodeRange(range), exports.encodeWavSamples)
      return viewBytes().slice()
    },
    stretchChannels: (channels, request) => {
      const output = callWithBuffer(channels, encodeStretchRequest(request), exports.stretchBuffer)
      const stretchedChannels = channels.map((_, index) =>
        viewFloats(exports.getChannelAddress(output, index), request.outputFrameCount).slice(),
      )
      exports.deleteBuffer(output)
      return stretchedChannels
    },
    measurePeaks: (channels, framesPerPeak) => {
      callWithBuffer(channels, [framesPerPeak], exports.measureBufferPeaks)
      return new Float32Array(viewBytes().slice().buffer)
    },
    computeCrc32: (bytes) => {
      exports.resizeBytes(bytes.length)
      viewBytes().set(bytes)
      return exports.computeBytesCrc32()
    },
  }
}

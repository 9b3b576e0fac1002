import { WaveFile } from 'wavefile'

import { SAMPLE_RATE } from '@/config/limits'
import type { FrameRange } from '@/domain/time'

const INT16_SCALE = 32_768

export interface WavFormat {
  blockAlign: number
  numChannels: number
  sampleRate: number
  bitsPerSample: number
}

/** Decodes the one format that the app writes and ships: 16-bit PCM at 44,100 Hz. */
export function decodeWav(bytes: Uint8Array, range?: FrameRange): Float32Array[] {
  const wav = new WaveFile(bytes)
  const { numChannels: channelCount, sampleRate, bitsPerSample } = wav.fmt as WavFormat
  if (bitsPerSample !== 16 || sampleRate !== SAMPLE_RATE) {
    throw new Error(`Expected a 16-bit ${SAMPLE_RATE} Hz WAV file, received ${bitsPerSample}-bit ${sampleRate} Hz`)
  }

  // WaveFile.getSamples is too slow for whole songs.
  const { samples: data } = wav.data as { samples: Uint8Array }
  const view = new DataView(data.buffer, data.byteOffset, data.byteLength)
  const bytesPerFrame = 2 * channelCount
  const startFrame = range?.startFrame ?? 0
  const endFrame = Math.min(range?.endFrame ?? Infinity, Math.floor(data.length / bytesPerFrame))
  if (endFrame <= startFrame) throw new Error(`The file has no audio from frame ${startFrame}`)

  return Array.from({ length: channelCount }, (_, channelIndex) => {
    const channel = new Float32Array(endFrame - startFrame)
    for (let frame = startFrame; frame < endFrame; frame++) {
      channel[frame - startFrame] = view.getInt16(frame * bytesPerFrame + 2 * channelIndex, true) / INT16_SCALE
    }
    return channel
  })
}

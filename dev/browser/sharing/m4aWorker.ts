import { registerAacEncoder } from '@mediabunny/aac-encoder'
import { expose } from 'comlink'
import { BufferSource, BufferTarget, Conversion, Input, Mp4OutputFormat, Output, Quality, WAVE } from 'mediabunny'

import { M4A_BIT_RATE_PER_CHANNEL } from '@/domain/exports/audioFormat'

/** Mediabunny reports progress after every packet. */
const PROGRESS_STEP = 0.02

// Chromium on Linux has no AAC encoder of its own.
registerAacEncoder()

async function encodeM4a(wavBytes: Uint8Array, onProgress?: (progress: number) => void): Promise<Uint8Array> {
  const target = new BufferTarget()
  const conversion = await Conversion.init({
    input: new Input({ source: new BufferSource(wavBytes), formats: [WAVE] }),
    output: new Output({ format: new Mp4OutputFormat(), target }),
    audio: async (track) => ({
      codec: 'aac',
      quality: new Quality({ bitrate: M4A_BIT_RATE_PER_CHANNEL * (await track.getNumberOfChannels()) }),
    }),
  })
  let reportedProgress = 0
  conversion.onProgress = (progress) => {
    if (progress - reportedProgress < PROGRESS_STEP) return
    reportedProgress = progress
    onProgress?.(progress)
  }
  await conversion.execute()
  if (target.buffer === null) throw new Error('The conversion finished without an output buffer')
  return new Uint8Array(target.buffer)
}

export type EncodeM4a = typeof encodeM4a

expose(encodeM4a)

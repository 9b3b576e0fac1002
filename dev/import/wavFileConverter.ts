// The import conversion of Jest and the browser preview, which have no FFmpeg. It reads WAV files only.
import { WaveFile } from 'wavefile'

import { SAMPLE_RATE } from '@/config/limits'
import type { WavConverter } from '@/services/audio/wavConversion'
import type { FileSystem } from '@/services/fileSystem'

import type { WavFormat } from '../wasm/wavDecoder'

function parseMonoOrStereoWav(bytes: Uint8Array): WaveFile | null {
  try {
    const wav = new WaveFile(bytes)
    return (wav.fmt as WavFormat).numChannels <= 2 ? wav : null
  } catch {
    return null
  }
}

export function createWavFileConverter(fileSystem: FileSystem): WavConverter {
  return {
    convertToWav: async (sourceFile, wavFile, maxFrameCount) => {
      const wav = parseMonoOrStereoWav(await fileSystem.readBytes(sourceFile))
      if (!wav) return { status: 'unsupported', frameCount: 0 }
      const { sampleRate, blockAlign } = wav.fmt as WavFormat
      const { samples } = wav.data as { samples: Uint8Array }
      const frameCount = Math.round((samples.length / blockAlign / sampleRate) * SAMPLE_RATE)
      if (frameCount > maxFrameCount) return { status: 'tooLong', frameCount: 0 }

      if (wav.bitDepth !== '16') wav.toBitDepth('16')
      if (sampleRate !== SAMPLE_RATE) wav.toSampleRate(SAMPLE_RATE)
      await fileSystem.writeBytes(wavFile, wav.toBuffer())
      return { status: 'converted', frameCount }
    },
  }
}

import type { FileLocation } from '../fileSystem'

export interface WavConversion {
  status: 'converted' | 'unsupported' | 'tooLong'
  /** 0 unless `status` is `converted`. */
  frameCount: number
}

export interface WavConverter {
  /**
   * Converts a WAV, AIFF, MP3 or M4A file to 16-bit 44,100 Hz mono or stereo WAV. Decoding stops at `maxFrameCount`.
   * Unless the status is `converted`, `wavFile` can hold a partial result, which the caller deletes.
   */
  convertToWav: (sourceFile: FileLocation, wavFile: FileLocation, maxFrameCount: number) => Promise<WavConversion>
}

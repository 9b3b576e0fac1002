import type { FileLocation } from './fileSystem'

export interface M4aEncoder {
  /**
   * Encodes a 16-bit 44,100 Hz mono or stereo WAV file as AAC in an MPEG-4 container.
   * `onProgress` receives the encoded fraction, in [0, 1].
   */
  encodeWav: (wavFile: FileLocation, m4aFile: FileLocation, onProgress?: (progress: number) => void) => Promise<void>
}

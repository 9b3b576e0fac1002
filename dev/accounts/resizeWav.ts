const WAV_HEADER_SIZE = 44
const RIFF_SIZE_OFFSET = 4
const SAMPLE_RATE_OFFSET = 24
const FRAME_SIZE_OFFSET = 32
const DATA_SIZE_OFFSET = 40

/** Repeats or cuts a WAV file that has the minimal 44-byte header. */
export function resizeWav(wav: Uint8Array, durationSeconds: number): Uint8Array {
  const format = new DataView(wav.buffer, wav.byteOffset)
  const sampleRate = format.getUint32(SAMPLE_RATE_OFFSET, true)
  const frameSize = format.getUint16(FRAME_SIZE_OFFSET, true)
  const dataSize = Math.round(durationSeconds * sampleRate) * frameSize
  const resized = new Uint8Array(WAV_HEADER_SIZE + dataSize)
  resized.set(wav.subarray(0, WAV_HEADER_SIZE))
  const samples = wav.subarray(WAV_HEADER_SIZE)
  for (let offset = WAV_HEADER_SIZE; offset < resized.length; offset += samples.length) {
    resized.set(samples.subarray(0, resized.length - offset), offset)
  }
  const header = new DataView(resized.buffer)
  header.setUint32(RIFF_SIZE_OFFSET, resized.length - 8, true)
  header.setUint32(DATA_SIZE_OFFSET, dataSize, true)
  return resized
}

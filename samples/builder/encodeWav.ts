import { SAMPLE_RATE } from '@/config/limits'

import { getFrameCount, type Sound } from '../dsp/signal'

const HEADER_SIZE_BYTES = 44
const BYTES_PER_SAMPLE = 2
const INT16_MAX = 32_767

/** Encodes 16-bit PCM. Values must be in [−1, 1]. */
export function encodeWav(sound: Sound): Uint8Array {
  const channelCount = sound.length
  const samples = new Int16Array(getFrameCount(sound) * channelCount)
  for (const [channelIndex, channel] of sound.entries()) {
    for (let frame = 0; frame < channel.length; frame++) {
      samples[frame * channelCount + channelIndex] = Math.floor((channel[frame] ?? 0) * INT16_MAX + 0.5)
    }
  }
  const header = Buffer.alloc(HEADER_SIZE_BYTES)
  header.write('RIFF', 0)
  header.writeUInt32LE(HEADER_SIZE_BYTES - 8 + samples.byteLength, 4)
  header.write('WAVEfmt ', 8)
  header.writeUInt32LE(16, 16)
  header.writeUInt16LE(1, 20)
  header.writeUInt16LE(channelCount, 22)
  header.writeUInt32LE(SAMPLE_RATE, 24)
  header.writeUInt32LE(SAMPLE_RATE * channelCount * BYTES_PER_SAMPLE, 28)
  header.writeUInt16LE(channelCount * BYTES_PER_SAMPLE, 32)
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34)
  header.write('data', 36)
  header.writeUInt32LE(samples.byteLength, 40)
  return Buffer.concat([header, new Uint8Array(samples.buffer)])
}

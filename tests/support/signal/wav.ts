import { WaveFile } from 'wavefile'

import { SAMPLE_RATE } from '@/config/limits'

const INT16_SCALE = 32_768

/** Parses a 16-bit WAV file into channels of values in [-1, 1]. */
export function parseWav(bytes) {
  const wav = new WaveFile(bytes)
  const { sampleRate, bitsPerSample, numChannels } = wav.fmt
  // wavefile's own `getSamples` is too slow for minutes of audio.
  const samples = new Int16Array(new Uint8Array(wav.data.samples).buffer)
  const frameCount = samples.length / numChannels
  const channels = Array.from({ length: numChannels }, (_, channelIndex) =>
    new Float32Array(frameCount).map((_, frame) => samples[frame * numChannels + channelIndex] / INT16_SCALE),
  )
  return { sampleRate, bitsPerSample, frameCount, channels }
}

/** Returns the bytes of a 16-bit WAV file. */
export function encodeWav(channels, sampleRate = SAMPLE_RATE) {
  const wav = new WaveFile()
  wav.fromScratch(
    channels.length,
    sampleRate,
    '16',
    channels.map((channel) => channel.map((value) => Math.round(value * INT16_SCALE))),
  )
  return wav.toBuffer()
}

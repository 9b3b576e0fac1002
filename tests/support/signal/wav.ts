import { WaveFile } from 'wavefile'

import { SAMPLE_RATE } from '@/config/limits'

const INT16_SCALE = 32_768

/** Parses an integer PCM WAV file into channels of values in [-1, 1]. */
export function parseWav(bytes) {
  const wav = new WaveFile(bytes)
  const { sampleRate, bitsPerSample, numChannels } = wav.fmt
  const samples = wav.getSamples(false, Float32Array)
  const scale = 2 ** (bitsPerSample - 1)
  const channels = (numChannels === 1 ? [samples] : samples).map((channel) => channel.map((value) => value / scale))
  return { sampleRate, bitsPerSample, frameCount: channels[0].length, channels }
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

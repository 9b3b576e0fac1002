import { SAMPLE_RATE } from '@/config/limits'

export const AUDIO_FORMATS = ['wav', 'm4a'] as const
export type AudioFormat = (typeof AUDIO_FORMATS)[number]

export const MIME_TYPES = { wav: 'audio/wav', m4a: 'audio/mp4' } as const
export const M4A_BIT_RATE_PER_CHANNEL = 128_000

const CHANNEL_COUNT = 2
const BITS_PER_BYTE = 8
const BIT_RATES_PER_CHANNEL: Record<AudioFormat, number> = { wav: SAMPLE_RATE * 16, m4a: M4A_BIT_RATE_PER_CHANNEL }

export const M4A_TO_WAV_SIZE_RATIO = BIT_RATES_PER_CHANNEL.m4a / BIT_RATES_PER_CHANNEL.wav

/** Returns the size of a stereo file, without its header. */
export function estimateFileSizeBytes(format: AudioFormat, durationMs: number): number {
  return Math.round((BIT_RATES_PER_CHANNEL[format] * CHANNEL_COUNT * durationMs) / (BITS_PER_BYTE * 1000))
}

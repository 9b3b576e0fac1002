import { formatSigned } from './format'

function roundToDigits(value: number, significantDigitCount: number): number {
  return Number(value.toPrecision(significantDigitCount))
}

/** Returns "0.25 Hz", "440 Hz" or "3.2 kHz". */
export function formatFrequency(frequencyHz: number): string {
  const roundedHz = roundToDigits(frequencyHz, 3)
  return roundedHz < 1000 ? `${roundedHz} Hz` : `${Number((frequencyHz / 1000).toFixed(1))} kHz`
}

/** Returns "0.5 ms", "240 ms" or "3.2 s". */
export function formatShortDuration(durationMs: number): string {
  const roundedMs = roundToDigits(durationMs, 3)
  return roundedMs < 1000 ? `${roundedMs} ms` : `${(durationMs / 1000).toFixed(1)} s`
}

export function formatDecibels(levelDb: number): string {
  return `${formatSigned(levelDb, 1)} dB`
}

import { BPM_RANGE } from '@/config/limits'

/** Returns null unless `text` is a tempo in range. Accepts the decimal comma that many keypads have. */
export function parseBpm(text: string): number | null {
  const bpm = Number(text.replace(',', '.'))
  return bpm >= BPM_RANGE.min && bpm <= BPM_RANGE.max ? bpm : null
}

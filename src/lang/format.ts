// Quantities as the user reads them.
import dayjs from 'dayjs'
import relativeTime from 'dayjs/plugin/relativeTime'

dayjs.extend(relativeTime)

const RECENT_DAY_COUNT = 7
const BYTES_PER_KILOBYTE = 1024

/** `formatCount(2, 'bar')` returns "2 bars". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`
}

/** `position` is one-based: `formatListPosition(2, 5)` returns "2 of 5". */
export function formatListPosition(position: number, itemCount: number): string {
  return `${position} of ${itemCount}`
}

export function formatBpm(bpm: number): string {
  return `${Number(bpm.toFixed(2))} BPM`
}

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`
}

/** Returns "+3", "0" or "−3", with a typographic minus sign. */
export function formatSigned(value: number, fractionDigits = 0): string {
  const magnitude = Math.abs(value).toFixed(fractionDigits)
  if (Number(magnitude) === 0) return magnitude
  return `${value > 0 ? '+' : '−'}${magnitude}`
}

/** Returns minutes and seconds, such as "2:08". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000)
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
}

export function formatBytes(byteCount: number): string {
  const kilobytes = byteCount / BYTES_PER_KILOBYTE
  const megabytes = kilobytes / BYTES_PER_KILOBYTE
  if (megabytes >= 1000) return `${(megabytes / BYTES_PER_KILOBYTE).toFixed(1)} GB`
  if (kilobytes >= 1000) return `${megabytes.toFixed(megabytes < 10 ? 1 : 0)} MB`
  return `${Math.ceil(kilobytes)} KB`
}

/** Returns "5 minutes ago" within the last week, and a date before that. */
export function formatPastTime(isoTime: string): string {
  const time = dayjs(isoTime)
  const now = dayjs()
  if (now.diff(time, 'minute') < 1) return 'just now'
  if (now.diff(time, 'day') < RECENT_DAY_COUNT) return time.from(now)
  return time.format(time.isSame(now, 'year') ? 'MMM D' : 'MMM D, YYYY')
}

/** Joins the facts of a secondary line, skipping absent ones. */
export function joinDetails(...details: (string | null)[]): string {
  return details.filter((detail) => detail !== null).join(' · ')
}

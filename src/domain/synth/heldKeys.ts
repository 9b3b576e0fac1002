export interface HeldKeys {
  /** The keys under a finger. */
  touchedPitches: readonly number[]
  /** The keys that sound, which includes latched ones. */
  activePitches: readonly number[]
}

export const NO_HELD_KEYS: HeldKeys = { touchedPitches: [], activePitches: [] }

export function subtractPitches(pitches: readonly number[], removedPitches: readonly number[]): number[] {
  return pitches.filter((pitch) => !removedPitches.includes(pitch))
}

/** With the latch, lifting a finger changes nothing, and each new key latches the keys that are touched with it. */
export function applyTouches(keys: HeldKeys, touchedPitches: readonly number[], isLatched: boolean): HeldKeys {
  const hasNewKey = subtractPitches(touchedPitches, keys.touchedPitches).length > 0
  return { touchedPitches, activePitches: isLatched && !hasNewKey ? keys.activePitches : touchedPitches }
}

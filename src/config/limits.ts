export interface NumberRange {
  readonly min: number
  readonly max: number
}

export const SAMPLE_RATE = 44_100

export const MAX_NAME_LENGTH = 60
export const DEFAULT_BPM = 140
export const BPM_RANGE: NumberRange = { min: 60, max: 200 }
export const BEATS_PER_BAR_RANGE: NumberRange = { min: 2, max: 7 }
export const PITCH_SEMITONES_RANGE: NumberRange = { min: -12, max: 12 }
export const PAN_RANGE: NumberRange = { min: -1, max: 1 }
export const MAX_EFFECT_SLOT_COUNT = 8

export const LOOP_COUNT_RANGE: NumberRange = { min: 1, max: 64 }
export const MIN_TRIMMED_DURATION_MS = 10
export const CLIP_GAIN_DB_RANGE: NumberRange = { min: -24, max: 12 }
export const PATTERN_BAR_COUNT_RANGE: NumberRange = { min: 1, max: 8 }

export const MAX_UNDO_DEPTH = 200
export const AUTOSAVE_DELAY_MS = 2000

export const LIMITER_CEILING_DBFS = -0.3
export const MAX_RENDER_DURATION_MS = 15 * 60_000
export const MAX_IMPORT_DURATION_MS = 5 * 60_000
export const MAX_IMPORT_SIZE_BYTES = 50 * 1024 * 1024
export const NETWORK_TIMEOUT_MS = 30_000

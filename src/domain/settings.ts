import { z } from 'zod'

export const APPEARANCES = ['system', 'light', 'dark'] as const

export const settingsSchema = z.object({
  formatVersion: z.literal(1),
  appearance: z.enum(APPEARANCES),
  /** Whether WAV rather than M4A is preselected when audio is exported or saved. */
  prefersWav: z.boolean(),
})
export type Settings = z.infer<typeof settingsSchema>

export const DEFAULT_SETTINGS: Settings = { formatVersion: 1, appearance: 'system', prefersWav: true }

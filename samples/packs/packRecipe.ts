import type { Key } from '@/domain/key'
import type { PackSummary } from '@/domain/packManifest'
import type { SampleRole } from '@/domain/sample'

import type { Loop } from '../loops/loop'
import type { Voice } from '../voices/voice'

/** Recipes by role and sample name. A name determines the sample's id and random seed, so it cannot change. */
export type SampleRecipes = Partial<Record<SampleRole, Readonly<Record<string, Voice | Loop>>>>

export interface PackRecipe {
  summary: PackSummary
  /** The tempo of every loop. A bar must be a whole number of frames at it. */
  bpm: number
  /** The key of every tonal loop. Its tonic is the root of every pitched one-shot. */
  key: Key
  samples: SampleRecipes
}

import { createRandom } from '@/domain/random'
import { generateProject } from '@/domain/styles/generateProject'
import { partNames } from '@/lang/styles'

import { listBundledSamples } from './bundledSamples'
import { buildProject, indexSamples } from './factories'

export const BUNDLED_SAMPLES = indexSamples(...listBundledSamples())
export const STYLE_SEEDS = Array.from({ length: 20 }, (_, index) => index + 1)

export function buildStyledProject(styleId, seed = 1) {
  return generateProject(
    buildProject(),
    { styleId, samples: BUNDLED_SAMPLES, patternNames: partNames },
    createRandom(seed),
  )
}

export function getPartTrack(project, partId) {
  return project.tracks.find((track) => track.clips[0]?.pattern?.name === partNames[partId])
}

export function getPartNotes(project, partId) {
  return getPartTrack(project, partId).clips[0].pattern.notes
}

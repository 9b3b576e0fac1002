import { createAudioClip } from '@/domain/clip'
import { createTrack } from '@/domain/track'

import { getBundledSample } from './bundledSamples'

/** Returns a track of the bundled sample `sampleName` with one audio clip for each of `clipOverrides`. */
export function buildSampleTrack(sampleName, clipOverrides = [{}], trackOverrides = {}) {
  const sample = getBundledSample(sampleName)
  const clips = clipOverrides.map((overrides) => ({ ...createAudioClip(sample, 0), ...overrides }))
  return { ...createTrack(sample), clips, ...trackOverrides }
}

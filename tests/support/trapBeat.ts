import { createTrack } from '@/domain/track'

import { getBundledSample } from './bundledSamples'
import { buildNote, buildPatternClip, buildProject } from './factories'

/** Returns a track with one two-bar pattern of a bundled sample. Both ids are the sample's name. */
export function buildPatternTrack(sampleName, notes, clipOverrides = {}) {
  const sample = getBundledSample(sampleName)
  const clip = buildPatternClip({ id: sampleName, sampleId: sample.id, lengthBeats: 8, notes, ...clipOverrides })
  return { ...createTrack(sample), id: sampleName, clips: [clip] }
}

function buildSteps(stepIndices) {
  return stepIndices.map((stepIndex) => buildNote({ startBeat: stepIndex / 4 }))
}

/** Two bars of kick, clap, hats with rolls and a gliding 808. */
export function buildTrapBeat(overrides = {}) {
  const tracks = [
    buildPatternTrack('Kick Punch', buildSteps([0, 6, 10, 16, 19, 26])),
    buildPatternTrack('Clap Dry', buildSteps([8, 24])),
    buildPatternTrack('Hat Crisp', [
      ...buildSteps([0, 2, 4, 8, 10, 12, 16, 18, 20, 22, 24, 26, 28, 30]),
      buildNote({ startBeat: 1.5, velocity: 0.84, roll: { hitCount: 3, ramp: 'none' } }),
      buildNote({ startBeat: 3.5, roll: { hitCount: 4, ramp: 'pitchDown' } }),
      buildNote({ startBeat: 3.75, roll: { hitCount: 6, ramp: 'volumeUp' } }),
    ]),
    buildPatternTrack('808 Trunk', [
      buildNote({ startBeat: 0, lengthBeats: 1.25, pitch: 29 }),
      buildNote({ startBeat: 1.5, lengthBeats: 0.5, pitch: 29 }),
      buildNote({ startBeat: 2, lengthBeats: 0.5, pitch: 32 }),
      buildNote({ startBeat: 2.5, lengthBeats: 0.5, pitch: 41, glide: true }),
      buildNote({ startBeat: 3, lengthBeats: 1, pitch: 36, glide: true }),
      buildNote({ startBeat: 4, lengthBeats: 3, pitch: 29 }),
    ]),
  ]
  return buildProject({ name: 'Night Shift', bpm: 142, tracks, ...overrides })
}

import { createAudioClip, createPatternClip } from '@/domain/clip'
import { createBlankProject } from '@/domain/project'
import { createTrack } from '@/domain/track'

/** A one-second drum one-shot. */
export function buildSample(overrides = {}) {
  return {
    id: 'sample',
    name: 'Kick',
    source: 'bundled',
    packId: 'essentials',
    category: 'drums',
    role: 'kick',
    fileRoot: 'documents',
    filePath: `samples/${overrides.id ?? 'sample'}.wav`,
    sampleRate: 44_100,
    durationMs: 1000,
    originalBpm: null,
    rootNote: null,
    key: null,
    downloaded: true,
    ...overrides,
  }
}

export function indexSamples(...samples) {
  return Object.fromEntries(samples.map((sample) => [sample.id, sample]))
}

export function buildAudioClip(overrides = {}) {
  return { ...createAudioClip(buildSample(), 0), ...overrides }
}

export function buildNote(overrides = {}) {
  return { startBeat: 0, lengthBeats: 0.25, pitch: 60, velocity: 1, glide: false, roll: null, ...overrides }
}

export function buildPatternClip({ notes = [], lengthBeats = 4, ...overrides } = {}) {
  return { ...createPatternClip('sample', 0, { name: 'Pattern A', lengthBeats, stepsPerBeat: 4, notes }), ...overrides }
}

export function buildTrack(overrides = {}) {
  return { ...createTrack(buildSample()), ...overrides }
}

export function buildProject(overrides = {}) {
  return { ...createBlankProject('Beat 1', '2027-01-01T12:00:00.000Z'), ...overrides }
}

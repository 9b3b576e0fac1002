import { buildAudioClip, buildProject, buildSample, buildTrack, indexSamples } from '../../../tests/support/factories'
import { createExportPlan } from './exportPlan'

const SAMPLES = indexSamples(buildSample(), buildSample({ id: 'removed', downloaded: false }))
/** One bar at 60 BPM: 4 s of 44,100 frames of 4 bytes. */
const BAR_WAV_BYTES = 705_600

function buildTrackWithClip(overrides = {}) {
  return buildTrack({ clips: [buildAudioClip()], ...overrides })
}

function createPlan(tracks, options = {}) {
  return createExportPlan(buildProject({ bpm: 60, tracks }), SAMPLES, { kind: 'mix', format: 'wav', ...options })
}

test.each([
  { description: 'no clips', track: buildTrack(), expected: 'empty' },
  { description: 'only a muted track', track: buildTrackWithClip({ muted: true }), expected: 'silent' },
  {
    description: 'only a missing sample',
    track: buildTrack({ clips: [buildAudioClip({ sampleId: 'removed' })] }),
    expected: 'silent',
  },
  {
    description: 'exactly 15 minutes',
    track: buildTrack({ clips: [buildAudioClip({ startBeat: 899 })] }),
    expected: null,
  },
  {
    description: 'more than 15 minutes',
    track: buildTrack({ clips: [buildAudioClip({ startBeat: 900 })] }),
    expected: 'tooLong',
  },
])('gives a project with $description the blocker $expected', ({ track, expected }) => {
  expect(createPlan([track]).blocker).toBe(expected)
})

test('plans a stem only for a track that makes a sound', () => {
  const soundingTrack = buildTrackWithClip({ solo: true })
  const tracks = [
    soundingTrack,
    buildTrackWithClip(),
    buildTrack({ solo: true }),
    buildTrackWithClip({ solo: true, volume: 0 }),
  ]

  expect(createPlan(tracks, { kind: 'stems' }).stemTracks).toEqual([soundingTrack])
})

test('plans stems as WAV even if M4A is selected', () => {
  expect(createPlan([buildTrackWithClip()], { kind: 'stems', format: 'm4a' }).format).toBe('wav')
})

test('estimates the size of the mix and every stem', () => {
  expect(createPlan([buildTrackWithClip(), buildTrackWithClip()], { kind: 'stems' }).estimatedSizeBytes).toBe(
    3 * BAR_WAV_BYTES,
  )
})

test('recommends twice the size of a WAV file as free space', () => {
  expect(createPlan([buildTrackWithClip()]).recommendedFreeBytes).toBe(2 * BAR_WAV_BYTES)
})

test('adds the intermediate WAV file to the free space for an M4A file', () => {
  const m4aBytes = (4 * 256_000) / 8

  expect(createPlan([buildTrackWithClip()], { format: 'm4a' }).recommendedFreeBytes).toBe(2 * m4aBytes + BAR_WAV_BYTES)
})

test('counts the missing clips of audible tracks only', () => {
  const clips = [buildAudioClip(), buildAudioClip({ sampleId: 'removed' }), buildAudioClip({ sampleId: 'deleted' })]

  expect(createPlan([buildTrack({ clips }), buildTrack({ clips, muted: true })]).missingClipCount).toBe(2)
})

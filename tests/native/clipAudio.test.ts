import { splitClip } from '@/domain/edits/splitClip'

import { buildProject, indexSamples } from '../support/factories'
import { addSignalSample, buildClipTrack, renderProject, startAudioApp } from '../support/playback'
import { generateSine } from '../support/signal/generate'
import { measureFrequencyHz, measureMaxDifference, measureMaxStep } from '../support/signal/measure'

/** One bar at 140 BPM, which holds a whole number of periods of 56 Hz. */
const LOOP_FRAMES = 75_600

/** Starts and ends at its peak, so that a fault at a seam cannot hide in a zero crossing. */
function generateCosineLoop() {
  return Float32Array.from({ length: LOOP_FRAMES }, (_, frame) => 0.5 * Math.cos((2 * Math.PI * 56 * frame) / 44_100))
}

test.each([
  ['a sine clip', { originalBpm: null }],
  ['a stretched loop', {}],
  ['a pitched loop', { pitchSemitones: 3 }],
  ['a reversed loop', { reversed: true }],
])('renders %s that is split in two like the unsplit clip', async (_, options) => {
  const { originalBpm = 140, pitchSemitones = 0, reversed = false } = options
  const app = await startAudioApp()
  const sample = await addSignalSample(app, generateCosineLoop(), { originalBpm })
  const track = buildClipTrack(sample, [{ id: 'clip', startBeat: 1 / 3, loopCount: 3, reversed }], { pitchSemitones })
  const project = buildProject({ bpm: 143, tracks: [track] })
  const splitProject = splitClip(project, { trackId: track.id, clipId: 'clip' }, 5.77, indexSamples(sample))

  const unsplit = await renderProject(app, project)
  const split = await renderProject(app, splitProject)

  expect(splitProject.tracks[0].clips).toHaveLength(4)
  expect(measureMaxDifference(split.left, unsplit.left)).toBeLessThanOrEqual(2 ** -15)
})

test('has no step above 0.01 where a 55 Hz sine is cut at its peak', async () => {
  const app = await startAudioApp()
  const sample = await addSignalSample(app, generateSine({ frequencyHz: 55, amplitude: 0.5 }))
  const periodMs = 1000 / 55
  const clip = { startBeat: 1, trimStartMs: 0.25 * periodMs, trimEndMs: 10.75 * periodMs, loopCount: 2 }

  const { left } = await renderProject(app, { tracks: [buildClipTrack(sample, [clip])] })

  expect(measureMaxStep(left)).toBeLessThan(0.01)
})

test.each([-5, 0, 2])('repeats a stretched loop pitched by %i semitones without a click', async (pitchSemitones) => {
  const app = await startAudioApp()
  const sample = await addSignalSample(app, generateCosineLoop(), { originalBpm: 140 })
  const track = buildClipTrack(sample, [{ loopCount: 6 }], { pitchSemitones })

  const { left } = await renderProject(app, { bpm: 131, tracks: [track] })

  expect(measureMaxStep(left.subarray(1000))).toBeLessThan(0.01)
})

describe('a loop that is exported at half its tempo', () => {
  let wav

  beforeAll(async () => {
    const app = await startAudioApp()
    const sample = await addSignalSample(app, generateCosineLoop(), { originalBpm: 140 })
    wav = await renderProject(app, { bpm: 70, tracks: [buildClipTrack(sample)] })
  })

  test('has twice its length', () => {
    expect(wav.frameCount).toBe(2 * LOOP_FRAMES)
  })

  test('keeps its pitch', () => {
    expect(measureFrequencyHz(wav.left.subarray(1000, -1000))).toBeCloseTo(56, 1)
  })
})

/** Returns the frequency of a one-bar sine loop in A minor, in a song that is three semitones higher. */
async function measureTransposedLoopHz(frequencyHz) {
  const app = await startAudioApp()
  const signal = generateSine({ frequencyHz, amplitude: 0.5, frameCount: LOOP_FRAMES })
  const sample = await addSignalSample(app, signal, { originalBpm: 140, key: { tonic: 9, scale: 'minor' } })
  const { left } = await renderProject(app, { key: { tonic: 0, scale: 'minor' }, tracks: [buildClipTrack(sample)] })
  return measureFrequencyHz(left.subarray(1000, -1000))
}

test("transposes a tonal loop to within 1 cent of the song's key", async () => {
  const semitones = 12 * Math.log2((await measureTransposedLoopHz(448)) / 448)

  expect(Math.abs(semitones - 3)).toBeLessThan(0.01)
})

test('rounds a tone that sustains across the seam of a transposed loop to a whole number of periods', async () => {
  const periodCount = ((await measureTransposedLoopHz(56)) * LOOP_FRAMES) / 44_100

  // Three semitones turn 96 periods into 114.16, which could not repeat without a click.
  expect(periodCount).toBeCloseTo(114, 1)
})

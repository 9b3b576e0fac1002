import { createEffectSlot } from '@/domain/effects/effectPresets'

import { buildNote } from '../support/factories'
import { addSignalSample, buildClipTrack, buildNoteTrack, renderProject, startAudioApp } from '../support/playback'
import { generateImpulse, generateNoise, generateSine } from '../support/signal/generate'
import { convertToDb, findOnsetFrames, measurePeak } from '../support/signal/measure'

const BAR_FRAMES_AT_140_BPM = 75_600

async function renderFinalSnareWithReverb(options) {
  const app = await startAudioApp()
  const snare = await addSignalSample(app, generateNoise({ frameCount: 4000 }))
  const effects = [createEffectSlot('reverb', { decayMs: 2000, mix: 0.5 })]
  return renderProject(app, { tracks: [buildClipTrack(snare, [{ startBeat: 3.75 }], { effects })] }, options)
}

test('starts sixteenth 1,407 at 143 BPM at frame 6,508,605', async () => {
  const app = await startAudioApp()
  const impulse = await addSignalSample(app, generateImpulse())
  const track = buildNoteTrack(impulse, { lengthBeats: 8, loopCount: 44, notes: [buildNote({ startBeat: 7.75 })] })

  const { left } = await renderProject(app, { bpm: 143, tracks: [track] })

  expect(findOnsetFrames(left.subarray(6_500_000))).toEqual([8605])
})

test('exports ten dry bars at 60 BPM as exactly 1,764,000 frames', async () => {
  const app = await startAudioApp()
  const loop = await addSignalSample(app, generateSine({ frequencyHz: 110, frameCount: 176_400 }), { originalBpm: 60 })

  const { frameCount } = await renderProject(app, { bpm: 60, tracks: [buildClipTrack(loop, [{ loopCount: 10 }])] })

  expect(frameCount).toBe(1_764_000)
})

test('exports an impulse at frame 0 through the limiter at frame 0', async () => {
  const app = await startAudioApp()
  const impulse = await addSignalSample(app, generateImpulse({ amplitude: 0.5 }))

  const { left } = await renderProject(app, { tracks: [buildClipTrack(impulse)] })

  expect(left[0]).toBeCloseTo(0.5, 3)
})

test('limits a mix that is 12 dB over full scale to -0.3 dBFS', async () => {
  const app = await startAudioApp()
  const noise = await addSignalSample(app, generateNoise({ amplitude: 0.999 }))

  const { left } = await renderProject(app, { tracks: [buildClipTrack(noise, [{ gainDb: 12 }])] })

  expect(convertToDb(measurePeak(left))).toBeLessThanOrEqual(-0.3)
  expect(convertToDb(measurePeak(left))).toBeGreaterThan(-1)
})

test('extends the export until the last 100 ms of a reverb tail are below -60 dBFS', async () => {
  const { left, right, frameCount } = await renderFinalSnareWithReverb()

  expect(frameCount).toBeGreaterThan(BAR_FRAMES_AT_140_BPM)
  expect(convertToDb(measurePeak([...left.subarray(-4410), ...right.subarray(-4410)]))).toBeLessThan(-60)
})

test('caps the tail of a long echo at 10 s', async () => {
  const app = await startAudioApp()
  const noise = await addSignalSample(app, generateNoise({ frameCount: 44_100 }))
  const effects = [createEffectSlot('echo', { feedback: 0.9, mix: 0.5 })]

  const { frameCount } = await renderProject(app, { tracks: [buildClipTrack(noise, [{}], { effects })] })

  expect(frameCount).toBe(BAR_FRAMES_AT_140_BPM + 10 * 44_100)
})

test('cuts a reverb tail at the bar line with exact length', async () => {
  const { frameCount } = await renderFinalSnareWithReverb({ exactLength: true })

  expect(frameCount).toBe(BAR_FRAMES_AT_140_BPM)
})

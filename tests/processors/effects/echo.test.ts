import { SAMPLE_RATE } from '@/config/limits'
import { createEffectSlot } from '@/domain/effects/effectPresets'
import { setParameterValues } from '@/domain/effects/effectSlot'
import { ECHO_NOTE_VALUES } from '@/domain/effects/noteValue'

import { renderEffect, startEffectTrack } from '../../support/effects'
import { generateImpulse, generateSine } from '../../support/signal/generate'
import { findOnsetFrames, measureAmplitudeAt } from '../../support/signal/measure'

/** A sixteenth note at 140 BPM. */
const SIXTEENTH = { time: ECHO_NOTE_VALUES.indexOf('1/16'), mix: 1 }
const SIXTEENTH_FRAMES = 4725

/** Returns the level of the second repeat of a tone, relative to the first. */
async function measureRepeatRatio(values, frequencyHz) {
  const tone = generateSine({ frequencyHz, frameCount: 4096 })
  const [left] = await renderEffect('echo', { ...SIXTEENTH, ...values }, tone, { frameCount: 3 * SIXTEENTH_FRAMES })
  const measureRepeat = (index) =>
    measureAmplitudeAt(left.subarray(index * SIXTEENTH_FRAMES).subarray(0, 4096), frequencyHz)
  return measureRepeat(2) / measureRepeat(1)
}

test.each([
  ['1/4', 140, 18_900],
  ['1/8D', 143, 13_878],
  ['1/8T', 143, 6168],
  ['1/32', 200, 1654],
  ['1/2', 60, 88_200],
])('repeats a %s at %d BPM on frame %d', async (noteValue, bpm, expectedFrame) => {
  const values = { time: ECHO_NOTE_VALUES.indexOf(noteValue), feedback: 0 }

  const [left] = await renderEffect('echo', values, generateImpulse(), { bpm, frameCount: expectedFrame + 500 })

  expect(findOnsetFrames(left)).toEqual([0, expectedFrame])
})

test('repeats a quarter note after 37,800 frames once the tempo has changed from 140 to 70 BPM', async () => {
  const slots = [createEffectSlot('echo', { feedback: 0, mix: 1 })]
  const { setSlots, renderLeft, readOutput } = await startEffectTrack(slots, generateImpulse())
  renderLeft(1024)

  setSlots(slots, 70)
  renderLeft(SAMPLE_RATE)

  expect(findOnsetFrames(readOutput())).toEqual([37_800])
})

test('scales each repeat by the feedback', async () => {
  expect(await measureRepeatRatio({ feedback: 0.5, lowCutHz: 20, highCutHz: 20_000 }, 1000)).toBeCloseTo(0.5, 2)
})

test.each([
  ['low cut', { lowCutHz: 1000, highCutHz: 20_000 }],
  ['high cut', { lowCutHz: 20, highCutHz: 1000 }],
])('attenuates each repeat by a further 3 dB at the frequency of the %s', async (_, values) => {
  expect(await measureRepeatRatio({ feedback: 0.5, ...values }, 1000)).toBeCloseTo(0.5 * Math.SQRT1_2, 2)
})

test('alternates the repeats between left and right in ping-pong mode', async () => {
  const values = { ...SIXTEENTH, feedback: 0.8, pingPong: 1 }

  const channels = await renderEffect('echo', values, generateImpulse(), { frameCount: 5 * SIXTEENTH_FRAMES })

  expect(channels.map((channel) => findOnsetFrames(channel).map((frame) => frame / SIXTEENTH_FRAMES))).toEqual([
    [1, 3],
    [2, 4],
  ])
})

test('does not replay audio from before a long silence when the time is increased', async () => {
  const slot = createEffectSlot('echo', { ...SIXTEENTH, feedback: 0 })
  const events = [{ startFrame: 0 }, { startFrame: 128_000 }]
  const { setSlots, renderLeft } = await startEffectTrack([slot], generateImpulse(), { events })
  renderLeft(128_000)

  setSlots([setParameterValues(slot, { time: ECHO_NOTE_VALUES.indexOf('1/4') })])

  expect(findOnsetFrames(renderLeft(20_000))).toEqual([18_900])
})

import { readFileSync } from 'node:fs'

import { DEFAULT_BPM, SAMPLE_RATE } from '@/config/limits'
import { EFFECT_PARAMETERS } from '@/domain/effects/effectParameters'
import { createEffectSlot } from '@/domain/effects/effectPresets'
import { getEffectSettings } from '@/domain/effects/effectSettings'
import { EFFECT_TYPES, setParameterValues } from '@/domain/effects/effectSlot'

import { startEffectTrack } from '../../support/effects'
import { addSignalTrack } from '../../support/engine'
import { generateNoise, generateSine } from '../../support/signal/generate'
import { measureMaxDifference, measureMaxStep, measurePeak } from '../../support/signal/measure'

const BURST = generateNoise({ frameCount: 1024 })
const REVERB = createEffectSlot('reverb', { mix: 1 })
const FLAT_EQ = createEffectSlot('paramEq')
const BOOST = createEffectSlot('compressor', { ratio: 1, makeupDb: 20 })
const CLIPPER = createEffectSlot('distortion', { mode: 1, driveDb: 0, outputDb: 0 })

test.each([
  ['boost, clipper', [BOOST, CLIPPER], 1],
  ['clipper, boost', [CLIPPER, BOOST], 5],
])('processes the chain %s from top to bottom', async (_, slots, expectedPeak) => {
  const { track, renderLeft } = await startEffectTrack(slots, generateSine({ frequencyHz: 100 }))
  track.setGain(0.1)

  expect(measurePeak(renderLeft(4096))).toBeCloseTo(0.1 * expectedPeak, 2)
})

test.each([
  ['added', [FLAT_EQ, REVERB, createEffectSlot('paramEq')]],
  ['removed', [REVERB]],
  ['bypassed', [{ ...FLAT_EQ, bypass: true }, REVERB]],
  ['moved past it', [REVERB, FLAT_EQ]],
  ['changed', [setParameterValues(FLAT_EQ, { lowHz: 200 }), REVERB]],
])('a reverb tail continues unchanged when another effect is %s', async (_, editedSlots) => {
  const expectedOutput = (await startEffectTrack([REVERB], BURST)).renderLeft(16_384)
  const { setSlots, renderLeft } = await startEffectTrack([FLAT_EQ, REVERB], BURST)
  renderLeft(8192)

  setSlots(editedSlots)

  expect(measureMaxDifference(renderLeft(8192), expectedOutput.subarray(8192))).toBeLessThan(1e-6)
})

test('a reorder takes effect during playback', async () => {
  const { track, setSlots, renderLeft } = await startEffectTrack([BOOST, CLIPPER], generateSine({ frequencyHz: 100 }))
  track.setGain(0.1)
  renderLeft(4096)

  setSlots([CLIPPER, BOOST])
  renderLeft(2176)

  expect(measurePeak(renderLeft(1024))).toBeCloseTo(0.5, 2)
})

test('a reorder does not click', async () => {
  const slots = [createEffectSlot('echo', { time: 0 }), CLIPPER, createEffectSlot('paramEq', 'subBoost')]
  const { setSlots, renderLeft, readOutput } = await startEffectTrack(slots, generateSine({ frequencyHz: 55 }))
  renderLeft(4608)

  setSlots(slots.toReversed())
  renderLeft(8192)

  expect(measureMaxStep(readOutput())).toBeLessThan(0.01)
})

test('toggling a bypass in every block does not click', async () => {
  const slot = createEffectSlot('paramEq', { lowCutEnabled: 1, lowCutHz: 1000 })
  const { setSlots, renderLeft, readOutput } = await startEffectTrack([slot], generateSine({ frequencyHz: 55 }))

  for (let block = 0; block < 100; block++) {
    renderLeft(128)
    setSlots([{ ...slot, bypass: block % 2 === 0 }])
  }

  expect(measureMaxStep(readOutput())).toBeLessThan(0.01)
})

test('an effect that is enabled again does not replay its old tail', async () => {
  const { setSlots, renderLeft } = await startEffectTrack([REVERB], BURST)
  renderLeft(4096)
  setSlots([{ ...REVERB, bypass: true }])
  renderLeft(4096)

  setSlots([REVERB])

  expect(measurePeak(renderLeft(4096))).toBe(0)
})

test('a fold stays finite after the largest boost that seven equalizers can give', async () => {
  const boost = {
    lowHz: 1000,
    lowGainDb: 18,
    lowMidHz: 1000,
    lowMidGainDb: 18,
    highMidHz: 1000,
    highMidGainDb: 18,
    highHz: 20,
    highGainDb: 18,
  }
  const equalizers = Array.from({ length: 7 }, () => createEffectSlot('paramEq', boost))

  const { renderLeft } = await startEffectTrack([...equalizers, createEffectSlot('distortion', 'foldedGrowl')], BURST)

  expect(renderLeft(4096).every(Number.isFinite)).toBe(true)
})

test('a chain of all eight effects gives the same samples live and offline', async () => {
  const slots = EFFECT_TYPES.map((type) => createEffectSlot(type))
  const { backend, renderLeft } = await startEffectTrack(slots, BURST)
  const offlineGraph = await backend.createOfflineGraph()
  const { track } = addSignalTrack(backend, offlineGraph, { signal: BURST })
  track.setEffects(slots.map((slot) => getEffectSettings(slot, DEFAULT_BPM)))

  const [offlineLeft] = backend.readChannels(await offlineGraph.renderFrames(SAMPLE_RATE))

  expect(measureMaxDifference(offlineLeft, renderLeft(SAMPLE_RATE))).toBe(0)
})

describe('invalid settings', () => {
  const settings = getEffectSettings(REVERB, 140)

  test.each([
    ['a NaN value', [{ ...settings, values: settings.values.with(0, NaN) }]],
    ['an infinite value', [{ ...settings, values: settings.values.with(0, Infinity) }]],
    ['a missing value', [{ ...settings, values: settings.values.slice(1) }]],
    ['a duplicate id', [settings, settings]],
    ['nine effects', Array.from({ length: 9 }, (_, index) => ({ ...settings, id: String(index) }))],
  ])('%s is rejected and leaves the chain unchanged', async (_, effects) => {
    const { track, renderLeft } = await startEffectTrack([], BURST)

    expect(() => track.setEffects(effects)).toThrow()
    expect(measureMaxDifference(renderLeft(BURST.length), BURST)).toBe(0)
  })

  test.each([-1e6, 0, 1e6])('all effects stay finite when every value is %d', async (value) => {
    const { track, renderLeft } = await startEffectTrack([], BURST)

    track.setEffects(
      EFFECT_TYPES.map((type) => ({ id: type, type, bypass: false, values: EFFECT_PARAMETERS[type].map(() => value) })),
    )

    expect(renderLeft(SAMPLE_RATE).every(Number.isFinite)).toBe(true)
  })
})

test.each(EFFECT_TYPES)('the C++ Parameter enum of %s matches the parameter table', (type) => {
  const header = readFileSync(`native/effects/${type[0].toUpperCase()}${type.slice(1)}.h`, 'utf8')
  const expectedNames = EFFECT_PARAMETERS[type].map(({ name }) => name.replace(/[A-Z]/g, '_$&').toUpperCase())

  expect(/enum Parameter \{([^}]*)\}/.exec(header)[1].match(/\w+/g)).toEqual([...expectedNames, 'PARAMETER_COUNT'])
})

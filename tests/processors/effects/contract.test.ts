import { SAMPLE_RATE } from '@/config/limits'
import { EFFECT_PARAMETERS } from '@/domain/effects/effectParameters'
import { createEffectSlot } from '@/domain/effects/effectPresets'
import { EFFECT_TYPES, setParameterValues } from '@/domain/effects/effectSlot'

import { renderEffect, startEffectTrack } from '../../support/effects'
import { addSignalTrack } from '../../support/engine'
import { generateNoise, generateSine } from '../../support/signal/generate'
import { measureAmplitudeAt, measureMaxDifference, measureMaxStep, measurePeak } from '../../support/signal/measure'

const NOISE = generateNoise({ frameCount: 8192 })
const BASS_TONE = generateSine({ frequencyHz: 55, frameCount: 4 * SAMPLE_RATE })
/** 49 ms, in whole blocks. */
const RESPONSE_FRAME_COUNT = 2176
/** Ends at a peak of BASS_TONE, where a hard switch is largest. */
const FRAMES_TO_BASS_PEAK = 4608
/** A hard cut of BASS_TONE measures 0.5. */
const MAX_CLICK_LEVEL = 0.005
/** Keeps a boosted signal below full scale, above which the destination rescales each block. */
const HEADROOM_GAIN = 0.05

/** Differences from the defaults that make every parameter audible within the length of NOISE. */
const AUDIBLE_VALUES = {
  echo: { time: 0 },
  paramEq: { lowCutEnabled: 1, lowGainDb: 6, lowMidGainDb: -6, highMidGainDb: 6, highGainDb: -6 },
}

/** Returns the largest second difference of BASS_TONE after the edit, which is small for any smooth bass signal. */
async function measureClickLevel(initialSlots, editedSlots) {
  const { track, setSlots, renderLeft, readOutput } = await startEffectTrack(
    initialSlots,
    BASS_TONE.subarray(0, 16_384),
  )
  track.setGain(HEADROOM_GAIN)
  renderLeft(FRAMES_TO_BASS_PEAK)
  setSlots(editedSlots)
  renderLeft(8192)
  const output = readOutput().subarray(FRAMES_TO_BASS_PEAK - 2)
  return measureMaxStep(output.subarray(1).map((value, frame) => value - output[frame])) / HEADROOM_GAIN
}

describe.each(EFFECT_TYPES)('%s', (type) => {
  const values = AUDIBLE_VALUES[type]
  const slot = createEffectSlot(type, values)
  const parameters = EFFECT_PARAMETERS[type]
  const extremeSlots = ['min', 'max'].flatMap((bound) => [
    ...parameters.map((parameter) => setParameterValues(slot, { [parameter.name]: parameter[bound] })),
    setParameterValues(slot, Object.fromEntries(parameters.map((parameter) => [parameter.name, parameter[bound]]))),
  ])

  test('is transparent when bypassed', async () => {
    const { renderLeft } = await startEffectTrack([{ ...slot, bypass: true }], NOISE)

    expect(measureMaxDifference(renderLeft(NOISE.length), NOISE)).toBe(0)
  })

  test('keeps silence silent', async () => {
    const [left] = await renderEffect(type, values, new Float32Array(4096))

    expect(measurePeak(left)).toBe(0)
  })

  test('ends its tail, after it has fallen below -90 dBFS', async () => {
    const [left] = await renderEffect(type, values, NOISE, { frameCount: 5 * SAMPLE_RATE })

    const endFrame = left.findLastIndex((value) => value !== 0) + 1

    expect(endFrame).toBeLessThan(left.length)
    expect(measurePeak(left.subarray(Math.max(NOISE.length, endFrame - 128)))).toBeLessThan(10 ** (-90 / 20))
  })

  test('stays finite with every parameter at each extreme', async () => {
    const { setSlots, renderLeft, readOutput } = await startEffectTrack(
      [],
      generateNoise({ amplitude: 1, frameCount: 3 * SAMPLE_RATE }),
    )

    for (const extremeSlot of extremeSlots) {
      setSlots([extremeSlot])
      renderLeft(4096)
    }

    expect(readOutput().every(Number.isFinite)).toBe(true)
  })

  test('leaves another track audible with every parameter at each extreme', async () => {
    const { backend, graph, bus, setSlots, renderLeft } = await startEffectTrack([], BASS_TONE, { hasBus: true })
    addSignalTrack(backend, graph, {
      signal: generateSine({ frequencyHz: 5500, frameCount: BASS_TONE.length }),
      target: bus,
    })

    const otherTrackLevels = extremeSlots.map((extremeSlot) => {
      setSlots([extremeSlot])
      return measureAmplitudeAt(renderLeft(4096), 5500)
    })

    expect(Math.min(...otherTrackLevels)).toBeGreaterThan(0.03)
  })

  test.each([
    ['added', [], [slot]],
    ['removed', [slot], []],
    ['bypassed', [slot], [{ ...slot, bypass: true }]],
  ])('does not click when it is %s', async (_, initialSlots, editedSlots) => {
    expect(await measureClickLevel(initialSlots, editedSlots)).toBeLessThan(MAX_CLICK_LEVEL)
  })

  test.each(parameters)('does not click when $name jumps between its extremes', async ({ name, min, max }) => {
    const [atMin, atMax] = [min, max].map((value) => [setParameterValues(slot, { [name]: value })])
    // A hard clip or a reduced sample rate has corners without any edit.
    const steadyLevel = Math.max(await measureClickLevel(atMin, atMin), await measureClickLevel(atMax, atMax))

    const editLevel = Math.max(await measureClickLevel(atMin, atMax), await measureClickLevel(atMax, atMin))

    expect(editLevel).toBeLessThan(steadyLevel + MAX_CLICK_LEVEL)
  })

  test('makes a parameter change audible within 50 ms', async () => {
    const [unedited] = await renderEffect(type, values, NOISE)
    const { setSlots, renderLeft } = await startEffectTrack([slot], NOISE)
    renderLeft(4096)

    setSlots([extremeSlots.at(-1)])

    expect(measureMaxDifference(renderLeft(RESPONSE_FRAME_COUNT), unedited.subarray(4096))).toBeGreaterThan(0.1)
  })

  test('gives the same samples whenever playback starts', async () => {
    const events = [{ startFrame: 300 }, { startFrame: 30_000 }]
    const transport = { contextFrame: 1001, songFrame: 0, loop: null }

    const [immediate] = await renderEffect(type, values, NOISE, { events, frameCount: SAMPLE_RATE })
    const [delayed] = await renderEffect(type, values, NOISE, { events, transport, frameCount: SAMPLE_RATE + 1001 })

    expect(measureMaxDifference(immediate, delayed.subarray(1001))).toBeLessThan(1e-4)
  })
})

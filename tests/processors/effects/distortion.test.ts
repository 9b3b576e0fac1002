import { SAMPLE_RATE } from '@/config/limits'
import { DISTORTION_MODES } from '@/domain/effects/effectParameters'

import { renderEffect } from '../../support/effects'
import { generateSine } from '../../support/signal/generate'
import { convertToDb, measureAmplitudeAt, measurePeak, measureSpectrum } from '../../support/signal/measure'

const FFT_SIZE = 16_384
/** The window's leakage is below -80 dB at this distance from a harmonic. */
const HARMONIC_WIDTH_HZ = 50

async function renderTone(values) {
  const [left] = await renderEffect('distortion', values, generateSine({ frequencyHz: 1000, amplitude: 1 }))
  return left.subarray(4096, 4096 + FFT_SIZE)
}

test.each(DISTORTION_MODES)('keeps the aliases of a full-scale 1 kHz tone 60 dB down in %s mode', async (mode) => {
  const spectrum = measureSpectrum(await renderTone({ mode: DISTORTION_MODES.indexOf(mode), toneHz: 20_000 }))

  const aliases = spectrum.filter((_, bin) => {
    const frequencyHz = (bin * SAMPLE_RATE) / FFT_SIZE
    return Math.abs(frequencyHz - 1000 * Math.round(frequencyHz / 1000)) > HARMONIC_WIDTH_HZ
  })

  expect(convertToDb(measurePeak(aliases) / measurePeak(spectrum))).toBeLessThan(-60)
})

test.each([
  ['softClip', 0.05, Math.tanh(0.5)],
  ['softClip', 0.4, 1],
  ['hardClip', 0.05, 0.5],
  ['hardClip', 0.4, 1],
  ['fold', 0.4, Math.sin(4)],
])('%s with 20 dB of drive maps %d to %d', async (mode, input, expectedOutput) => {
  const values = { mode: DISTORTION_MODES.indexOf(mode), driveDb: 20, outputDb: -20 }

  const [left] = await renderEffect('distortion', values, new Float32Array(1024).fill(input))

  expect(left[512]).toBeCloseTo(0.1 * expectedOutput, 3)
})

test('attenuates the harmonic at the tone frequency by 3 dB', async () => {
  const bright = await renderTone({ toneHz: 20_000 })
  const dark = await renderTone({ toneHz: 3000 })

  expect(convertToDb(measureAmplitudeAt(dark, 3000) / measureAmplitudeAt(bright, 3000))).toBeCloseTo(-3, 1)
})

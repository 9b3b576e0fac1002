import FFT from 'fft.js'

import { SAMPLE_RATE } from '@/config/limits'
import { getResponseDb } from '@/domain/biquad'
import { createEffectSlot, listPresets } from '@/domain/effects/effectPresets'
import { getEqFilters } from '@/domain/effects/eqBands'

import { renderEffect } from '../../support/effects'
import { generateImpulse, generateNoise } from '../../support/signal/generate'
import { convertToDb, measureMaxDifference, measurePeak } from '../../support/signal/measure'

const FFT_SIZE = 65_536
const IMPULSE_AMPLITUDE = 0.01
/** 200 bins from 20 Hz to 20 kHz, evenly spaced in pitch. */
const BINS = Array.from({ length: 200 }, (_, index) =>
  Math.round((20 * 1000 ** (index / 199) * FFT_SIZE) / SAMPLE_RATE),
)

test.each([
  ...listPresets('paramEq').map(({ id, params }) => [`the preset ${id}`, params]),
  ['a narrow boost of the sub bass', { lowHz: 40, lowGainDb: 18, lowQ: 8 }],
  ['a narrow cut near the Nyquist frequency', { highMidHz: 19_000, highMidGainDb: -18, highMidQ: 8 }],
  ['a resonant shelf', { highHz: 2000, highGainDb: 18, highQ: 1.5 }],
  ['wide bands that overlap', { lowGainDb: 18, lowQ: 0.3, lowMidGainDb: -18, lowMidQ: 0.3 }],
])('is within 0.2 dB of the drawn curve for %s', async (_, values) => {
  const filters = getEqFilters(createEffectSlot('paramEq', values))
  const [response] = await renderEffect('paramEq', values, generateImpulse({ amplitude: IMPULSE_AMPLITUDE }), {
    frameCount: FFT_SIZE,
  })
  const spectrum = new Float64Array(2 * FFT_SIZE)
  new FFT(FFT_SIZE).realTransform(spectrum, response)

  const errorsDb = BINS.map((bin) => {
    const measuredDb = convertToDb(Math.hypot(spectrum[2 * bin], spectrum[2 * bin + 1]) / IMPULSE_AMPLITUDE)
    return measuredDb - getResponseDb(filters, (bin * SAMPLE_RATE) / FFT_SIZE)
  })

  expect(measurePeak(errorsDb)).toBeLessThan(0.2)
})

test('is transparent at its default settings', async () => {
  const noise = generateNoise({ frameCount: 4096 })

  const [left] = await renderEffect('paramEq', {}, noise)

  expect(measureMaxDifference(left, noise)).toBe(0)
})

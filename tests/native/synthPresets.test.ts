import { playShortNote } from '@/core/synth/playing'
import { createRandom } from '@/domain/random'
import { PRESETS } from '@/domain/synth/presets/presetGroups'

import { measureLoudnessDb } from '../../samples/dsp/loudness'
import { convertToDb, measurePeak } from '../support/signal/measure'
import { startSynthApp } from '../support/synth'

const MIDDLE_C = 60
const TARGET_LOUDNESS_DB = -13

async function renderAudition(sound) {
  const { app, renderSeconds } = await startSynthApp(sound)
  // The noise oscillator fills its buffer from Math.random.
  const random = createRandom(1)
  const randomSpy = jest.spyOn(Math, 'random').mockImplementation(() => random.drawFloat(0, 1))
  playShortNote(app, MIDDLE_C)
  randomSpy.mockRestore()
  return renderSeconds(4)
}

describe.each(Object.values(PRESETS).flat())('the audition of $name', ({ sound }) => {
  test('is within 2 dB of the target loudness', async () => {
    const loudnessDb = measureLoudnessDb([await renderAudition(sound)])

    expect(Math.abs(loudnessDb - TARGET_LOUDNESS_DB)).toBeLessThan(2)
  })

  test('peaks below -1 dBFS', async () => {
    expect(convertToDb(measurePeak(await renderAudition(sound)))).toBeLessThan(-1)
  })
})

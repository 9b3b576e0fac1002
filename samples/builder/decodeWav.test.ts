import { WaveFile } from 'wavefile'

import { generateSine } from '../../tests/support/signal/generate'
import { measureAmplitudeAt, measureRms } from '../../tests/support/signal/measure'
import { encodeWav } from '../../tests/support/signal/wav'
import { decodeWav } from './decodeWav'

function createSineWav({ frequencyHz = 1000, sampleRate = 44_100 } = {}) {
  return new WaveFile(encodeWav([generateSine({ frequencyHz, sampleRate, frameCount: sampleRate / 20 })], sampleRate))
}

test.each([
  ['8-bit', (wav) => wav.toBitDepth('8')],
  ['24-bit', (wav) => wav.toBitDepth('24')],
  ['32-bit integer', (wav) => wav.toBitDepth('32')],
  ['32-bit float', (wav) => wav.toBitDepth('32f')],
  ['64-bit float', (wav) => wav.toBitDepth('64')],
  ['mu-law', (wav) => wav.toMuLaw()],
  ['A-law', (wav) => wav.toALaw()],
  ['big-endian', (wav) => wav.toRIFX()],
])('keeps the level of a %s file', (_, convertWav) => {
  const wav = createSineWav()
  convertWav(wav)

  expect(measureAmplitudeAt(decodeWav(wav.toBuffer())[0], 1000)).toBeCloseTo(0.5, 1)
})

test.each([8000, 48_000, 96_000])('keeps the pitch of a file at %d Hz', (sampleRate) => {
  expect(measureAmplitudeAt(decodeWav(createSineWav({ sampleRate }).toBuffer())[0], 1000)).toBeCloseTo(0.5, 2)
})

test('removes a tone above the Nyquist frequency instead of aliasing it', () => {
  const [channel] = decodeWav(createSineWav({ frequencyHz: 30_000, sampleRate: 96_000 }).toBuffer())

  expect(measureAmplitudeAt(channel, 44_100 - 30_000)).toBeLessThan(0.0005)
})

test('keeps the center channel of a surround file audible', () => {
  const channels = Array.from({ length: 6 }, () => new Float32Array(441))
  channels[2] = generateSine({ frequencyHz: 1000, frameCount: 441 })

  expect(measureRms(decodeWav(encodeWav(channels))[0])).toBeGreaterThan(0.05)
})

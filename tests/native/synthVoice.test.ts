import { SAMPLE_RATE } from '@/config/limits'
import { getResponseDb } from '@/domain/biquad'
import { getBiquadFilter } from '@/domain/synth/voiceParameters'

import {
  convertToDb,
  findOnsetFrames,
  measureAmplitudeAt,
  measureFrequencyHz,
  measureMaxStep,
  measurePeak,
  measureRms,
} from '../support/signal/measure'
import { convertToPitch, getPitchFrequencyHz, SINE, startSynthApp, VOICE_PEAK } from '../support/synth'

const A4 = 69
const C6 = 84
const SETTLING_FRAMES = 4096

const measurePitch = (signal) => convertToPitch(measureFrequencyHz(signal))

function splitIntoWindows(signal, windowFrames) {
  return Array.from({ length: Math.floor(signal.length / windowFrames) }, (_, index) =>
    signal.subarray(index * windowFrames, (index + 1) * windowFrames),
  )
}

async function renderHeldNote(sound, pitch = A4, durationSeconds = 1) {
  const { playKeys } = await startSynthApp(sound)
  return playKeys([pitch], durationSeconds).subarray(SETTLING_FRAMES)
}

describe('an oscillator', () => {
  test('is within 1 cent on all 61 keys', async () => {
    const { playKeys } = await startSynthApp()

    const errorsCents = Array.from({ length: 61 }, (_, key) => {
      const note = playKeys([24 + key], 0.7).subarray(0.25 * SAMPLE_RATE)
      return 100 * Math.abs(measurePitch(note) - (24 + key))
    })

    expect(Math.max(...errorsCents)).toBeLessThan(1)
  })

  test('is shifted by its octave and detune', async () => {
    const note = await renderHeldNote({ oscMix: 1, osc2: { ...SINE, octave: -2, detuneCents: 35 } })

    expect(measurePitch(note)).toBeCloseTo(A4 - 24 + 0.35, 2)
  })

  test.each([
    ['sine', 0, 0],
    ['saw', 1 / 2, 1 / 3],
    ['square', 0, 1 / 3],
    ['triangle', 0, 1 / 9],
  ])('has the second and third harmonic of a %s wave', async (wave, secondHarmonicGain, thirdHarmonicGain) => {
    const note = await renderHeldNote({ osc1: { ...SINE, wave } })

    const harmonics = [880, 1320].map(
      (frequencyHz) => measureAmplitudeAt(note, frequencyHz) / measureAmplitudeAt(note, 440),
    )

    expect(harmonics).toEqual([expect.closeTo(secondHarmonicGain, 2), expect.closeTo(thirdHarmonicGain, 2)])
  })

  test('generates noise without a pitch', async () => {
    const note = await renderHeldNote({ osc1: { ...SINE, wave: 'noise' } })

    expect(measureAmplitudeAt(note, 440)).toBeLessThan(measureRms(note) / 10)
  })
})

describe('the volume envelope', () => {
  const ENVELOPE = { a: 0.2, d: 0.5, s: 0.4, r: 0.3 }
  const FRAMES_PER_PERIOD = 43
  const measureLevels = (signal) =>
    splitIntoWindows(signal, FRAMES_PER_PERIOD).map((part) => measurePeak(part) / VOICE_PEAK)
  const getRelativeError = (periodCount, expectedSeconds) =>
    Math.abs((periodCount * FRAMES_PER_PERIOD) / SAMPLE_RATE / expectedSeconds - 1)

  test('peaks within 5% of the attack time', async () => {
    const { playKeys } = await startSynthApp({ ampEnv: ENVELOPE })

    const levels = measureLevels(playKeys([C6], 0.5))

    const periodCount = levels.indexOf(Math.max(...levels)) - levels.findIndex((level) => level > 0)
    expect(getRelativeError(periodCount, ENVELOPE.a)).toBeLessThan(0.05)
  })

  test('falls by 40 dB within 5% of the decay time', async () => {
    const { playKeys } = await startSynthApp({ ampEnv: { ...ENVELOPE, s: 0 } })

    const levels = measureLevels(playKeys([C6], 1))

    const periodCount = levels.findLastIndex((level) => level > 0.01) - levels.indexOf(Math.max(...levels))
    expect(getRelativeError(periodCount, ENVELOPE.d)).toBeLessThan(0.05)
  })

  test('settles at the sustain level', async () => {
    const { playKeys } = await startSynthApp({ ampEnv: ENVELOPE })

    expect(measureLevels(playKeys([C6], 2)).at(-1)).toBeCloseTo(ENVELOPE.s, 2)
  })

  test.each([
    ['the sustain', 2],
    ['the attack', 0.1],
  ])('falls by 40 dB within 5% of the release time, from %s', async (_, heldSeconds) => {
    const { playKeys } = await startSynthApp({ ampEnv: ENVELOPE })
    playKeys([C6], heldSeconds)

    const levels = measureLevels(playKeys([], 1))

    const periodCount = levels.findLastIndex((level) => level > Math.max(...levels) / 100)
    expect(getRelativeError(periodCount, ENVELOPE.r)).toBeLessThan(0.05)
  })
})

describe('the filter', () => {
  test.each(['lowpass', 'highpass', 'bandpass'])('%s is within 0.2 dB of its drawn curve', async (type) => {
    const filter = { type, cutoffHz: 440, resonance: 0.5 }
    const { playKeys } = await startSynthApp({ filter, osc1: { ...SINE, level: 0.2 } })

    const errorsDb = [45, 57, 69, 81].map((pitch) => {
      const gain = measurePeak(playKeys([pitch], 0.6).subarray(0.3 * SAMPLE_RATE)) / (0.2 * VOICE_PEAK)
      return Math.abs(convertToDb(gain) - getResponseDb([getBiquadFilter(filter)], getPitchFrequencyHz(pitch)))
    })

    expect(Math.max(...errorsDb)).toBeLessThan(0.2)
  })

  test('envelope at 40% raises the cutoff by two octaves', async () => {
    const note = await renderHeldNote({
      filter: { type: 'lowpass', cutoffHz: 110, resonance: 0 },
      filterEnv: { a: 0.01, d: 1, s: 1, r: 1 },
      filterEnvAmount: 0.4,
    })

    expect(convertToDb(measurePeak(note) / VOICE_PEAK)).toBeCloseTo(-3, 1)
  })

  test('envelope with a 1 ms attack starts every note alike, at any offset in the render block', async () => {
    const { playKeys } = await startSynthApp({
      filter: { type: 'lowpass', cutoffHz: 200, resonance: 0 },
      ampEnv: { a: 0.001, d: 0.02, s: 0, r: 0.02 },
      filterEnv: { a: 0.001, d: 1, s: 1, r: 1 },
      filterEnvAmount: 1,
      arp: { mode: 'up', octaves: 1, rate: '1/16' },
    })

    const notes = playKeys([C6], 1)

    const onsetPeaks = findOnsetFrames(notes, { threshold: 1e-4 }).map((frame) =>
      measurePeak(notes.subarray(frame, frame + 128)),
    )
    expect(Math.max(...onsetPeaks) / Math.min(...onsetPeaks)).toBeCloseTo(1, 1)
  })

  test('envelope peaks within 5% of its attack time', async () => {
    const filter = { type: 'lowpass', cutoffHz: 110, resonance: 0 }
    const { playKeys } = await startSynthApp({
      filter,
      filterEnv: { a: 0.5, d: 0.5, s: 0, r: 1 },
      filterEnvAmount: 0.4,
    })

    const note = playKeys([C6], 1).map(Math.abs)

    expect(note.indexOf(measurePeak(note)) / SAMPLE_RATE / 0.5).toBeCloseTo(1, 1)
  })
})

describe('the LFO', () => {
  test.each([0, 1])('bends the pitch of a second voice by 2 semitones, at mix %d', async (oscMix) => {
    const ampEnv = { a: 0.001, d: 2, s: 0, r: 1 }
    const { playKeys } = await startSynthApp({ oscMix, ampEnv, lfo: { rateHz: 2, depth: 1, target: 'pitch' } })
    playKeys([60], 5)

    const pitches = splitIntoWindows(playKeys([60, C6], 0.7).subarray(SETTLING_FRAMES), 400).map(measurePitch)

    expect([Math.min(...pitches), Math.max(...pitches)]).toEqual([expect.closeTo(C6 - 2, 1), expect.closeTo(C6 + 2, 1)])
  })

  test('sweeps the cutoff by two octaves each way', async () => {
    const filter = { type: 'lowpass', cutoffHz: 220, resonance: 0 }
    const note = await renderHeldNote({ filter, lfo: { rateHz: 1, depth: 1, target: 'cutoff' } }, 81, 1.2)

    const levelsDb = splitIntoWindows(note, 200).map((part) => convertToDb(measurePeak(part) / VOICE_PEAK))

    // 880 Hz is at the highest cutoff, and four octaves of a 12 dB slope above the lowest.
    expect([Math.min(...levelsDb), Math.max(...levelsDb)]).toEqual([expect.closeTo(-48, 0), expect.closeTo(-3, 0)])
  })

  test('dips the amplitude by its depth', async () => {
    const note = await renderHeldNote({ lfo: { rateHz: 2, depth: 0.6, target: 'amplitude' } })

    const levels = splitIntoWindows(note, 200).map((part) => measurePeak(part) / VOICE_PEAK)

    expect([Math.min(...levels), Math.max(...levels)]).toEqual([expect.closeTo(0.4, 2), expect.closeTo(1, 2)])
  })

  test('follows 200 changes that are made between notes', async () => {
    const { changeSound, playKeys } = await startSynthApp()
    for (let step = 199; step >= 0; step--) {
      changeSound({ lfo: { rateHz: 5, depth: step / 200, target: 'amplitude' } })
      playKeys([], 0.01)
    }

    expect(measureAmplitudeAt(playKeys([A4], 1).subarray(SETTLING_FRAMES), 440)).toBeCloseTo(VOICE_PEAK, 2)
  })
})

describe.each([
  ['level', { osc1: { ...SINE, level: 0.5 } }, 0.5],
  ['octave', { osc1: { ...SINE, octave: -1 } }, 0],
  ['wave', { osc1: { ...SINE, wave: 'triangle' } }, 8 / Math.PI ** 2],
  ['sustain', { ampEnv: { a: 0.005, d: 0.5, s: 0.25, r: 0.1 } }, 0.25],
  ['cutoff', { filter: { type: 'lowpass', cutoffHz: 55, resonance: 0 } }, Math.SQRT1_2],
  ['filter type', { filter: { type: 'highpass', cutoffHz: 18_000, resonance: 0 } }, 0],
])('a change of %s during a held note', (_, changes, expectedGain) => {
  let outputBeforeChange, outputAfterChange

  beforeAll(async () => {
    const { changeSound, playKeys, renderSeconds } = await startSynthApp()
    outputBeforeChange = playKeys([33], 1)
    changeSound(changes)
    outputAfterChange = renderSeconds(1)
  })

  test('applies to that note', () => {
    expect(measureAmplitudeAt(outputAfterChange.subarray(SETTLING_FRAMES), 55) / VOICE_PEAK).toBeCloseTo(
      expectedGain,
      2,
    )
  })

  test('does not click', () => {
    const transition = Float32Array.of(outputBeforeChange.at(-1), ...outputAfterChange.subarray(0, SETTLING_FRAMES))

    expect(measureMaxStep(transition)).toBeLessThan(0.01)
  })
})

import { setImmediate } from 'node:timers/promises'

import { SAMPLE_RATE } from '@/config/limits'
import { setLatched, setTouchedKeys, startSynth } from '@/core/synth/playing'
import { closeSynth } from '@/core/synth/reviewTake'

import { loadHostModules } from '../../dev/host/hostAudioBackend'
import { buildProject } from '../support/factories'
import {
  findOnsetFrames,
  measureAmplitudeAt,
  measureFrequencyHz,
  measureMaxStep,
  measurePeak,
} from '../support/signal/measure'
import { convertToPitch, getPitchFrequencyHz, SINE, startSynthApp } from '../support/synth'

const SHORT_ENVELOPE = { a: 0.001, d: 0.02, s: 0, r: 0.02 }
const GATED_ENVELOPE = { ...SHORT_ENVELOPE, s: 1 }

const measurePitch = (signal) => convertToPitch(measureFrequencyHz(signal))

describe('a ninth key', () => {
  const EIGHT_KEYS = [24, 26, 28, 30, 32, 34, 36, 38]
  const QUIET_SOUND = { osc1: { ...SINE, level: 0.2 } }

  test('takes the voice of the oldest note', async () => {
    const { playKeys } = await startSynthApp(QUIET_SOUND)
    playKeys(EIGHT_KEYS, 0.2)

    const chord = playKeys([...EIGHT_KEYS, 40], 2)

    const isAudible = (pitch) => measureAmplitudeAt(chord, getPitchFrequencyHz(pitch)) > 0.05
    expect([...EIGHT_KEYS, 40].filter(isAudible)).toEqual([...EIGHT_KEYS.slice(1), 40])
  })

  test('does not click', async () => {
    const { playKeys } = await startSynthApp(QUIET_SOUND)
    playKeys(EIGHT_KEYS, 0.19)

    expect(measureMaxStep(playKeys([...EIGHT_KEYS, 40], 0.2))).toBeLessThan(0.01)
  })
})

describe('mono mode', () => {
  const GLIDING_SOUND = { isMono: true, glideSeconds: 0.4 }

  test('is between the two pitches early in a glide', async () => {
    const { playKeys } = await startSynthApp(GLIDING_SOUND)
    playKeys([60], 0.2)

    const glide = playKeys([60, 72], 0.1).subarray(2400, 3400)

    expect(Math.abs(measurePitch(glide) - 66)).toBeLessThan(1)
  })

  test('glides back to the key that is still held', async () => {
    const { playKeys } = await startSynthApp(GLIDING_SOUND)
    playKeys([60], 0.2)
    playKeys([60, 72], 0.5)

    expect(measurePitch(playKeys([60], 1.5).subarray(SAMPLE_RATE))).toBeCloseTo(60, 2)
  })

  test('cuts the release of the previous note', async () => {
    const { playKeys } = await startSynthApp({ isMono: true, ampEnv: { ...GATED_ENVELOPE, r: 4 } })
    playKeys([69], 0.2)
    playKeys([], 0.05)

    expect(measureAmplitudeAt(playKeys([60], 0.5).subarray(4096), 440)).toBeLessThan(0.001)
  })
})

describe('the arpeggiator', () => {
  const UP_SOUND = { ampEnv: GATED_ENVELOPE, arp: { mode: 'up', octaves: 2, rate: '1/8' } }
  const FASTEST_SOUND = { ampEnv: SHORT_ENVELOPE, arp: { mode: 'up', octaves: 2, rate: '1/32' } }
  const listPitches = (signal) =>
    findOnsetFrames(signal).map((frame) => Math.round(measurePitch(signal.subarray(frame + 100, frame + 2000))))

  test('climbs through the held keys and their octaves', async () => {
    const { playKeys } = await startSynthApp(UP_SOUND)

    expect(listPitches(playKeys([63, 60], 1.5)).slice(0, 5)).toEqual([60, 63, 72, 75, 60])
  })

  test("starts each note within 5 frames of the click's grid, at the metronome's own tempo", async () => {
    const project = buildProject()
    const { app, playKeys } = await startSynthApp(UP_SOUND, {
      ...project,
      metronome: { ...project.metronome, bpmOverride: 100 },
    })
    const stepFrames = 0.3 * SAMPLE_RATE

    const onsetFrames = findOnsetFrames(playKeys([84], 5), { threshold: 1e-4 })

    const clickFrame = app.stores.playback.getState().metronomeTransport.contextFrame
    expect(onsetFrames).toEqual(
      Array.from({ length: 17 }, (_, step) => expect.closeTo(clickFrame + step * stepFrames, -1)),
    )
  })

  test('plays no further step after the keys are released', async () => {
    const { playKeys } = await startSynthApp(FASTEST_SOUND)
    playKeys([60], 0.5)

    expect(measurePeak(playKeys([], 0.5).subarray(0.05 * SAMPLE_RATE))).toBeLessThan(0.001)
  })

  test('keeps playing latched keys', async () => {
    const { app, playKeys } = await startSynthApp(UP_SOUND)
    setLatched(app, true)
    playKeys([60], 0.1)
    playKeys([], 1)

    expect(new Set(listPitches(playKeys([], 1)).slice(1, 3))).toEqual(new Set([60, 72]))
  })

  test('loses none of 16 bars of 1/32 notes at 200 BPM when JavaScript keeps stalling for 80 ms', async () => {
    const { playKeys, renderSeconds } = await startSynthApp(FASTEST_SOUND, buildProject({ bpm: 200 }))
    const parts = [playKeys([72], 0.1)]

    while (parts.length < 300) parts.push(renderSeconds(0.08, { isStalled: true }), renderSeconds(0.05))

    const onsetFrames = findOnsetFrames(Float32Array.from(parts.flatMap((part) => [...part])))
    const stepFrames = (SAMPLE_RATE * 60) / 200 / 8
    expect(onsetFrames[16 * 32] - onsetFrames[0]).toBeCloseTo(16 * 32 * stepFrames, -1)
  })
})

test('the count of connected nodes is back at its baseline after 10,000 notes', async () => {
  const { audioApi, host } = loadHostModules()
  const resumeContext = jest.spyOn(audioApi.AudioContext.prototype, 'resume')
  const { playKeys } = await startSynthApp({ ampEnv: SHORT_ENVELOPE })
  const countNodes = () => host.countConnectedNodes(resumeContext.mock.contexts[0].context)
  playKeys([], 0.1)
  const baseline = countNodes()

  for (let noteCount = 0; noteCount < 10_000; noteCount += 8) {
    playKeys([48, 52, 55, 60], 0.005)
    playKeys([49, 53, 56, 61], 0.005)
    // Node frees collected nodes only between turns of the event loop.
    await setImmediate()
  }
  playKeys([], 0.2)

  expect(countNodes()).toBe(baseline)
  resumeContext.mockRestore()
}, 300_000)

describe('no note sticks after', () => {
  test('an interruption', async () => {
    const { app, playKeys, renderSeconds } = await startSynthApp()
    playKeys([60], 0.2)

    app.services.controls.interruptions.emit()
    await startSynth(app)

    expect(measurePeak(renderSeconds(0.5).subarray(4096))).toBe(0)
  })

  test('leaving the screen', async () => {
    const { app, renderSeconds } = await startSynthApp()
    setTouchedKeys(app, [60])

    closeSynth(app)

    expect(measurePeak(renderSeconds(0.5).subarray(4096))).toBe(0)
  })
})

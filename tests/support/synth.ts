// Runs the synthesizer on the phone's engine, with JavaScript's timers following the audio clock.
import { MONITOR_GAIN } from '@/audio/liveOutput'
import { SAMPLE_RATE } from '@/config/limits'
import { openProject } from '@/core/editor/editor'
import { editSound } from '@/core/synth/patches'
import { setTouchedKeys, startSynth } from '@/core/synth/playing'
import { BASIC_SOUND } from '@/domain/synth/patch'
import { convertFramesToMs } from '@/domain/time'
import { saveProject } from '@/services/projectRepository'

import { createEngine } from './engine'
import { buildProject } from './factories'
import { createTestServices, startTestApp } from './testApp'

const TICK_FRAMES = 256

export const SINE = { wave: 'sine', octave: 0, detuneCents: 0, level: 1 }
/** The peak of one oscillator at full level. */
export const VOICE_PEAK = 0.5

export async function startSynthApp(soundChanges = {}, project = buildProject()) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] })
  const { backend, fileSystem } = createEngine()
  const services = createTestServices({ audioBackend: backend, fileSystem })
  await saveProject(services.keyValueStore, project)
  const app = await startTestApp(services)
  const changeSound = (changes) => editSound(app, (draft) => Object.assign(draft, changes))
  openProject(app, project.id)
  changeSound({ ...BASIC_SOUND, osc1: SINE, osc2: SINE, ...soundChanges })
  await startSynth(app)

  /** Returns the left channel before the monitor gain. While `isStalled`, no timer runs. */
  function renderSeconds(seconds, { isStalled = false } = {}) {
    const output = new Float32Array(Math.ceil((seconds * SAMPLE_RATE) / TICK_FRAMES) * TICK_FRAMES)
    for (let frame = 0; frame < output.length; frame += TICK_FRAMES) {
      output.set(backend.renderLiveFrames(TICK_FRAMES)[0], frame)
      if (!isStalled) jest.advanceTimersByTime(convertFramesToMs(TICK_FRAMES))
    }
    return output.map((sample) => sample / MONITOR_GAIN)
  }

  function playKeys(pitches, seconds) {
    setTouchedKeys(app, pitches)
    return renderSeconds(seconds)
  }

  return { app, changeSound, renderSeconds, playKeys }
}

export function getPitchFrequencyHz(pitch) {
  return 440 * 2 ** ((pitch - 69) / 12)
}

export function convertToPitch(frequencyHz) {
  return 69 + 12 * Math.log2(frequencyHz / 440)
}

afterEach(() => {
  jest.clearAllTimers()
  jest.useRealTimers()
})

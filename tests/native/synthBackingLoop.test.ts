import { SAMPLE_RATE } from '@/config/limits'
import { getPlayheadBeat, seekToBeat } from '@/core/playback/transport'
import { startBackingLoop } from '@/core/synth/backingLoop'
import { setTakeOptions } from '@/core/synth/recordTake'
import { closeSynth } from '@/core/synth/reviewTake'
import { addSampleClip } from '@/domain/edits/addSampleClip'
import { setMetronomeSettings } from '@/domain/metronome'

import { getBundledSample } from '../support/bundledSamples'
import { buildProject } from '../support/factories'
import { findOnsetFrames } from '../support/signal/measure'
import { startSynthApp } from '../support/synth'

const QUARTER_NOTE_SOUND = {
  ampEnv: { a: 0.001, d: 0.02, s: 0, r: 0.02 },
  arp: { mode: 'up', octaves: 1, rate: '1/4' },
}
const PLAYHEAD_BEAT = 5

/** Loops the second bar, which starts with a kick, at one beat a second. The metronome has another tempo. */
async function startLoopedKick() {
  const blankProject = setMetronomeSettings(buildProject({ bpm: 60 }), { bpmOverride: 97 })
  const project = addSampleClip(blankProject, getBundledSample('Kick Punch'), { trackId: null, startBeat: 4 })
  const synthApp = await startSynthApp(QUARTER_NOTE_SOUND, project)
  synthApp.renderSeconds(0.3)
  seekToBeat(synthApp.app, PLAYHEAD_BEAT)
  setTakeOptions(synthApp.app, { barCount: 1 })
  await startBackingLoop(synthApp.app)
  return synthApp
}

function listOnsetBeats(signal) {
  const frames = findOnsetFrames(signal, { minGapFrames: 4000 })
  return frames.map((frame) => Math.round((100 * (frame - frames[0])) / SAMPLE_RATE) / 100)
}

test('the backing loop repeats the bars of the next take', async () => {
  const { renderSeconds } = await startLoopedKick()

  expect(listOnsetBeats(renderSeconds(8.5))).toEqual([0, 4, 8])
})

test("the arpeggiator plays on the backing loop's beats", async () => {
  const { playKeys } = await startLoopedKick()

  expect(listOnsetBeats(playKeys([84], 5.5))).toEqual([0, 1, 2, 3, 4, 5])
})

test('leaving the synthesizer returns the playhead to its position before the backing loop', async () => {
  const { app, renderSeconds } = await startLoopedKick()

  closeSynth(app)
  renderSeconds(2)

  expect(getPlayheadBeat(app)).toBe(PLAYHEAD_BEAT)
})

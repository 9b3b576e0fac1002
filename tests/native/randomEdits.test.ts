import fc from 'fast-check'

import { editProject, redoEdit, undoEdit } from '@/core/editor/editor'
import { playProject, seekToBeat, stopPlayback } from '@/core/playback/transport'

import { getBundledSample } from '../support/bundledSamples'
import { editArbitrary } from '../support/editArbitraries'
import { indexSamples } from '../support/factories'
import {
  playNewProject,
  renderFromTransportStart,
  renderProject,
  renderSpeaker,
  startAudioApp,
  waitForPlaybackState,
} from '../support/playback'
import { measureMaxDifference, measurePeak } from '../support/signal/measure'
import { buildTrapBeat } from '../support/trapBeat'

const EDIT_COUNT = 10_000
/** Duplicating edits grow a project exponentially, so it is reset this often. */
const EDITS_PER_ROUND = 100
const TIMEOUT_MS = 120_000
const SAMPLE_NAMES = ['Kick Punch', 'Clap Dry', 'Hat Crisp', '808 Trunk', 'Drums Bounce', 'Hat Runner']

const transportActionArbitrary = fc.oneof(
  { weight: 20, arbitrary: fc.constant(() => {}) },
  { weight: 2, arbitrary: fc.constantFrom(undoEdit, redoEdit) },
  { weight: 1, arbitrary: fc.nat(64).map((beat) => (app) => seekToBeat(app, beat)) },
)

/** Renders two blocks after each edit and returns their peaks. */
async function playRandomEdits(app, initialProject) {
  const samples = indexSamples(...SAMPLE_NAMES.map((name) => getBundledSample(name)))
  const steps = fc.sample(fc.tuple(editArbitrary, transportActionArbitrary), { seed: 143, numRuns: EDIT_COUNT })
  const peaks = []
  for (const [index, [{ applyEdit }, runTransportAction]] of steps.entries()) {
    editProject(app, (project) => applyEdit(index % EDITS_PER_ROUND === 0 ? initialProject : project, samples))
    runTransportAction(app)
    await playProject(app, initialProject.id)
    // Lets decodes and stretches finish between edits.
    await new Promise(setImmediate)
    peaks.push(measurePeak(renderSpeaker(app, 256)))
  }
  return peaks
}

test(
  'stays in range through 10,000 random edits during playback, and then plays the restored song as it exports',
  async () => {
    const app = await startAudioApp()
    const project = await playNewProject(app, buildTrapBeat())

    const peaks = await playRandomEdits(app, project)
    editProject(app, () => project)
    stopPlayback(app)
    renderSpeaker(app, 3 * 44_100)
    await waitForPlaybackState(app, (state) => state.preparingClipIds.size === 0)
    const exported = await renderProject(app, project)
    await playProject(app, project.id)

    expect(app.services.logError).not.toHaveBeenCalled()
    expect(peaks.filter((peak) => !(peak < 1))).toEqual([])
    expect(peaks.filter((peak) => peak > 0).length).toBeGreaterThan(EDIT_COUNT / 20)
    expect(measureMaxDifference(renderFromTransportStart(app, exported.frameCount), exported.left)).toBeLessThan(0.001)
  },
  TIMEOUT_MS,
)

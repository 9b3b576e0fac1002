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

describe('10,000 random edits during playback', () => {
  let app, peaks, exportedOutput, liveOutput

  beforeAll(async () => {
    app = await startAudioApp()
    const project = await playNewProject(app, buildTrapBeat())
    peaks = await playRandomEdits(app, project)

    editProject(app, () => project)
    stopPlayback(app)
    renderSpeaker(app, 3 * 44_100)
    await waitForPlaybackState(app, (state) => state.preparingClipIds.size === 0)
    exportedOutput = (await renderProject(app, project)).left
    await playProject(app, project.id)
    liveOutput = renderFromTransportStart(app, exportedOutput.length)
  }, TIMEOUT_MS)

  test('log no error', () => {
    expect(app.services.logError).not.toHaveBeenCalled()
  })

  test('keep the output finite and below full scale', () => {
    expect(peaks.filter((peak) => !(peak < 1))).toEqual([])
  })

  test('do not silence the output', () => {
    expect(peaks.filter((peak) => peak > 0).length).toBeGreaterThan(EDIT_COUNT / 20)
  })

  test('leave the live output of the restored song equal to its export', () => {
    expect(measureMaxDifference(liveOutput, exportedOutput)).toBeLessThan(0.001)
  })
})

import fc from 'fast-check'

import { projectSchema } from '@/domain/project'
import { createStores } from '@/store/stores'

import { editArbitrary } from '../../../tests/support/editArbitraries'
import {
  buildAudioClip,
  buildPatternClip,
  buildProject,
  buildSample,
  buildTrack,
  indexSamples,
} from '../../../tests/support/factories'
import { putProject } from '../projects/projects'
import { editProject, getOpenProject, openProject, redoEdit, undoEdit } from './editor'

const SAMPLES = indexSamples(
  buildSample(),
  buildSample({ id: 'hat', name: 'Hat', durationMs: 100 }),
  buildSample({ id: 'bass', name: '808', rootNote: 29, durationMs: 2500 }),
  buildSample({ id: 'loop', name: 'Loop', originalBpm: 140, durationMs: 24_000 / 7 }),
  buildSample({ id: 'slow-loop', name: 'Slow loop', originalBpm: 75, durationMs: 12_800 }),
)
const FLOATING_POINT_TOLERANCE = 1e-6

function buildInitialProject() {
  const ducking = { sourceTrackId: 'kick', depth: 0.5, releaseMs: 100 }
  return buildProject({
    tracks: [
      buildTrack({ id: 'kick', clips: [buildAudioClip({ loopCount: 3 })] }),
      buildTrack({ ducking, clips: [buildPatternClip({ loopCount: 4 })] }),
    ],
  })
}

/** Calls `checkApp(app, initialProject)` after each of many seeded edit sequences. */
function assertAfterAnyEdits(checkApp) {
  const editsArbitrary = fc.array(editArbitrary, { maxLength: 100, size: 'max' })
  const property = fc.property(editsArbitrary, (edits) => {
    const app = { stores: createStores() }
    const initialProject = buildInitialProject()
    putProject(app, initialProject)
    openProject(app, initialProject.id)
    for (const { applyEdit } of edits) editProject(app, (project) => applyEdit(project, SAMPLES))
    checkApp(app, initialProject)
  })
  fc.assert(property, { seed: 808, numRuns: 100 })
}

function listClips(app) {
  return getOpenProject(app).tracks.flatMap((track) => track.clips)
}

function undoAllEdits(app) {
  while (app.stores.editor.getState().undoStack.length > 0) undoEdit(app)
}

describe('after any sequence of edits', () => {
  test('the project passes its schema', () => {
    assertAfterAnyEdits((app) => expect(projectSchema.safeParse(getOpenProject(app)).error).toBeUndefined())
  })

  test('each audio clip is at least 10 ms long and within its sample', () => {
    assertAfterAnyEdits((app) => {
      for (const clip of listClips(app).filter(({ kind }) => kind === 'audio')) {
        expect(clip.trimEndMs - clip.trimStartMs).toBeGreaterThan(10 - FLOATING_POINT_TOLERANCE)
        expect(clip.trimEndMs).toBeLessThanOrEqual(SAMPLES[clip.sampleId].durationMs)
      }
    })
  })

  test('clip ids are unique', () => {
    assertAfterAnyEdits((app) => expect(new Set(listClips(app).map(({ id }) => id)).size).toBe(listClips(app).length))
  })

  test('sections are in order and do not overlap', () => {
    assertAfterAnyEdits((app) => {
      const bars = getOpenProject(app).sections.flatMap(({ startBar, endBar }) => [startBar, endBar])
      expect(bars).toEqual([...bars].sort((left, right) => left - right))
    })
  })

  test('ducking refers to an existing track', () => {
    assertAfterAnyEdits((app) => {
      const { tracks } = getOpenProject(app)
      const sourceTrackIds = tracks.flatMap((track) => track.ducking?.sourceTrackId ?? [])
      expect(tracks.map(({ id }) => id)).toEqual(expect.arrayContaining(sourceTrackIds))
    })
  })

  test('undoing them all restores the first project', () => {
    assertAfterAnyEdits((app, initialProject) => {
      undoAllEdits(app)

      expect(getOpenProject(app)).toEqual({ ...initialProject, updatedAt: expect.any(String) })
    })
  })

  test('redoing them all restores the last project', () => {
    assertAfterAnyEdits((app) => {
      const lastProject = getOpenProject(app)
      undoAllEdits(app)

      while (app.stores.editor.getState().redoStack.length > 0) redoEdit(app)

      expect(getOpenProject(app)).toEqual({ ...lastProject, updatedAt: expect.any(String) })
    })
  })
})

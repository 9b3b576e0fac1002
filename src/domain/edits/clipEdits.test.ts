import { buildAudioClip, buildProject, buildSample, buildTrack, indexSamples } from '../../../tests/support/factories'
import { deleteClip, duplicateClip, moveClip, setClipLoopCount, setClipSound } from './clipEdits'

const ADDRESS = { trackId: 'first', clipId: 'clip' }
const SAMPLES = indexSamples(buildSample())

function buildProjectWithClip(clipOverrides = {}) {
  const clips = [buildAudioClip({ id: 'clip', ...clipOverrides })]
  return buildProject({ bpm: 120, tracks: [buildTrack({ id: 'first', clips }), buildTrack({ id: 'second' })] })
}

test('a clip moves to another track', () => {
  const { tracks } = moveClip(buildProjectWithClip(), ADDRESS, { trackId: 'second', startBeat: 6 })

  expect(tracks).toMatchObject([{ clips: [] }, { clips: [{ id: 'clip', startBeat: 6 }] }])
})

test('the copy of a short clip starts on the next grid line', () => {
  const project = duplicateClip(buildProjectWithClip({ startBeat: 1, trimEndMs: 100 }), ADDRESS, 0.5, SAMPLES)

  expect(project.tracks[0].clips[1].startBeat).toBe(1.5)
})

test('the copy of a clip that exceeds the grid line by a fraction of a frame starts on that line', () => {
  const project = duplicateClip(buildProjectWithClip({ trimEndMs: 500.01 }), ADDRESS, 1, SAMPLES)

  expect(project.tracks[0].clips[1].startBeat).toBe(1)
})

test.each([
  [0, 1],
  [65, 64],
])('a loop count of %p is limited to %p', (loopCount, expected) => {
  const project = setClipLoopCount(buildProjectWithClip({ loopCount: 2 }), ADDRESS, loopCount)

  expect(project.tracks[0].clips[0].loopCount).toBe(expected)
})

test.each([
  ['a move to the same position', (project) => moveClip(project, ADDRESS, { trackId: 'first', startBeat: 0 })],
  ['a move to an unknown track', (project) => moveClip(project, ADDRESS, { trackId: 'unknown', startBeat: 1 })],
  ['the same gain', (project) => setClipSound(project, ADDRESS, { gainDb: 0 })],
  ['deleting an unknown clip', (project) => deleteClip(project, { ...ADDRESS, clipId: 'unknown' })],
])('%s returns the same project', (_title, applyEdit) => {
  const project = buildProjectWithClip()

  expect(applyEdit(project)).toBe(project)
})

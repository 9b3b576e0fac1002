import { buildAudioClip, buildNote, buildPatternClip, buildProject, buildTrack } from '../../tests/support/factories'
import { createCover } from './cover'

function formatFirstRing(clip) {
  const { rings } = createCover(buildProject({ bpm: 120, tracks: [buildTrack({ clips: [clip] })] }), {})
  return rings[0].map((isLit) => (isLit ? 'x' : '.')).join('')
}

test('marks the steps that an audio clip covers', () => {
  expect(formatFirstRing(buildAudioClip({ startBeat: 1, trimEndMs: 1000 }))).toBe('..xxxx..........')
})

test('marks the note onsets of each repeat of a pattern', () => {
  const notes = [buildNote({ startBeat: 0 }), buildNote({ startBeat: 1.5 })]

  expect(formatFirstRing(buildPatternClip({ notes, loopCount: 2 }))).toBe('x..x....x..x....')
})

test('starts a ring at the bar of the first clip', () => {
  expect(formatFirstRing(buildAudioClip({ startBeat: 33, trimEndMs: 250 }))).toBe('..x.............')
})

test('has at most four rings', () => {
  const project = buildProject({ tracks: Array.from({ length: 6 }, () => buildTrack()) })

  expect(createCover(project, {}).rings).toHaveLength(4)
})

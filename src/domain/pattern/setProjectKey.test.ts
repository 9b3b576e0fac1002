import {
  buildNote,
  buildPatternClip,
  buildProject,
  buildSample,
  buildTrack,
  indexSamples,
} from '../../../tests/support/factories'
import { setProjectKey } from './setProjectKey'

const F_MINOR_TRIAD = [29, 32, 36]

function changeKeyToGMajor({ rootNote = 29, followsKey = true }) {
  const clips = [buildPatternClip({ notes: F_MINOR_TRIAD.map((pitch) => buildNote({ pitch })) })]
  const project = buildProject({ key: { tonic: 5, scale: 'minor' }, tracks: [buildTrack({ clips, followsKey })] })
  const { tracks } = setProjectKey(project, { tonic: 7, scale: 'major' }, indexSamples(buildSample({ rootNote })))
  return tracks[0].clips[0].pattern.notes.map((note) => note.pitch)
}

test('moves the notes of a pitched sample to the same degrees of the new key', () => {
  expect(changeKeyToGMajor({})).toEqual([31, 35, 38])
})

test('keeps the notes of an unpitched sample', () => {
  expect(changeKeyToGMajor({ rootNote: null })).toEqual(F_MINOR_TRIAD)
})

test('keeps the notes of a track that does not follow the key', () => {
  expect(changeKeyToGMajor({ followsKey: false })).toEqual(F_MINOR_TRIAD)
})

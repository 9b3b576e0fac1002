import { buildProject, buildTrack } from '../../../tests/support/factories'
import { deleteTrack, duplicateTrack, moveTrack, setTrackMix } from './trackEdits'

function buildProjectWithTracks() {
  const ducking = { sourceTrackId: 'kick', depth: 0.5, releaseMs: 100 }
  return buildProject({
    tracks: [
      buildTrack({ id: 'kick', name: 'Kick' }),
      buildTrack({ name: 'Bass', ducking }),
      buildTrack({ name: 'Hat' }),
    ],
  })
}

function listNames(project) {
  return project.tracks.map((track) => track.name)
}

test('a duplicate follows its original under a numbered name', () => {
  expect(listNames(duplicateTrack(buildProjectWithTracks(), 'kick'))).toEqual(['Kick', 'Kick 2', 'Bass', 'Hat'])
})

test('a track moves to the given index', () => {
  expect(listNames(moveTrack(buildProjectWithTracks(), 'kick', 2))).toEqual(['Bass', 'Hat', 'Kick'])
})

test('deleting a track clears the ducking that it triggered', () => {
  expect(deleteTrack(buildProjectWithTracks(), 'kick').tracks[0]).toMatchObject({ name: 'Bass', ducking: null })
})

test('pitch is limited to 12 semitones', () => {
  expect(setTrackMix(buildProjectWithTracks(), 'kick', { pitchSemitones: -30 }).tracks[0].pitchSemitones).toBe(-12)
})

test('an unchanged mix value returns the same project', () => {
  const project = buildProjectWithTracks()

  expect(setTrackMix(project, 'kick', { muted: false })).toBe(project)
})

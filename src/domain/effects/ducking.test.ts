import { buildProject, buildTrack } from '../../../tests/support/factories'
import { setDucking } from './ducking'

const DUCKING = { sourceTrackId: 'kick', depth: 0.5, releaseMs: 100 }
const PROJECT = buildProject({ tracks: [buildTrack({ id: 'bass', ducking: DUCKING }), buildTrack({ id: 'kick' })] })

test('clamps the depth to 1', () => {
  const project = setDucking(PROJECT, 'bass', { ...DUCKING, depth: 2 })

  expect(project.tracks[0].ducking).toEqual({ ...DUCKING, depth: 1 })
})

test('clamps the release to 30 ms', () => {
  const project = setDucking(PROJECT, 'bass', { ...DUCKING, releaseMs: 0 })

  expect(project.tracks[0].ducking).toEqual({ ...DUCKING, releaseMs: 30 })
})

test('null turns ducking off', () => {
  expect(setDucking(PROJECT, 'bass', null).tracks[0].ducking).toBeNull()
})

test.each([
  ['the track itself', 'bass'],
  ['a missing track', 'deleted'],
  ['the current source', 'kick'],
])('selecting %s as the source returns the same project', (_, sourceTrackId) => {
  expect(setDucking(PROJECT, 'bass', { ...DUCKING, sourceTrackId })).toBe(PROJECT)
})

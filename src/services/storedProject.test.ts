import { buildAudioClip, buildNote, buildPatternClip, buildProject, buildTrack } from '../../tests/support/factories'
import { encodeProject, projectRecordSchema } from './storedProject'

const clip = buildPatternClip({ notes: [buildNote()] })
const project = buildProject({
  tracks: [buildTrack({ clips: [clip, buildAudioClip(), buildPatternClip(), { ...clip, id: 'copy' }] })],
})

test('decodes an encoded project unchanged', () => {
  expect(projectRecordSchema.parse(encodeProject(project))).toEqual(project)
})

test('stores the pattern of a copied clip once', () => {
  expect(encodeProject(project).patterns).toHaveLength(2)
})

test('rejects a clip whose pattern is absent', () => {
  expect(projectRecordSchema.safeParse({ ...encodeProject(project), patterns: [] }).success).toBe(false)
})

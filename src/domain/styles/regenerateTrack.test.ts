import {
  buildAudioClip,
  buildPatternClip,
  buildProject,
  buildSample,
  buildTrack,
  indexSamples,
} from '../../../tests/support/factories'
import { buildSampleTrack } from '../../../tests/support/sampleTrack'
import {
  buildStyledProject,
  BUNDLED_SAMPLES,
  getPartNotes,
  getPartTrack,
  STYLE_SEEDS,
} from '../../../tests/support/styledProject'
import { generateArrangement } from '../arrangement/generateArrangement'
import { replaceTrackSample } from '../edits/replaceTrackSample'
import { isInKey } from '../key'
import { setProjectKey } from '../pattern/setProjectKey'
import { projectSchema, STYLE_IDS } from '../project'
import { createRandom } from '../random'
import { regenerateTrack } from './regenerateTrack'

function regeneratePart(project, partId) {
  return regenerateTrack(project, getPartTrack(project, partId).id, BUNDLED_SAMPLES, createRandom(99))
}

function listBassRoots(project) {
  const notes = getPartNotes(project, 'bass')
  return Array.from({ length: 8 }, (_, bar) => notes.find((note) => note.startBeat >= 4 * bar).pitch)
}

test.each(['melody', 'bass', 'hats', 'kick'])('writes new notes for the %s', (partId) => {
  const project = buildStyledProject('drill')

  expect(getPartNotes(regeneratePart(project, partId), partId)).not.toEqual(getPartNotes(project, partId))
})

test("replaces a sound with another of the style's", () => {
  const project = buildStyledProject('rage')

  expect(getPartTrack(regeneratePart(project, 'kick'), 'kick').sampleId).not.toBe(
    getPartTrack(project, 'kick').sampleId,
  )
})

test('keeps a sound from outside the style', () => {
  const original = buildStyledProject('rage')
  const sample = BUNDLED_SAMPLES['essentials/kick-punch']
  const project = replaceTrackSample(original, getPartTrack(original, 'kick').id, sample, BUNDLED_SAMPLES)

  expect(getPartTrack(regeneratePart(project, 'kick'), 'kick').sampleId).toBe(sample.id)
})

test('leaves the other tracks unchanged', () => {
  const project = buildStyledProject('melodic')

  expect(regeneratePart(project, 'melody').tracks.slice(1)).toEqual(project.tracks.slice(1))
})

test("keeps the track's mix", () => {
  const project = buildStyledProject('darkTrap')
  const { id, volume, effects, ducking } = getPartTrack(project, 'bass')

  expect(getPartTrack(regeneratePart(project, 'bass'), 'bass')).toMatchObject({ id, volume, effects, ducking })
})

test.each(STYLE_IDS)('keeps a new %s bass line on the chord progression', (styleId) => {
  const project = buildStyledProject(styleId)

  expect(listBassRoots(regeneratePart(project, 'bass'))).toEqual(listBassRoots(project))
})

test('starts a new bass line on the kicks of a regenerated kick track', () => {
  const project = regeneratePart(regeneratePart(buildStyledProject('darkTrap'), 'kick'), 'bass')
  // A fill can replace the last beat of a bar.
  const kickBeats = getPartNotes(project, 'kick')
    .map((note) => note.startBeat)
    .filter((beat) => beat % 4 < 3)

  expect(getPartNotes(project, 'bass').map((note) => note.startBeat)).toEqual(expect.arrayContaining(kickBeats))
})

test('follows a key that the user changed', () => {
  const key = { tonic: 2, scale: 'major' }
  const project = setProjectKey(buildStyledProject('phonk'), key, BUNDLED_SAMPLES)

  expect(getPartNotes(regeneratePart(project, 'melody'), 'melody').filter((note) => !isInKey(note.pitch, key))).toEqual(
    [],
  )
})

describe('in an arranged song', () => {
  const song = generateArrangement(buildStyledProject('melodic'), BUNDLED_SAMPLES, createRandom(1))
  const { clips } = getPartTrack(regeneratePart(song, 'melody'), 'melody')

  test('keeps the positions and trims of the clips', () => {
    const removeContent = ({ pattern, sampleId, ...placement }) => placement

    expect(clips.map(removeContent)).toEqual(getPartTrack(song, 'melody').clips.map(removeContent))
  })

  test('gives every section the same new part', () => {
    expect(new Set(clips.map((clip) => JSON.stringify(clip.pattern))).size).toBe(1)
  })
})

describe.each([2, 3, 5, 7])('in a blank project with %d beats per bar', (beatsPerBar) => {
  test.each([
    { category: 'bass', role: 'bass808', rootNote: 29 },
    { category: 'synth', role: 'other', rootNote: 60 },
    { category: 'drums', role: 'snare', rootNote: null },
  ])('fills an empty $category pattern', (sampleFields) => {
    const clips = [buildPatternClip({ lengthBeats: 4 * beatsPerBar })]
    const track = buildTrack({ category: sampleFields.category, clips })
    const project = buildProject({ beatsPerBar, tracks: [track] })

    const result = regenerateTrack(project, track.id, indexSamples(buildSample(sampleFields)), createRandom(1))

    expect(projectSchema.parse(result).tracks[0].clips[0].pattern.notes.length).toBeGreaterThanOrEqual(4)
  })
})

test('changes the rhythm of a chant, which has only two, with every seed', () => {
  const project = buildStyledProject('phonk')
  const { id } = getPartTrack(project, 'accents')
  const listChantBeats = (source) => getPartNotes(source, 'accents').map((note) => note.startBeat)

  const results = STYLE_SEEDS.map((seed) => regenerateTrack(project, id, BUNDLED_SAMPLES, createRandom(seed)))

  expect(results.map(listChantBeats)).not.toContainEqual(listChantBeats(project))
})

test.each([
  ['Drums Bounce', { role: 'drumLoop' }],
  ['Glass Bells', { role: 'melodyLoop', packId: 'essentials' }],
])('replaces the loop %s with another that matches %j', (sampleName, expected) => {
  const track = buildSampleTrack(sampleName, [{}])

  const { tracks } = regenerateTrack(buildProject({ tracks: [track] }), track.id, BUNDLED_SAMPLES, createRandom(1))

  expect(tracks[0].clips[0].sampleId).not.toBe(track.sampleId)
  expect(BUNDLED_SAMPLES[tracks[0].clips[0].sampleId]).toMatchObject(expected)
})

test('returns the same project for a track without patterns or loops', () => {
  const track = buildTrack({ clips: [buildAudioClip()] })
  const project = buildProject({ tracks: [track] })

  expect(regenerateTrack(project, track.id, indexSamples(buildSample()), createRandom(1))).toBe(project)
})

import {
  buildStyledProject,
  BUNDLED_SAMPLES,
  getPartNotes,
  getPartTrack,
  STYLE_SEEDS,
} from '../../../tests/support/styledProject'
import { isInKey } from '../key'
import { projectSchema, STYLE_IDS } from '../project'
import { getProjectLengthBars } from '../timeline'
import { listPartSamples } from './style'
import { STYLES } from './styles'

/** The chord pattern is 16 beats long and repeats. */
function isInChord(project, { pitch, startBeat }) {
  const chordBeat = Math.floor((startBeat % 16) / 4) * 4
  return getPartNotes(project, 'chords').some((tone) => tone.startBeat === chordBeat && (tone.pitch - pitch) % 12 === 0)
}

function countDistinct(values) {
  return new Set(values.map((value) => JSON.stringify(value))).size
}

describe.each(STYLE_IDS)('%s with 20 seeds', (styleId) => {
  const style = STYLES[styleId]
  const projects = STYLE_SEEDS.map((seed) => buildStyledProject(styleId, seed))

  function listSeedsWhere(predicate) {
    return STYLE_SEEDS.filter((_, index) => predicate(projects[index]))
  }

  test('names only bundled samples', () => {
    const sampleIds = Object.values(style.parts).flatMap((part) => part.sounds.sampleIds ?? [])

    expect(sampleIds.filter((sampleId) => !(sampleId in BUNDLED_SAMPLES))).toEqual([])
  })

  test('has a choice of sounds for every part', () => {
    expect(
      Object.values(style.parts).filter((part) => listPartSamples(style, part, BUNDLED_SAMPLES).length < 2),
    ).toEqual([])
  })

  test('creates projects that can be stored', () => {
    expect(listSeedsWhere((project) => !projectSchema.safeParse(project).success)).toEqual([])
  })

  test('lasts eight bars', () => {
    expect(listSeedsWhere((project) => getProjectLengthBars(project, BUNDLED_SAMPLES) !== 8)).toEqual([])
  })

  test('writes every pitched note in key', () => {
    const hasNoteOutOfKey = (project) =>
      ['melody', 'bass', 'chords']
        .flatMap((partId) => getPartNotes(project, partId))
        .some((note) => !isInKey(note.pitch, project.key))

    expect(listSeedsWhere(hasNoteOutOfKey)).toEqual([])
  })

  test('gives no two projects the same melody', () => {
    const melodies = projects.map((project) => getPartNotes(project, 'melody').map((note) => note.pitch))

    expect(countDistinct(melodies)).toBe(20)
  })

  test('varies the key', () => {
    expect(countDistinct(projects.map((project) => project.key))).toBeGreaterThan(6)
  })

  test('varies the sounds', () => {
    expect(countDistinct(projects.map((project) => project.tracks.map((track) => track.sampleId)))).toBeGreaterThan(15)
  })

  test('holds only chord tones for a beat or longer in the melody', () => {
    const hasClash = (project) =>
      getPartNotes(project, 'melody').some((note) => note.lengthBeats >= 1 && !isInChord(project, note))

    expect(listSeedsWhere(hasClash)).toEqual([])
  })

  test('triggers the 808 only on chord tones', () => {
    const hasClash = (project) => getPartNotes(project, 'bass').some((note) => !note.glide && !isInChord(project, note))

    expect(listSeedsWhere(hasClash)).toEqual([])
  })

  test('glides the 808', () => {
    expect(listSeedsWhere((project) => !getPartNotes(project, 'bass').some((note) => note.glide))).toEqual([])
  })

  test('rolls the hi-hats', () => {
    expect(listSeedsWhere((project) => !getPartNotes(project, 'hats').some((note) => note.roll))).toEqual([])
  })

  test('ducks the 808 under the kick', () => {
    expect(getPartTrack(projects[0], 'bass').ducking.sourceTrackId).toBe(getPartTrack(projects[0], 'kick').id)
  })
})

test('generates the same notes from the same seed', () => {
  const listPatterns = (project) => project.tracks.map((track) => track.clips[0].pattern)

  expect(listPatterns(buildStyledProject('drill', 7))).toEqual(listPatterns(buildStyledProject('drill', 7)))
})

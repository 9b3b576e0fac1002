import {
  buildAudioClip,
  buildPatternClip,
  buildProject,
  buildSample,
  buildTrack,
  indexSamples,
} from '../../../tests/support/factories'
import { deleteSection, duplicateSection } from './sectionContentEdits'

const SAMPLES = indexSamples(buildSample())

/** The hook covers beats 4 to 12. */
function buildSong(clips, overrides = {}) {
  const sections = [
    { id: 'hook', kind: 'hook', startBar: 1, endBar: 3 },
    { id: 'outro', kind: 'outro', startBar: 3, endBar: 4 },
  ]
  return buildProject({ sections, tracks: [buildTrack({ clips })], ...overrides })
}

function listStartBeats(project) {
  return project.tracks[0].clips.map((clip) => clip.startBeat)
}

describe('duplicateSection', () => {
  test('copies the clips inside and moves the later ones', () => {
    const project = buildSong([0, 4, 12].map((startBeat) => buildPatternClip({ startBeat })))

    expect(listStartBeats(duplicateSection(project, 'hook', SAMPLES))).toEqual([0, 4, 12, 20])
  })

  test('labels the copy and moves the later sections', () => {
    expect(duplicateSection(buildSong([]), 'hook', SAMPLES).sections).toMatchObject([
      { kind: 'hook', startBar: 1, endBar: 3 },
      { kind: 'hook', startBar: 3, endBar: 5 },
      { kind: 'outro', startBar: 5, endBar: 6 },
    ])
  })

  test('copies only the part of a longer clip that is inside', () => {
    const project = duplicateSection(buildSong([buildPatternClip({ loopCount: 4 })]), 'hook', SAMPLES)

    expect(project.tracks[0].clips).toMatchObject([
      { startBeat: 0, loopCount: 1 },
      { startBeat: 4, loopCount: 2 },
      { startBeat: 12, loopCount: 2 },
      { startBeat: 20, loopCount: 1 },
    ])
  })

  test('does not cut a one-shot that rings past the end', () => {
    const project = duplicateSection(buildSong([buildAudioClip({ startBeat: 11.5 })]), 'hook', SAMPLES)

    expect(listStartBeats(project)).toEqual([11.5, 19.5])
  })
})

describe('deleteSection', () => {
  test('removes the clips inside and closes the gap', () => {
    const project = buildSong([0, 8, 12].map((startBeat) => buildPatternClip({ startBeat })))

    expect(listStartBeats(deleteSection(project, 'hook', SAMPLES))).toEqual([0, 4])
  })

  test('moves the later sections', () => {
    expect(deleteSection(buildSong([]), 'hook', SAMPLES).sections).toMatchObject([
      { id: 'outro', startBar: 1, endBar: 2 },
    ])
  })

  test('removes a loop region that was inside', () => {
    const project = buildSong([], { loopEnabled: true, loopRegion: { startBar: 1, endBar: 3 } })

    expect(deleteSection(project, 'hook', SAMPLES)).toMatchObject({ loopEnabled: false, loopRegion: null })
  })
})

import { buildPatternClip, buildProject, buildTrack } from '../../../tests/support/factories'
import { setBeatsPerBar, setBpm, toggleLoop } from './timingEdits'

test('a tempo change leaves the clips unchanged', () => {
  const project = buildProject({ tracks: [buildTrack({ clips: [buildPatternClip()] })] })

  expect(setBpm(project, 70).tracks).toBe(project.tracks)
})

test.each([
  [59, 60],
  [201, 200],
])('a tempo of %p is limited to %p', (bpm, expected) => {
  expect(setBpm(buildProject(), bpm).bpm).toBe(expected)
})

test.each([
  [1, 2],
  [8, 7],
])('%p beats per bar are limited to %p', (beatsPerBar, expected) => {
  expect(setBeatsPerBar(buildProject(), beatsPerBar).beatsPerBar).toBe(expected)
})

test("the metronome follows the project's beats per bar", () => {
  expect(setBeatsPerBar(buildProject(), 3).metronome.beatsPerBar).toBe(3)
})

test('a metronome with its own beats per bar keeps them', () => {
  const project = buildProject({ metronome: { ...buildProject().metronome, beatsPerBar: 7 } })

  expect(setBeatsPerBar(project, 3).metronome.beatsPerBar).toBe(7)
})

test('the first loop region covers the whole song', () => {
  const project = buildProject({ tracks: [buildTrack({ clips: [buildPatternClip({ loopCount: 6 })] })] })

  expect(toggleLoop(project, {})).toMatchObject({ loopEnabled: true, loopRegion: { startBar: 0, endBar: 6 } })
})

test('toggling an enabled loop disables it', () => {
  const project = buildProject({ loopEnabled: true, loopRegion: { startBar: 2, endBar: 3 } })

  expect(toggleLoop(project, {}).loopEnabled).toBe(false)
})

test('toggling the loop twice keeps its region', () => {
  const project = buildProject({ loopEnabled: true, loopRegion: { startBar: 2, endBar: 3 } })

  expect(toggleLoop(toggleLoop(project, {}), {})).toEqual(project)
})

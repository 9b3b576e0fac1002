import {
  buildAudioClip,
  buildPatternClip,
  buildProject,
  buildSample,
  buildTrack,
  indexSamples,
} from '../../../tests/support/factories'
import { findSourceLoop, hasClipsOutside } from './sourceLoop'

const SAMPLES = indexSamples(buildSample())
const FOUR_BAR_CLIP = buildPatternClip({ loopCount: 4 })

function buildClipProject(clips, overrides = {}) {
  return buildProject({ tracks: [buildTrack({ clips })], ...overrides })
}

test('uses the active loop region', () => {
  const loopRegion = { startBar: 1, endBar: 3 }

  expect(findSourceLoop(buildClipProject([FOUR_BAR_CLIP], { loopRegion, loopEnabled: true }), SAMPLES)).toEqual(
    loopRegion,
  )
})

test('ignores a loop region without clips', () => {
  const project = buildClipProject([FOUR_BAR_CLIP], { loopRegion: { startBar: 8, endBar: 12 }, loopEnabled: true })

  expect(findSourceLoop(project, SAMPLES)).toEqual({ startBar: 0, endBar: 4 })
})

test('uses the first hook of a song with sections', () => {
  const sections = [{ id: 'hook', kind: 'hook', startBar: 2, endBar: 4 }]

  expect(findSourceLoop(buildClipProject([FOUR_BAR_CLIP], { sections }), SAMPLES)).toMatchObject({
    startBar: 2,
    endBar: 4,
  })
})

test('skips the empty bars before the first clip', () => {
  expect(findSourceLoop(buildClipProject([{ ...FOUR_BAR_CLIP, startBeat: 8 }]), SAMPLES)).toEqual({
    startBar: 2,
    endBar: 6,
  })
})

test('uses the first 16 bars of a longer timeline', () => {
  expect(findSourceLoop(buildClipProject([buildPatternClip({ loopCount: 64 })]), SAMPLES)).toEqual({
    startBar: 0,
    endBar: 16,
  })
})

test("does not count a one-shot's decay as another bar", () => {
  const project = buildClipProject([FOUR_BAR_CLIP, buildAudioClip({ startBeat: 15.5 })])

  expect(findSourceLoop(project, SAMPLES)).toEqual({ startBar: 0, endBar: 4 })
})

test('extends hits in the first three bars to a loop of four', () => {
  const project = buildClipProject([buildAudioClip({ startBeat: 0 }), buildAudioClip({ startBeat: 8 })])

  expect(findSourceLoop(project, SAMPLES)).toEqual({ startBar: 0, endBar: 4 })
})

test.each([
  [{ startBar: 0, endBar: 4 }, false],
  [{ startBar: 1, endBar: 4 }, true],
  [{ startBar: 0, endBar: 3 }, true],
])('reports whether a four-bar clip extends beyond %j', (loop, expected) => {
  expect(hasClipsOutside(buildClipProject([FOUR_BAR_CLIP]), loop, SAMPLES)).toBe(expected)
})

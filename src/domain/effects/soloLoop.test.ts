import { buildPatternClip, buildProject, buildTrack } from '../../../tests/support/factories'
import { findPassageIndex, listPassages } from './soloLoop'

/** Each clip is four beats long. */
function listClipPassages(clipStartBeats) {
  const track = buildTrack({ clips: clipStartBeats.map((startBeat) => buildPatternClip({ startBeat })) })
  return listPassages(buildProject(), track, {})
}

test('a track without clips has no passage', () => {
  expect(listClipPassages([])).toEqual([])
})

test('a passage covers whole bars', () => {
  expect(listClipPassages([9])).toEqual([{ startBar: 2, endBar: 4 }])
})

test('a passage spans one empty bar', () => {
  expect(listClipPassages([8, 0])).toEqual([{ startBar: 0, endBar: 3 }])
})

test.each([
  [0.5, 0],
  [2.5, 1],
  [25, 1],
])('of two distant passages, a playhead at bar %d selects index %d', (bar, expectedIndex) => {
  expect(findPassageIndex(listClipPassages([0, 32]), bar)).toBe(expectedIndex)
})

import { buildPatternClip, buildProject, buildTrack } from '../../../tests/support/factories'
import { findSoloLoop } from './soloLoop'

/** Each clip is four beats long. */
function findLoop(clipStartBeats, playheadBeat = 0) {
  const track = buildTrack({ clips: clipStartBeats.map((startBeat) => buildPatternClip({ startBeat })) })
  return findSoloLoop(buildProject(), track, {}, playheadBeat)
}

test('a track without clips has no loop', () => {
  expect(findLoop([])).toBeNull()
})

test('the loop covers whole bars', () => {
  expect(findLoop([9])).toEqual({ startBeat: 8, endBeat: 16 })
})

test('the loop spans one empty bar', () => {
  expect(findLoop([8, 0])).toEqual({ startBeat: 0, endBeat: 12 })
})

test.each([
  [2, { startBeat: 0, endBeat: 4 }],
  [10, { startBeat: 32, endBeat: 36 }],
  [100, { startBeat: 32, endBeat: 36 }],
])('of two distant passages, a playhead at beat %d selects %j', (playheadBeat, expectedLoop) => {
  expect(findLoop([0, 32], playheadBeat)).toEqual(expectedLoop)
})

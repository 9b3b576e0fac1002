import { buildAudioClip, buildPatternClip } from '../../../../tests/support/factories'
import { findClipAtBeat, listVisibleClips } from './clipGeometry'

const SCALE = { samples: {}, bpm: 120, pointsPerBeat: 25 }

test('a clip outside the range is not listed', () => {
  expect(listVisibleClips([buildPatternClip(), buildPatternClip({ startBeat: 24 })], 300, 600, SCALE)).toEqual([])
})

test('only the tiles of a long clip that are in the range are listed', () => {
  const clip = buildPatternClip({ startBeat: 4, loopCount: 64 })

  expect(listVisibleClips([clip], 900, 1500, SCALE)).toEqual([{ clip, startTileIndex: 2, endTileIndex: 5 }])
})

test.each([
  [0.5, 0],
  [0.7, 1],
])('a touch at beat %p between two hats finds the nearer one', (beat, expectedIndex) => {
  const hats = [0, 1].map((startBeat) => buildAudioClip({ startBeat, trimEndMs: 100 }))

  expect(findClipAtBeat(hats, beat, SCALE)).toBe(hats[expectedIndex])
})

test('a touch beside a wide clip finds nothing', () => {
  expect(findClipAtBeat([buildPatternClip()], 4.2, SCALE)).toBeUndefined()
})

test('a touch on overlapping clips finds the one that is drawn on top', () => {
  const clips = [buildPatternClip(), buildPatternClip({ startBeat: 2 })]

  expect(findClipAtBeat(clips, 3, SCALE)).toBe(clips[1])
})

test('a touch on a short clip under a longer one finds the short one', () => {
  const clips = [buildAudioClip({ startBeat: 1 }), buildPatternClip()]

  expect(findClipAtBeat(clips, 2, SCALE)).toBe(clips[0])
})

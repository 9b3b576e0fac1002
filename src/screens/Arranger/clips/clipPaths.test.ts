import { buildAudioClip, buildNote, buildPatternClip } from '../../../../tests/support/factories'
import { createAudioPath, createHitsPath, createNotesPath, createRepeatDividersPath } from './clipPaths'

const TILE = { offsetX: 0, width: 120, height: 40, repeatWidth: 120, pointsPerBeat: 30 }
/** One second that decays linearly from full scale. */
const DECAYING_PEAKS = Uint8Array.from({ length: 345 }, (_, index) => 255 * (1 - index / 345))

function parseLines(path) {
  return Array.from(path.matchAll(/M(\S+) ([^vh]+)[vh]([^M]+)/g), ([, x, y, length]) => ({
    x: Number(x),
    y: Number(y),
    length: Math.abs(length),
  }))
}

function listBarHeights(clipOverrides, tileOverrides = {}) {
  const path = createAudioPath(buildAudioClip(clipOverrides), DECAYING_PEAKS, 1, { ...TILE, ...tileOverrides })
  return parseLines(path).map((line) => line.length)
}

test('a reversed waveform is mirrored', () => {
  const expectedHeights = listBarHeights({}).map((height) => expect.closeTo(height, 0))

  expect(listBarHeights({ reversed: true }).reverse()).toEqual(expectedHeights)
})

test('a trimmed waveform starts at the trim', () => {
  expect(listBarHeights({ trimStartMs: 500 })[0]).toBeCloseTo(listBarHeights({})[0] / 2, 0)
})

test('a later tile continues the repeats', () => {
  expect(listBarHeights({ loopCount: 4 }, { offsetX: 180 }).slice(20)).toEqual(
    listBarHeights({})
      .slice(0, 20)
      .map((height) => expect.closeTo(height, 0)),
  )
})

test('a fade-in starts the waveform at zero', () => {
  expect(listBarHeights({ fadeInBeats: 1 })[0]).toBeCloseTo(0, 0)
})

test('a roll is drawn as evenly spaced hits', () => {
  const clip = buildPatternClip({ notes: [buildNote({ lengthBeats: 1, roll: { hitCount: 3, ramp: 'none' } })] })

  const [first, ...others] = parseLines(createHitsPath(clip, TILE))

  expect(others.map((line) => line.x - first.x)).toEqual([10, 20])
})

test('notes that are trimmed off are not drawn', () => {
  const clip = buildPatternClip({ notes: [buildNote(), buildNote({ startBeat: 2 })], trimStartBeat: 1 })

  expect(parseLines(createHitsPath(clip, { ...TILE, repeatWidth: 90 }))).toHaveLength(1)
})

test('a higher note is drawn above a lower one', () => {
  const clip = buildPatternClip({ notes: [buildNote({ pitch: 30 }), buildNote({ startBeat: 1, pitch: 37 })] })

  const [lowNote, highNote] = parseLines(createNotesPath(clip, TILE))

  expect(highNote.y).toBeLessThan(lowNote.y)
})

test('a divider starts each repeat after the first', () => {
  const path = createRepeatDividersPath(buildPatternClip({ loopCount: 3 }), { ...TILE, repeatWidth: 40 })

  expect(parseLines(path).map((line) => line.x)).toEqual([40, 80])
})

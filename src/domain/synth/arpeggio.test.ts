import { getArpeggioPitch, listArpeggioPitches } from './arpeggio'

test.each([
  ['up', [60, 63, 72, 75]],
  ['down', [75, 72, 63, 60]],
  ['upDown', [60, 63, 72, 75, 72, 63]],
])('%s over two octaves plays %j', (mode, expectedPitches) => {
  expect(listArpeggioPitches({ mode, octaves: 2 }, [63, 60])).toEqual(expectedPitches)
})

test('five octaves of one key are five notes', () => {
  expect(listArpeggioPitches({ mode: 'up', octaves: 5 }, [36])).toEqual([36, 48, 60, 72, 84])
})

test('keys an octave apart do not repeat a note', () => {
  expect(listArpeggioPitches({ mode: 'up', octaves: 2 }, [48, 60])).toEqual([48, 60, 72])
})

test('an arpeggio starts its cycle at its first step', () => {
  expect(getArpeggioPitch({ mode: 'up', octaves: 3 }, [60], 7, 7)).toBe(60)
})

test('random plays every note of the range and no other', () => {
  const pitches = Array.from({ length: 50 }, (_, step) =>
    getArpeggioPitch({ mode: 'random', octaves: 3 }, [60], step - 10, 0),
  )

  expect(new Set(pitches)).toEqual(new Set([60, 72, 84]))
})

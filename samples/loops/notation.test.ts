import { parseMelody, parseRhythm } from './notation'

test('divides a beat evenly among the symbols of its group', () => {
  expect(parseRhythm('x .x xxx .').map((hit) => hit.startBeat)).toEqual([0, 1.5, 2, 2 + 1 / 3, 2 + 2 / 3])
})

test('rejects a rhythm bar with three beats', () => {
  expect(() => parseRhythm('x x x')).toThrow('Bar "x x x" must have 4 groups')
})

test('starts the notes of a chord together', () => {
  expect(parseMelody('.:4 C4+Eb4:12')).toMatchObject([
    { startBeat: 1, midiNote: 60 },
    { startBeat: 1, midiNote: 63 },
  ])
})

test('extends the previous note with a glide', () => {
  expect(parseMelody('F1:12 ~F2:4')).toMatchObject([
    { midiNote: 29, endBeat: 4, glides: [{ startBeat: 3, midiNote: 41 }] },
  ])
})

test('rejects a melody bar with 15 sixteenth notes', () => {
  expect(() => parseMelody('C4:15')).toThrow('Bar "C4:15" must last 16 sixteenth notes')
})

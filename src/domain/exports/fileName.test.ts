import { createFileName } from './fileName'

test.each([
  ['Night Shift', 'Night Shift.wav'],
  ['Beat #1 & 100% 夜 🔥', 'Beat #1 & 100% 夜 🔥.wav'],
  ['AC/DC: "live"?', 'AC-DC- -live--.wav'],
  ['../secret', '-.-secret.wav'],
  ['two\nlines', 'two-lines.wav'],
  ['half \ud83d', 'half -.wav'],
])('turns the name %j into %j', (name, expected) => {
  expect(createFileName(name, 'wav')).toBe(expected)
})

test('shortens a name to 240 bytes at a character boundary', () => {
  expect(createFileName(`a${'🔥'.repeat(100)}`, 'm4a')).toBe(`a${'🔥'.repeat(59)}.m4a`)
})

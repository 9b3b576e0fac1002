import { getImportedSampleName, hasAudioExtension, isTooLargeToImport } from './importRules'

test.each(['a.wav', 'a.WAV', 'a.aif', 'a.Aiff', 'a.aifc', 'a.MP3', 'a.b.m4a'])('lists %s as audio', (fileName) => {
  expect(hasAudioExtension(fileName)).toBe(true)
})

test.each(['a.txt', 'a.wav.asd', 'wav'])('does not list %s as audio', (fileName) => {
  expect(hasAudioExtension(fileName)).toBe(false)
})

test('accepts exactly 50 MB', () => {
  expect(isTooLargeToImport(50 * 1024 * 1024)).toBe(false)
})

test('refuses one byte over 50 MB', () => {
  expect(isTooLargeToImport(50 * 1024 * 1024 + 1)).toBe(true)
})

test.each([
  ['Kick v1.2.WAV', 'Kick v1.2'],
  ['../Café 東京 🔥 #1?.mp3', '../Café 東京 🔥 #1?'],
  [' .wav', '.wav'],
  [`${'🔥'.repeat(70)}.wav`, '🔥'.repeat(60)],
])('derives a sample name from %s', (fileName, expectedName) => {
  expect(getImportedSampleName(fileName)).toBe(expectedName)
})

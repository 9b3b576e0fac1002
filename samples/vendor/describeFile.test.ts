import { describeFile } from './describeFile'

test.each([
  ['808s/VND_808_Kick_01.wav', 'kick'],
  ['Bass Drum 2.wav', 'kick'],
  ['SNARES/001.WAV', 'snare'],
  ['Hats/OpenHat03.wav', 'openHat'],
  ['Hi-Hats/tight.wav', 'closedHat'],
  ['808s/Deep.wav', 'bass808'],
  ['Loops/Hat 150bpm.wav', 'hatLoop'],
  ['Drum Loops/01.wav', 'drumLoop'],
  ['Loops/Dark Keys.wav', 'melodyLoop'],
  ['That one.wav', 'other'],
])('gives "%s" the role %s', (relativePath, expectedRole) => {
  expect(describeFile(relativePath, 2000).role).toBe(expectedRole)
})

test('takes the tempo from the file name', () => {
  expect(describeFile('150_BPM_Fm.wav', 12_800).originalBpm).toBe(150)
})

test.each(['Loops/VND_150_keys.wav', 'Melodies/Dark 150 Fm.wav'])(
  'takes the unlabeled tempo of "%s"',
  (relativePath) => {
    expect(describeFile(relativePath, 12_800).originalBpm).toBe(150)
  },
)

test('ignores a number at which a loop is not a whole number of bars', () => {
  expect(describeFile('Loops/Keys 101.wav', 2000).originalBpm).toBe(120)
})

test('takes the tempo of a file in a loops directory from its duration', () => {
  expect(describeFile('Loops/Keys.wav', 2000).originalBpm).toBe(120)
})

test.each(['808s/Long.wav', 'Crash 120.wav', 'Kit 140bpm/One Shots/808.wav'])(
  'treats "%s" as a one-shot',
  (relativePath) => {
    expect(describeFile(relativePath, 2000).originalBpm).toBeNull()
  },
)

test.each([
  ['Keys_140bpm_F#m.wav', { tonic: 6, scale: 'minor' }],
  ['Keys Bb major 140bpm.wav', { tonic: 10, scale: 'major' }],
  ['Ambient Keys 140bpm.wav', null],
])('reads the key of "%s"', (relativePath, expectedKey) => {
  expect(describeFile(relativePath, 2000).key).toEqual(expectedKey)
})

test.each([
  ['808 Deep F1.wav', 29],
  ['808 Deep (C).wav', 36],
  ['808 Deep.wav', null],
  ['Kick A.wav', null],
])('reads the root note of "%s"', (relativePath, expectedNote) => {
  expect(describeFile(relativePath, 500).rootNote).toBe(expectedNote)
})

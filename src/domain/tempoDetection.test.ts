import { detectBpm } from './tempoDetection'

function getLoopDurationMs(barCount, bpm, beatsPerBar = 4) {
  return (barCount * beatsPerBar * 60_000) / bpm
}

test.each([
  ['Dark Keys 150bpm.wav', 150],
  ['150_BPM_Fm.wav', 150],
  ['808 Loop 02 - 92.5 BPM.aif', 92.5],
  ['pad_bpm-75.mp3', 75],
])('reads the tempo in the name %s', (fileName, expectedBpm) => {
  expect(detectBpm(fileName, getLoopDurationMs(8, 150))).toBe(expectedBpm)
})

test.each(['Kick 808.wav', 'Riser 300bpm.wav', 'Take 1150bpm.wav'])('ignores the number in the name %s', (fileName) => {
  expect(detectBpm(fileName, 500)).toBeNull()
})

test('assumes a whole number of bars', () => {
  expect(detectBpm('Loop.wav', getLoopDurationMs(4, 143))).toBeCloseTo(143)
})

test('selects the bar count whose tempo is nearest to 140 BPM', () => {
  // 12.8 s is 8 bars at 150 BPM, and 7 bars at 131.25 BPM.
  expect(detectBpm('Loop.wav', 12_800)).toBeCloseTo(131.25)
})

test('counts bars of the given length', () => {
  expect(detectBpm('Waltz.wav', getLoopDurationMs(1, 120, 3), 3)).toBeCloseTo(120)
})

test('accepts a 200 BPM bar that is one frame short', () => {
  expect(detectBpm('Loop.wav', getLoopDurationMs(1, 200) - 1000 / 44_100)).toBe(200)
})

test('treats a sample shorter than one bar at 200 BPM as a one-shot', () => {
  expect(detectBpm('Snare.wav', 1100)).toBeNull()
})

import fc from 'fast-check'

import { isInKey, SCALES } from '../key'
import { STYLE_IDS } from '../project'
import { createRandom } from '../random'
import { SAMPLE_ROLES } from '../sample'
import { generateBassLine } from './generateBassLine'
import { generatePattern } from './generatePattern'

const KICK_BEATS = [0, 1.5, 2.5, 4, 4.75, 6.5]
const SEEDS = Array.from({ length: 20 }, (_, seed) => seed)

function generateTwoBars(role, seed) {
  return generatePattern({ role, barCount: 2, beatsPerBar: 4, pitch: 60 }, createRandom(seed))
}

function generateLine(key, seed) {
  return generateBassLine({ kickBeats: KICK_BEATS, lengthBeats: 8, key, rootNote: 29 }, createRandom(seed))
}

test('generates at least one note, inside the pattern and without overlap, for any role and meter', () => {
  const requestArbitrary = fc.record({
    role: fc.constantFrom(...SAMPLE_ROLES),
    styleId: fc.constantFrom(null, ...STYLE_IDS),
    barCount: fc.integer({ min: 1, max: 8 }),
    beatsPerBar: fc.integer({ min: 2, max: 7 }),
  })
  const property = fc.property(requestArbitrary, fc.nat(), (request, seed) => {
    const notes = generatePattern({ ...request, pitch: 60 }, createRandom(seed))
    const getLimitBeat = (index) => notes[index + 1]?.startBeat ?? request.barCount * request.beatsPerBar
    return notes.length > 0 && notes.every((note, index) => note.startBeat + note.lengthBeats <= getLimitBeat(index))
  })

  fc.assert(property, { seed: 1, numRuns: 1000 })
})

test('generates the same pattern from the same seed', () => {
  expect(generateTwoBars('closedHat', 7)).toEqual(generateTwoBars('closedHat', 7))
})

test('starts every kick pattern on the downbeat', () => {
  expect(new Set(SEEDS.map((seed) => generateTwoBars('kick', seed)[0].startBeat))).toEqual(new Set([0]))
})

test('accents the third beat of each bar in every snare pattern', () => {
  for (const seed of SEEDS) {
    expect(generateTwoBars('snare', seed).filter((note) => note.velocity === 1)).toMatchObject([
      { startBeat: 2 },
      { startBeat: 6 },
    ])
  }
})

test('ends every hi-hat pattern with a roll', () => {
  expect(SEEDS.map((seed) => generateTwoBars('closedHat', seed).at(-1).roll)).not.toContain(null)
})

test('puts one bass note on each kick', () => {
  expect(generateLine({ tonic: 5, scale: 'minor' }, 1).map((note) => note.startBeat)).toEqual(KICK_BEATS)
})

test('keeps every bass note in the key', () => {
  const keyArbitrary = fc.record({ tonic: fc.nat(11), scale: fc.constantFrom(...SCALES) })
  const property = fc.property(keyArbitrary, fc.nat(), (key, seed) =>
    generateLine(key, seed).every((note) => isInKey(note.pitch, key)),
  )

  fc.assert(property, { seed: 1 })
})

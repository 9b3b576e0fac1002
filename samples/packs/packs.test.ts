import { isInKey } from '@/domain/key'

import { SONIC_PI_RECORDINGS } from '../voices/recordingNames'
import { BUNDLED_PACKS, SERVER_PACKS } from './packs'

const PACKS = [...BUNDLED_PACKS, ...SERVER_PACKS]

test.each(PACKS)('writes every loop of $summary.title in the key of the pack', ({ samples, key }) => {
  const loops = Object.entries({ ...samples.bassLoop, ...samples.melodyLoop })

  const outOfKey = loops.filter(([, loop]) => loop.midiNotes.some((midiNote) => !isInKey(midiNote, key)))

  expect(outOfKey.map(([name]) => name)).toEqual([])
})

test('gives each pack its own motif', () => {
  expect(new Set(PACKS.map((pack) => pack.summary.artwork.motif)).size).toBe(PACKS.length)
})

test('uses no recording of doubtful provenance', () => {
  const excludedPattern = /^(loop_|tabla_|vinyl_(scratch|rewind|backspin)$|misc_cineboom$|bass_hit_c$)/

  expect(SONIC_PI_RECORDINGS.filter((name) => excludedPattern.test(name))).toEqual([])
})

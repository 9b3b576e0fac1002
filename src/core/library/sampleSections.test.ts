import { DEFAULT_SAMPLE_FILTER } from '@/domain/library/sampleFilter'

import { buildSample } from '../../../tests/support/factories'
import { divideIntoSections } from './sampleSections'

const RISER = buildSample({ category: 'sfx', role: 'riser' })
const CLAP = buildSample({ role: 'clap' })
const KICK = buildSample({ role: 'kick' })
const DRUMS_FILTER = { ...DEFAULT_SAMPLE_FILTER, category: 'drums' }

test('divides a pack by category', () => {
  expect(divideIntoSections([RISER, CLAP, KICK], DEFAULT_SAMPLE_FILTER)).toEqual([
    { title: 'Drums', samples: [CLAP, KICK] },
    { title: 'SFX', samples: [RISER] },
  ])
})

test('divides a category by role', () => {
  expect(divideIntoSections([CLAP, KICK], DRUMS_FILTER).map((section) => section.title)).toEqual(['Kicks', 'Claps'])
})

test('starts with firstRole', () => {
  expect(divideIntoSections([KICK, CLAP], DRUMS_FILTER, 'clap').map((section) => section.title)).toEqual([
    'Claps',
    'Kicks',
  ])
})

test("lists the user's newest sample first", () => {
  expect(divideIntoSections([KICK, RISER], { ...DEFAULT_SAMPLE_FILTER, tab: 'mine' })[0].samples).toEqual([RISER, KICK])
})

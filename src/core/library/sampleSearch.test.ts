import { buildSample } from '../../../tests/support/factories'
import { createSearchEntries, searchSamples } from './sampleSearch'

const PACKS = [{ manifest: { id: 'vault', title: '808 Vault' } }]
const SAMPLES = [
  buildSample({ name: 'Shatter', role: 'impact', category: 'sfx' }),
  buildSample({ name: 'Tick', role: 'closedHat' }),
  buildSample({ name: 'Hat Crisp', role: 'closedHat' }),
  buildSample({ name: 'Trunk', role: 'bass808', category: 'bass', packId: 'vault' }),
  buildSample({ name: 'dark_keys (v2)', role: 'other', originalBpm: 150, key: { tonic: 10, scale: 'minor' } }),
]

function findNames(query) {
  return searchSamples(createSearchEntries(SAMPLES, PACKS), query).map((sample) => sample.name)
}

test('ranks a name above a tag, and a tag above the middle of a word', () => {
  expect(findNames('hat')).toEqual(['Hat Crisp', 'Tick', 'Shatter'])
})

test.each([
  ['words in any order and case', ' CRI  hat ', 'Hat Crisp'],
  ['a pack title', 'vault', 'Trunk'],
  ['a category', 'sfx', 'Shatter'],
  ['a tempo', '150 bpm', 'dark_keys (v2)'],
  ['a key typed without the flat sign', 'Bb minor', 'dark_keys (v2)'],
  ['a key typed with a sharp', 'A# minor', 'dark_keys (v2)'],
  ['an abbreviated key', 'Bbm', 'dark_keys (v2)'],
  ['a tempo typed without a space', '150bpm', 'dark_keys (v2)'],
  ['another spelling of a tag', 'fx', 'Shatter'],
  ['a name with punctuation', 'keys (v2', 'dark_keys (v2)'],
])('finds %s', (_description, query, expectedName) => {
  expect(findNames(query)).toEqual([expectedName])
})

test('requires every word to match', () => {
  expect(findNames('hat trunk')).toEqual([])
})

test.each(['B minor', 'D minor'])('does not find a loop in B♭ minor by the key %s', (query) => {
  expect(findNames(query)).toEqual([])
})

import { buildSample } from '../../../tests/support/factories'
import { DEFAULT_SAMPLE_FILTER, filterSamples } from './sampleFilter'

const SAMPLES = [
  buildSample({ id: 'kick', packId: 'first' }),
  buildSample({ id: 'bass', packId: 'second', category: 'bass' }),
  buildSample({ id: 'removed', packId: 'third', downloaded: false }),
  buildSample({ id: 'take', packId: null, source: 'synth' }),
  buildSample({ id: 'import', packId: null, source: 'imported' }),
]
const FAVORITE_IDS = new Set(['bass', 'removed'])

test.each([
  ['Bundled lists the samples of every pack on the device', {}, ['kick', 'bass']],
  ['My samples lists recordings and imports', { tab: 'mine', packId: 'first' }, ['take', 'import']],
  ['Imported lists only imports', { tab: 'imported' }, ['import']],
  ['an opened pack lists its own samples', { packId: 'first' }, ['kick']],
  ['a category lists its own samples', { category: 'bass' }, ['bass']],
  ['the favorites cover all packs', { packId: 'first', isFavoritesOnly: true }, ['bass']],
  ['a search covers all packs', { packId: 'first', query: 'k' }, ['kick', 'bass']],
])('%s', (_title, changes, expectedIds) => {
  const samples = filterSamples(SAMPLES, { ...DEFAULT_SAMPLE_FILTER, ...changes }, FAVORITE_IDS)

  expect(samples.map((sample) => sample.id)).toEqual(expectedIds)
})

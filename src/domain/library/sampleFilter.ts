import type { Sample, SampleCategory } from '../sample'

export const LIBRARY_TABS = ['bundled', 'mine', 'imported'] as const
export type LibraryTab = (typeof LIBRARY_TABS)[number]

export interface SampleFilter {
  tab: LibraryTab
  /** The opened pack of the `bundled` tab. */
  packId: string | null
  subset: 'all' | 'favorites' | SampleCategory
  query: string
}

export const DEFAULT_SAMPLE_FILTER: SampleFilter = { tab: 'bundled', packId: null, subset: 'all', query: '' }

export function hasQuery(filter: SampleFilter): boolean {
  return filter.query.trim() !== ''
}

export function isPackGridShown(filter: SampleFilter): boolean {
  return filter.tab === 'bundled' && filter.packId === null && filter.subset === 'all' && !hasQuery(filter)
}

/** Returns the pack that limits the list. A search and the favorites cover all packs. */
export function getLimitingPackId(filter: SampleFilter): string | null {
  return filter.tab === 'bundled' && filter.subset !== 'favorites' && !hasQuery(filter) ? filter.packId : null
}

function isInTab({ source }: Sample, tab: LibraryTab): boolean {
  return tab === 'mine' ? source !== 'bundled' : source === tab
}

function isInSubset(sample: Sample, subset: SampleFilter['subset'], favoriteIds: ReadonlySet<string>): boolean {
  return subset === 'favorites' ? favoriteIds.has(sample.id) : subset === 'all' || subset === sample.category
}

/** Applies every part of `filter` except the text of its query, and omits the samples of removed packs. */
export function filterSamples(
  samples: readonly Sample[],
  filter: SampleFilter,
  favoriteIds: ReadonlySet<string>,
): Sample[] {
  const packId = getLimitingPackId(filter)
  return samples.filter(
    (sample) =>
      sample.downloaded &&
      (packId === null || sample.packId === packId) &&
      isInTab(sample, filter.tab) &&
      isInSubset(sample, filter.subset, favoriteIds),
  )
}

import type { Sample, SampleCategory } from '../sample'

export const LIBRARY_TABS = ['bundled', 'mine', 'imported'] as const
export type LibraryTab = (typeof LIBRARY_TABS)[number]

export interface SampleFilter {
  tab: LibraryTab
  /** The selected pack of the `bundled` tab. */
  packId: string | null
  category: SampleCategory | null
  isFavoritesOnly: boolean
  query: string
}

export const DEFAULT_SAMPLE_FILTER: SampleFilter = {
  tab: 'bundled',
  packId: null,
  category: null,
  isFavoritesOnly: false,
  query: '',
}

export function hasQuery(filter: SampleFilter): boolean {
  return filter.query.trim() !== ''
}

/** Returns whether a category, the favorites or a query hides some of the samples. */
export function isNarrowed(filter: SampleFilter): boolean {
  return filter.category !== null || filter.isFavoritesOnly || hasQuery(filter)
}

export function isPackGridShown(filter: SampleFilter): boolean {
  return filter.tab === 'bundled' && filter.packId === null && !isNarrowed(filter)
}

/** Returns the pack that limits the list. A search and the favorites cover all packs. */
export function getOpenPackId(filter: SampleFilter): string | null {
  return filter.tab === 'bundled' && !filter.isFavoritesOnly && !hasQuery(filter) ? filter.packId : null
}

function isInTab({ source }: Sample, tab: LibraryTab): boolean {
  return tab === 'mine' ? source !== 'bundled' : source === tab
}

/** Applies every part of `filter` except the text of its query, and omits the samples of removed packs. */
export function filterSamples(
  samples: readonly Sample[],
  filter: SampleFilter,
  favoriteIds: ReadonlySet<string>,
): Sample[] {
  const packId = getOpenPackId(filter)
  return samples.filter(
    (sample) =>
      sample.downloaded &&
      isInTab(sample, filter.tab) &&
      (packId === null || sample.packId === packId) &&
      (filter.category === null || sample.category === filter.category) &&
      (!filter.isFavoritesOnly || favoriteIds.has(sample.id)),
  )
}

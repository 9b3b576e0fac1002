import { useMemo } from 'react'

import { filterSamples, hasQuery, type SampleFilter } from '@/domain/library/sampleFilter'
import type { SampleRole } from '@/domain/sample'

import { useStoreState } from '../appContext'
import { createSearchEntries, searchSamples } from './sampleSearch'
import { divideIntoSections, type SampleSection } from './sampleSections'

export function useSampleSections(filter: SampleFilter, firstRole?: SampleRole): SampleSection[] {
  const { samples, favoriteIds } = useStoreState('library', (state) => state)
  const localPacks = useStoreState('packs', (state) => state.localPacks)
  const isSearching = hasQuery(filter)
  const searchEntries = useMemo(
    () => (isSearching ? createSearchEntries(Object.values(samples), localPacks) : null),
    [isSearching, samples, localPacks],
  )
  return useMemo(() => {
    const candidates = searchEntries === null ? Object.values(samples) : searchSamples(searchEntries, filter.query)
    return divideIntoSections(filterSamples(candidates, filter, favoriteIds), filter, firstRole)
  }, [searchEntries, samples, filter, favoriteIds, firstRole])
}

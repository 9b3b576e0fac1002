import { useMemo } from 'react'

import { listSamplePacks, type SamplePack } from '@/domain/library/samplePack'

import { useStoreState } from '../appContext'

export function usePacks(): SamplePack[] {
  const { localPacks, index, downloads } = useStoreState('packs', (state) => state)
  return useMemo(() => listSamplePacks(localPacks, index, downloads), [localPacks, index, downloads])
}

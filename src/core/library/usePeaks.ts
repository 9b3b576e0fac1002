import { useEffect, useState } from 'react'

import type { Sample } from '@/domain/sample'

import { useApp } from '../appContext'
import { loadPeaks } from './peaks'

interface LoadedPeaks {
  sampleId: string
  peaks: Uint8Array
}

/** Returns the contents of the sample's peaks file, or null while it loads and if the sample or its file is missing. */
export function usePeaks(sample: Sample | undefined): Uint8Array | null {
  const app = useApp()
  const [loaded, setLoaded] = useState<LoadedPeaks | null>(null)
  const availableSample = sample?.downloaded === true ? sample : undefined

  function findPeaks(sampleId: string): Uint8Array | undefined {
    return loaded?.sampleId === sampleId ? loaded.peaks : app.stores.library.getState().peaksCache.get(sampleId)
  }

  const peaks = availableSample && findPeaks(availableSample.id)
  const hasPeaks = peaks !== undefined

  useEffect(() => {
    if (availableSample === undefined || hasPeaks) return
    let isCurrent = true
    loadPeaks(app, availableSample).then((loadedPeaks) => {
      if (isCurrent) setLoaded({ sampleId: availableSample.id, peaks: loadedPeaks })
    }, app.services.logError)
    return () => {
      isCurrent = false
    }
  }, [app, availableSample, hasPeaks])

  return peaks ?? null
}

import { useEffect, useState } from 'react'

import type { Sample } from '@/domain/sample'
import { analyzeWav, getPeaksLocation, getSampleLocation } from '@/services/library/sampleFiles'

import type { App } from '../app'
import { useApp } from '../appContext'

interface LoadedPeaks {
  sampleId: string
  peaks: Uint8Array
}

/** Falls back to measuring the audio file if the peaks file cannot be read. */
async function readPeaks({ services }: App, sample: Sample): Promise<Uint8Array> {
  try {
    return await services.fileSystem.readBytes(getPeaksLocation(sample))
  } catch (error) {
    services.logError(error)
    return (await analyzeWav(services.audioBackend, getSampleLocation(sample))).peaks
  }
}

export function loadPeaks(app: App, sample: Sample): Promise<Uint8Array> {
  return app.stores.library.getState().peaksCache.forceFetch(sample.id, { context: () => readPeaks(app, sample) })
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

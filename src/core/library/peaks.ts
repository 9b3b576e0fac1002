import type { Sample } from '@/domain/sample'
import { analyzeWav, getPeaksLocation, getSampleLocation } from '@/services/library/sampleFiles'

import type { App } from '../app'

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

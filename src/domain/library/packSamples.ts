import { SAMPLE_RATE } from '@/config/limits'

import type { PackManifest } from '../packManifest'
import type { Sample, SamplesById } from '../sample'

/** Under the documents root. It holds one directory for each downloaded pack. */
export const PACKS_DIRECTORY_PATH = 'packs'

/** `included` packs ship in the app; the others came from the server. */
type PackInstallation = 'included' | 'installed' | 'removed'

/** A pack whose manifest is on the device. */
export interface LocalPack {
  manifest: PackManifest
  installation: PackInstallation
  /** Size of the archive that it was installed from, or 0 for an included pack. */
  sizeBytes: number
}

export function listPackSamples({ manifest, installation }: LocalPack): Sample[] {
  const isIncluded = installation === 'included'
  const directoryPath = isIncluded ? manifest.id : `${PACKS_DIRECTORY_PATH}/${manifest.id}`
  return manifest.samples.map(({ fileName, ...fields }) => ({
    ...fields,
    source: 'bundled',
    packId: manifest.id,
    fileRoot: isIncluded ? 'bundledSamples' : 'documents',
    filePath: `${directoryPath}/${fileName}`,
    sampleRate: SAMPLE_RATE,
    downloaded: installation !== 'removed',
  }))
}

export function indexSamplesById(samples: readonly Sample[]): SamplesById {
  return Object.fromEntries(samples.map((sample) => [sample.id, sample]))
}

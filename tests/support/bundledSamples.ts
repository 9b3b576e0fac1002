import { readFileSync } from 'node:fs'
import path from 'node:path'

import { listPackSamples } from '@/domain/library/packSamples'
import { BUNDLED_CATALOG_FILE_NAME, bundledCatalogSchema } from '@/domain/packManifest'
import type { Sample } from '@/domain/sample'

import { ASSET_DIRECTORIES } from '../../dev/assetDirectories'

/** Requires `npm run build:samples`. */
export function listBundledSamples(): Sample[] {
  const catalogPath = path.join(ASSET_DIRECTORIES.bundledSamples, BUNDLED_CATALOG_FILE_NAME)
  const catalog = bundledCatalogSchema.parse(JSON.parse(readFileSync(catalogPath, 'utf8')))
  return catalog.flatMap((manifest) => listPackSamples({ manifest, installation: 'included', sizeBytes: 0 }))
}

export function getBundledSample(name: string): Sample {
  const sample = listBundledSamples().find((candidate) => candidate.name === name)
  if (!sample) throw new Error(`No bundled sample has the name "${name}"`)
  return sample
}

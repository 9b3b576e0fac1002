import { readFileSync } from 'node:fs'
import path from 'node:path'

import { strFromU8, unzipSync } from 'fflate'

import {
  BUNDLED_CATALOG_FILE_NAME,
  bundledCatalogSchema,
  PACK_MANIFEST_FILE_NAME,
  type PackManifest,
  packManifestSchema,
  type PackSample,
} from '@/domain/packManifest'
import { getPeaksPath } from '@/domain/sample'

import { BUNDLED_DIRECTORY, SERVER_DIRECTORY } from '../builder/buildLibrary'
import { decodeWav } from '../builder/decodeWav'
import { readPackIndex } from '../builder/packOutput'
import type { Sound } from '../dsp/signal'
import { SERVER_PACKS } from '../packs/packs'

interface BuiltSample extends PackSample {
  packId: string
  sound: Sound
  peaks: Uint8Array
  sizeBytes: number
}

function decodeSamples(manifest: PackManifest, readFile: (fileName: string) => Uint8Array): BuiltSample[] {
  return manifest.samples.map((sample) => {
    const wav = readFile(sample.fileName)
    const peaks = readFile(getPeaksPath(sample.fileName))
    return { ...sample, packId: manifest.id, sound: decodeWav(wav), peaks, sizeBytes: wav.length + peaks.length }
  })
}

export function readBundledSamples(): BuiltSample[] {
  const catalogText = readFileSync(path.join(BUNDLED_DIRECTORY, BUNDLED_CATALOG_FILE_NAME), 'utf8')
  return bundledCatalogSchema.parse(JSON.parse(catalogText)).flatMap((manifest) => {
    return decodeSamples(manifest, (fileName) => readFileSync(path.join(BUNDLED_DIRECTORY, manifest.id, fileName)))
  })
}

/** Vendors' packs in the same directory are omitted. */
export function readServerSamples(): BuiltSample[] {
  const entries = readPackIndex(SERVER_DIRECTORY).filter(({ id }) =>
    SERVER_PACKS.some(({ summary }) => summary.id === id),
  )
  return entries.flatMap(({ remoteKey }) => {
    const files = unzipSync(readFileSync(path.join(SERVER_DIRECTORY, remoteKey)))
    const readFile = (fileName: string): Uint8Array => {
      if (!files[fileName]) throw new Error(`${remoteKey} has no entry "${fileName}"`)
      return files[fileName]
    }
    return decodeSamples(packManifestSchema.parse(JSON.parse(strFromU8(readFile(PACK_MANIFEST_FILE_NAME)))), readFile)
  })
}

import { createHash } from 'node:crypto'

import { strToU8, zipSync } from 'fflate'

import { PACK_MANIFEST_FILE_NAME, type PackManifest } from '@/domain/packManifest'
import { getPeaksPath } from '@/domain/sample'

export const TEST_PACK_ID = 'test-pack'

export function buildPackManifest(sampleCount = 2): PackManifest {
  return {
    formatVersion: 1,
    id: TEST_PACK_ID,
    title: 'Test Pack',
    description: 'Sounds for tests.',
    artwork: { motif: 'pads', hue: 90 },
    samples: Array.from({ length: sampleCount }, (_, index) => ({
      id: `${TEST_PACK_ID}/sound-${index}`,
      name: `Sound ${index}`,
      fileName: `sound-${index}.wav`,
      category: 'drums',
      role: 'drumLoop',
      durationMs: 1000,
      originalBpm: 120,
      rootNote: null,
      key: null,
    })),
  }
}

export function generateBytes(seed: string, byteCount: number): Uint8Array {
  return new Uint8Array(createHash('shake128', { outputLength: byteCount }).update(seed).digest())
}

/** Returns the archive's entries by name. Installation decodes nothing, so the audio files hold arbitrary bytes. */
export function buildPackFiles(manifest = buildPackManifest(), audioSizeBytes = 600_000): Record<string, Uint8Array> {
  const files: Record<string, Uint8Array> = { [PACK_MANIFEST_FILE_NAME]: strToU8(JSON.stringify(manifest)) }
  for (const { fileName } of manifest.samples) {
    files[fileName] = generateBytes(fileName, audioSizeBytes)
    files[getPeaksPath(fileName)] = generateBytes(getPeaksPath(fileName), 345)
  }
  return files
}

export function zipFiles(files: Record<string, Uint8Array>): Uint8Array {
  return zipSync(files, { level: 0 })
}

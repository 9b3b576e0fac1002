import { MAX_IMPORT_SIZE_BYTES } from '@/config/limits'

import { normalizeName, truncateName } from './name'

const AUDIO_EXTENSION_PATTERN = /\.(wav|wave|aif|aiff|aifc|mp3|m4a)$/i

export type ImportRefusalReason = 'tooLarge' | 'tooLong' | 'tooShort' | 'unsupported'

/** The file cannot be imported, however often it is tried. */
export class ImportRefusal extends Error {
  readonly reason: ImportRefusalReason

  constructor(reason: ImportRefusalReason) {
    super(`The import was refused with reason=${reason}`)
    this.name = 'ImportRefusal'
    this.reason = reason
  }
}

export function hasAudioExtension(fileName: string): boolean {
  return AUDIO_EXTENSION_PATTERN.test(fileName)
}

export function isTooLargeToImport(sizeBytes: number): boolean {
  return sizeBytes > MAX_IMPORT_SIZE_BYTES
}

/** Returns a valid sample name. The extension is kept only if `fileName` has nothing else. */
export function getImportedSampleName(fileName: string): string {
  return truncateName(normalizeName(fileName.replace(AUDIO_EXTENSION_PATTERN, '')) || normalizeName(fileName))
}

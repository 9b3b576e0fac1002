import { MAX_IMPORT_DURATION_MS, MIN_TRIMMED_DURATION_MS } from '@/config/limits'
import { ImportRefusal } from '@/domain/importRules'
import { convertFramesToMs, convertMsToFrames } from '@/domain/time'
import type { WavConverter } from '@/services/audio/wavConversion'
import type { FileLocation } from '@/services/fileSystem'

/** An encoder's padding must not put a file of exactly the maximum duration over the limit. */
const PADDING_ALLOWANCE_MS = 100

/** Returns the duration in milliseconds, or rejects with an `ImportRefusal`. The caller deletes both files. */
export async function convertImport(
  converter: WavConverter,
  sourceFile: FileLocation,
  wavFile: FileLocation,
): Promise<number> {
  const maxFrameCount = convertMsToFrames(MAX_IMPORT_DURATION_MS + PADDING_ALLOWANCE_MS)
  const { status, frameCount } = await converter.convertToWav(sourceFile, wavFile, maxFrameCount)
  if (status !== 'converted') throw new ImportRefusal(status)
  if (frameCount < convertMsToFrames(MIN_TRIMMED_DURATION_MS)) throw new ImportRefusal('tooShort')
  return convertFramesToMs(frameCount)
}

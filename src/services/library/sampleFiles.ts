import { FRAMES_PER_PEAK, getPeaksPath, MAX_PEAK_VALUE, type Sample } from '@/domain/sample'
import { convertFramesToMs } from '@/domain/time'

import type { AudioBackend } from '../audio/audioBackend'
import type { FileLocation, FileSystem } from '../fileSystem'

/** Under the documents root. */
export const USER_SAMPLES_DIRECTORY_PATH = 'samples'

type SampleFile = Pick<Sample, 'fileRoot' | 'filePath'>

export function getUserSampleFile(sampleId: string): SampleFile {
  return { fileRoot: 'documents', filePath: `${USER_SAMPLES_DIRECTORY_PATH}/${sampleId}.wav` }
}

export function getSampleLocation({ fileRoot, filePath }: SampleFile): FileLocation {
  return { root: fileRoot, path: filePath }
}

export function getPeaksLocation({ fileRoot, filePath }: SampleFile): FileLocation {
  return { root: fileRoot, path: getPeaksPath(filePath) }
}

export async function deleteSampleFiles(fileSystem: FileSystem, sample: SampleFile): Promise<void> {
  await fileSystem.deleteEntry(getSampleLocation(sample))
  await fileSystem.deleteEntry(getPeaksLocation(sample))
}

/** Returns the duration of `wavFile` and the contents of its peaks file. */
export async function analyzeWav(
  audioBackend: AudioBackend,
  wavFile: FileLocation,
): Promise<{ durationMs: number; peaks: Uint8Array }> {
  const buffer = await audioBackend.decodeFile(wavFile)
  try {
    const levels = await audioBackend.measurePeaks(buffer, FRAMES_PER_PEAK)
    const peaks = new Uint8Array(levels.map((level) => Math.round(Math.min(1, level) * MAX_PEAK_VALUE)))
    return { durationMs: convertFramesToMs(buffer.frameCount), peaks }
  } finally {
    buffer.release()
  }
}

import { M4A_BIT_RATE_PER_CHANNEL, M4A_TO_WAV_SIZE_RATIO } from '@/domain/exports/audioFormat'
import type { DiskFileSystem, FileLocation } from '@/services/fileSystem'
import type { M4aEncoder } from '@/services/m4aEncoder'

import mediaModule from './specs/NativeTrunklineMedia'

const PROGRESS_INTERVAL_MS = 200

/** Both native encoders write as they encode, at a nearly constant bit rate, so the output's size gives the progress. */
async function measureProgress(
  fileSystem: DiskFileSystem,
  wavFile: FileLocation,
  m4aFile: FileLocation,
): Promise<number> {
  const [wavSizeBytes, m4aSizeBytes] = await Promise.all([wavFile, m4aFile].map(fileSystem.getFileSize))
  if (!wavSizeBytes || !m4aSizeBytes) return 0
  return Math.min(1, m4aSizeBytes / (wavSizeBytes * M4A_TO_WAV_SIZE_RATIO))
}

/** Resolves with false as soon as `task` resolves, and rejects as soon as it rejects. */
function isPendingAfter(task: Promise<void>, delayMs: number): Promise<boolean> {
  const delay = new Promise<boolean>((resolve) => setTimeout(() => resolve(true), delayMs))
  return Promise.race([task.then(() => false), delay])
}

export function createPhoneM4aEncoder(fileSystem: DiskFileSystem): M4aEncoder {
  return {
    encodeWav: async (wavFile, m4aFile, onProgress) => {
      const wavPath = await fileSystem.getReadablePath(wavFile)
      const m4aPath = await fileSystem.getWritablePath(m4aFile)
      const encoding = mediaModule.encodeM4a(wavPath, m4aPath, M4A_BIT_RATE_PER_CHANNEL)
      while (await isPendingAfter(encoding, PROGRESS_INTERVAL_MS)) {
        onProgress?.(await measureProgress(fileSystem, wavFile, m4aFile))
      }
    },
  }
}

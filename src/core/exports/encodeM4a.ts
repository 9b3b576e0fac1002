import { createAbortError } from '@/services/abortSignal'
import type { FileLocation } from '@/services/fileSystem'
import type { Services } from '@/services/services'

interface EncodingObserver {
  signal: AbortSignal
  onProgress: (progress: number) => void
}

/**
 * Rejects as soon as `signal` aborts. The platform's encoder cannot be stopped, so it then runs to its end
 * unobserved, and its output is deleted.
 */
export function encodeM4a(
  { m4aEncoder, fileSystem, logError }: Services,
  files: { wav: FileLocation; m4a: FileLocation },
  { signal, onProgress }: EncodingObserver,
): Promise<void> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(createAbortError()))
    m4aEncoder
      .encodeWav(files.wav, files.m4a, (progress) => {
        if (!signal.aborted) onProgress(progress)
      })
      .then(resolve, reject)
      .then(() => (signal.aborted ? fileSystem.deleteEntry(files.m4a) : undefined))
      .catch(logError)
  })
}

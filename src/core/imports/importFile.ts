import { getImportedSampleName, ImportRefusal, isTooLargeToImport } from '@/domain/importRules'
import type { Sample } from '@/domain/sample'
import { detectBpm } from '@/domain/tempoDetection'
import type { CloudFiles } from '@/services/accounts/cloudFiles'
import { createTemporaryLocation } from '@/services/temporaryFiles'
import type { ImportPhase, ImportTask } from '@/store/importsStore'

import type { App } from '../app'
import { runAccountRequest } from '../connections/connections'
import { addUserSample } from '../library/userSamples'
import { convertImport } from './convertImport'

/** Downloads a file, converts it and adds it to the library. A failure leaves no file behind. */
export async function importFile(
  app: App,
  cloudFiles: CloudFiles,
  { file, controller }: ImportTask,
  onPhaseChange: (phase: ImportPhase) => void,
): Promise<Sample> {
  const { audioBackend, fileSystem, logError } = app.services
  if (isTooLargeToImport(file.sizeBytes)) throw new ImportRefusal('tooLarge')

  const onProgress = (progress: number): void => onPhaseChange({ status: 'downloading', progress })
  onProgress(0)
  const sourceFile = await runAccountRequest(app, 'cloudFiles', () =>
    cloudFiles.download(file.id, { onProgress, signal: controller.signal }),
  )

  const wavFile = createTemporaryLocation('.wav')
  try {
    onPhaseChange({ status: 'converting' })
    const durationMs = await convertImport(audioBackend, sourceFile, wavFile)
    return await addUserSample(app, wavFile, {
      name: getImportedSampleName(file.name),
      source: 'imported',
      category: 'other',
      originalBpm: detectBpm(file.name, durationMs),
      rootNote: null,
    })
  } finally {
    await Promise.all([fileSystem.deleteEntry(sourceFile), fileSystem.deleteEntry(wavFile)]).catch(logError)
  }
}

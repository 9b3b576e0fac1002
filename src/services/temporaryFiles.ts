import { createId } from '@/domain/id'

import { type FileLocation, type FileSystem, getChildLocation } from './fileSystem'

// In `documents` rather than `cache`, which the system can purge while a file is being written.
const TEMPORARY_DIRECTORY: FileLocation = { root: 'documents', path: 'temporary' }

/** Returns an unused location that the next start-up deletes. `extension` includes its dot. */
export function createTemporaryLocation(extension = ''): FileLocation {
  return getChildLocation(TEMPORARY_DIRECTORY, createId() + extension)
}

export function deleteTemporaryFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.deleteEntry(TEMPORARY_DIRECTORY)
}

/** Runs `write` on a temporary location and renames the result, so that `destination` is complete or absent. */
export async function writeAtomically<Result>(
  fileSystem: FileSystem,
  destination: FileLocation,
  write: (temporaryLocation: FileLocation) => Promise<Result>,
): Promise<Result> {
  const temporaryLocation = createTemporaryLocation(/\.\w+$/.exec(destination.path)?.[0])
  try {
    const result = await write(temporaryLocation)
    await fileSystem.moveEntry(temporaryLocation, destination)
    return result
  } catch (error) {
    await fileSystem.deleteEntry(temporaryLocation)
    throw error
  }
}

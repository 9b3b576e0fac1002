import type { LocalPack } from '@/domain/library/packSamples'
import { PACK_MANIFEST_FILE_NAME, type PackManifest, packManifestSchema } from '@/domain/packManifest'
import { getPeaksPath, type SamplesById } from '@/domain/sample'

import { type FileLocation, type FileSystem, getChildLocation } from '../fileSystem'
import type { Services } from '../services'
import { writeAtomically } from '../temporaryFiles'
import { PackError } from './packError'
import { deletePackFiles, getPackDirectory, saveDownloadedPack } from './packRepository'
import { getArchiveLocation } from './partialArchive'
import { listZipEntries, readZipEntry, type ZipSource } from './zipReader'

/** A name without a path separator or a leading dot cannot refer to anything outside its directory. */
const ENTRY_NAME_PATTERN = /^[a-z0-9][a-z0-9.-]*$/i

type InstallServices = Pick<Services, 'fileSystem' | 'keyValueStore' | 'audioBackend'>

async function openArchive({ fileSystem, audioBackend }: InstallServices, file: FileLocation): Promise<ZipSource> {
  return {
    sizeBytes: (await fileSystem.getFileSize(file)) ?? 0,
    readBytes: (range) => fileSystem.readBytes(file, range),
    computeCrc32: audioBackend.computeCrc32,
  }
}

/** Returns the names of the extracted files. Holds one entry in memory at a time. */
async function extractEntries(
  fileSystem: FileSystem,
  archive: ZipSource,
  directory: FileLocation,
): Promise<Set<string>> {
  const entries = await listZipEntries(archive)
  const unsafeEntry = entries.find((entry) => !ENTRY_NAME_PATTERN.test(entry.name))
  if (unsafeEntry) throw new PackError('corrupt', `Zip entry name "${unsafeEntry.name}" is not a plain file name`)
  for (const entry of entries) {
    await fileSystem.writeBytes(getChildLocation(directory, entry.name), await readZipEntry(archive, entry))
  }
  return new Set(entries.map((entry) => entry.name))
}

function assertFileExtracted(fileNames: ReadonlySet<string>, fileName: string): void {
  if (!fileNames.has(fileName)) throw new PackError('corrupt', `The archive has no entry "${fileName}"`)
}

function parseManifest(text: string, packId: string): PackManifest {
  try {
    return packManifestSchema.refine(({ id }) => id === packId, `id must be "${packId}"`).parse(JSON.parse(text))
  } catch (error) {
    throw new PackError('corrupt', `${PACK_MANIFEST_FILE_NAME} is invalid: ${String(error)}`)
  }
}

function validateSamples(manifest: PackManifest, fileNames: ReadonlySet<string>, librarySamples: SamplesById): void {
  for (const { id, fileName } of manifest.samples) {
    assertFileExtracted(fileNames, fileName)
    assertFileExtracted(fileNames, getPeaksPath(fileName))
    const librarySample = librarySamples[id]
    if (librarySample !== undefined && librarySample.packId !== manifest.id) {
      throw new PackError('corrupt', `Sample id "${id}" is already used outside pack "${manifest.id}"`)
    }
  }
}

/** Verifies and extracts the downloaded archive of `packId`. On rejection no file or record of the pack exists. */
export async function installArchive(
  services: InstallServices,
  packId: string,
  librarySamples: SamplesById,
): Promise<LocalPack> {
  const { fileSystem, keyValueStore } = services
  const archive = await openArchive(services, getArchiveLocation(packId))
  // The directory exists if the app ended after an earlier extraction and before the record was written.
  await deletePackFiles(fileSystem, packId)
  const manifest = await writeAtomically(fileSystem, getPackDirectory(packId), async (directory) => {
    const fileNames = await extractEntries(fileSystem, archive, directory)
    assertFileExtracted(fileNames, PACK_MANIFEST_FILE_NAME)
    const manifestText = await fileSystem.readText(getChildLocation(directory, PACK_MANIFEST_FILE_NAME))
    const extractedManifest = parseManifest(manifestText, packId)
    validateSamples(extractedManifest, fileNames, librarySamples)
    return extractedManifest
  })
  const pack: LocalPack = { manifest, installation: 'installed', sizeBytes: archive.sizeBytes }
  try {
    await saveDownloadedPack(keyValueStore, pack)
  } catch (error) {
    await deletePackFiles(fileSystem, packId)
    throw error
  }
  return pack
}

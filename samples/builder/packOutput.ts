import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, rmSync, utimesSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { zipSync } from 'fflate'

import { PACK_MANIFEST_FILE_NAME, type PackIndexEntry, packIndexSchema, type PackManifest } from '@/domain/packManifest'

import { createManifest, type Pack } from './pack'

const INDEX_FILE_NAME = 'index.json'
/** A zip stores local time, so a date without a time zone gives the same bytes everywhere. */
const ARCHIVE_TIMESTAMP = '2020-01-01T12:00:00'
const CONTENT_HASH_LENGTH = 10

/** Writes the pack's files to `<outputDirectory>/<pack id>/`. */
export function writeBundledPack(pack: Pack, outputDirectory: string): PackManifest {
  const packDirectory = path.join(outputDirectory, pack.summary.id)
  mkdirSync(packDirectory, { recursive: true })
  for (const [fileName, bytes] of pack.samples.flatMap((sample) => sample.files)) {
    writeFileSync(path.join(packDirectory, fileName), bytes)
  }
  return createManifest(pack)
}

/** The archive's name contains a hash of its bytes, so that a cache cannot serve an outdated copy. */
function writePackArchive(pack: Pack, outputDirectory: string): PackIndexEntry {
  const files = {
    [PACK_MANIFEST_FILE_NAME]: Buffer.from(JSON.stringify(createManifest(pack))),
    ...Object.fromEntries(pack.samples.flatMap((sample) => sample.files)),
  }
  const archive = zipSync(files, { level: 0, mtime: ARCHIVE_TIMESTAMP })
  const contentHash = createHash('sha256').update(archive).digest('hex').slice(0, CONTENT_HASH_LENGTH)
  const remoteKey = `${pack.summary.id}-${contentHash}.zip`
  mkdirSync(outputDirectory, { recursive: true })
  const archivePath = path.join(outputDirectory, remoteKey)
  writeFileSync(archivePath, archive)
  // Servers derive the ETag from the modification time, and a changed ETag restarts every partial download.
  const modificationTime = new Date(`${ARCHIVE_TIMESTAMP}Z`)
  utimesSync(archivePath, modificationTime, modificationTime)
  return { ...pack.summary, sampleCount: pack.samples.length, sizeBytes: archive.length, remoteKey }
}

export function readPackIndex(serverDirectory: string): PackIndexEntry[] {
  const indexPath = path.join(serverDirectory, INDEX_FILE_NAME)
  return existsSync(indexPath) ? packIndexSchema.parse(JSON.parse(readFileSync(indexPath, 'utf8'))) : []
}

/** Adds the pack to a directory that the server hosts. It replaces an earlier build of the same pack. */
export function writeServerPack(pack: Pack, serverDirectory: string): PackIndexEntry {
  const entry = writePackArchive(pack, serverDirectory)
  const entriesById = new Map(readPackIndex(serverDirectory).map((existing) => [existing.id, existing]))
  const previousKey = entriesById.get(entry.id)?.remoteKey ?? entry.remoteKey
  entriesById.set(entry.id, entry)
  writeFileSync(path.join(serverDirectory, INDEX_FILE_NAME), JSON.stringify([...entriesById.values()]))
  if (previousKey !== entry.remoteKey) rmSync(path.join(serverDirectory, path.basename(previousKey)), { force: true })
  return entry
}

// Reads an uncompressed zip file one entry at a time. fflate needs the whole archive in memory to read its
// directory and exposes no CRCs.
import type { ByteRange } from '../fileSystem'
import { PackError } from './packError'

// The signature, fixed size and field offsets of each record type.
const END_RECORD = { signature: 0x06054b50, size: 22, entryCount: 10, directorySize: 12, directoryOffset: 16 }
const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  size: 46,
  method: 10,
  crc32: 16,
  dataSize: 20,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
}
const LOCAL_HEADER = { signature: 0x04034b50, size: 30, nameLength: 26, extraLength: 28 }
const METHOD_STORED = 0

export interface ZipSource {
  sizeBytes: number
  readBytes: (range: ByteRange) => Promise<Uint8Array>
  computeCrc32: (bytes: Uint8Array) => Promise<number>
}

interface ZipEntry {
  /** Decoded as Latin-1. */
  name: string
  sizeBytes: number
  crc32: number
  localHeaderOffset: number
}

async function readRange(source: ZipSource, offset: number, length: number): Promise<Uint8Array> {
  if (offset < 0 || offset + length > source.sizeBytes) {
    throw new PackError('corrupt', `${length} bytes at offset ${offset} exceed the zip size ${source.sizeBytes}`)
  }
  return length === 0 ? new Uint8Array() : source.readBytes({ offset, length })
}

function viewRecord(bytes: Uint8Array, { signature, size }: { signature: number; size: number }): DataView {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  if (bytes.length < size || view.getUint32(0, true) !== signature) {
    throw new PackError('corrupt', `Expected a zip record with signature 0x${signature.toString(16)}`)
  }
  return view
}

function parseDirectoryHeader(bytes: Uint8Array): { entry: ZipEntry; headerSize: number } {
  const header = viewRecord(bytes, DIRECTORY_HEADER)
  const nameEnd = DIRECTORY_HEADER.size + header.getUint16(DIRECTORY_HEADER.nameLength, true)
  const name = String.fromCharCode(...bytes.subarray(DIRECTORY_HEADER.size, nameEnd))
  const method = header.getUint16(DIRECTORY_HEADER.method, true)
  if (method !== METHOD_STORED) {
    throw new PackError('corrupt', `Zip entry "${name}" must be uncompressed, received method ${method}`)
  }
  const entry = {
    name,
    sizeBytes: header.getUint32(DIRECTORY_HEADER.dataSize, true),
    crc32: header.getUint32(DIRECTORY_HEADER.crc32, true),
    localHeaderOffset: header.getUint32(DIRECTORY_HEADER.localHeaderOffset, true),
  }
  const extraLength = header.getUint16(DIRECTORY_HEADER.extraLength, true)
  return { entry, headerSize: nameEnd + extraLength + header.getUint16(DIRECTORY_HEADER.commentLength, true) }
}

/** Supports neither an archive comment nor Zip64. */
export async function listZipEntries(source: ZipSource): Promise<ZipEntry[]> {
  const endRecord = viewRecord(await readRange(source, source.sizeBytes - END_RECORD.size, END_RECORD.size), END_RECORD)
  const entryCount = endRecord.getUint16(END_RECORD.entryCount, true)
  const directoryOffset = endRecord.getUint32(END_RECORD.directoryOffset, true)
  let directory = await readRange(source, directoryOffset, endRecord.getUint32(END_RECORD.directorySize, true))
  const entries: ZipEntry[] = []
  while (entries.length < entryCount) {
    const { entry, headerSize } = parseDirectoryHeader(directory)
    entries.push(entry)
    directory = directory.subarray(headerSize)
  }
  return entries
}

/** Rejects if the data does not match the entry's CRC-32. */
export async function readZipEntry(source: ZipSource, entry: ZipEntry): Promise<Uint8Array> {
  const header = viewRecord(await readRange(source, entry.localHeaderOffset, LOCAL_HEADER.size), LOCAL_HEADER)
  const headerSize =
    LOCAL_HEADER.size +
    header.getUint16(LOCAL_HEADER.nameLength, true) +
    header.getUint16(LOCAL_HEADER.extraLength, true)
  const bytes = await readRange(source, entry.localHeaderOffset + headerSize, entry.sizeBytes)
  const crc32 = await source.computeCrc32(bytes)
  if (crc32 !== entry.crc32) {
    throw new PackError('corrupt', `CRC-32 of zip entry "${entry.name}" is ${crc32}, expected ${entry.crc32}`)
  }
  return bytes
}

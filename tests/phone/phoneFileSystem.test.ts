import { readFileSync } from 'node:fs'

import { mockPlatform } from './mocks/nativeLibraries'

const FILE = { root: 'documents', path: 'parent/child/file.bin' }
const OTHER_FILE = { root: 'cache', path: 'other/file.bin' }
const HELP_ASSET = { root: 'help', path: 'exporting.md' }
const HELP_TEXT = readFileSync('src/resources/help/exporting.md', 'utf8')

describe.each(['ios', 'android'])('on %s', (platform) => {
  let fileSystem

  beforeEach(async () => {
    mockPlatform(platform)
    fileSystem = require('@/platform/phoneFileSystem').phoneFileSystem
    await fileSystem.writeBytes(FILE, Uint8Array.of(0, 1, 254, 255))
  })

  test('reads the bytes that were written and appended', async () => {
    await fileSystem.appendBytes(FILE, Uint8Array.of(7))

    expect(await fileSystem.readBytes(FILE)).toEqual(Uint8Array.of(0, 1, 254, 255, 7))
  })

  test.each([
    { offset: 1, length: 2, expected: [1, 254] },
    { offset: 3, length: 9, expected: [255] },
    { offset: 1, length: 0, expected: [] },
    { offset: 4, length: 2, expected: [] },
  ])('reads $length bytes at offset $offset of 4 as $expected', async ({ expected, ...range }) => {
    expect([...(await fileSystem.readBytes(FILE, range))]).toEqual(expected)
  })

  test('reads a text asset', async () => {
    expect(await fileSystem.readText(HELP_ASSET)).toBe(HELP_TEXT)
  })

  test('gives each concurrent caller the path of a complete asset', async () => {
    const paths = await Promise.all([fileSystem.getReadablePath(HELP_ASSET), fileSystem.getReadablePath(HELP_ASSET)])

    expect(paths.map((path) => readFileSync(path, 'utf8'))).toEqual([HELP_TEXT, HELP_TEXT])
  })

  test('gives the path of an asset again after the cache was cleared', async () => {
    await fileSystem.getReadablePath(HELP_ASSET)
    await fileSystem.deleteEntry({ root: 'cache', path: '' })

    expect(readFileSync(await fileSystem.getReadablePath(HELP_ASSET), 'utf8')).toBe(HELP_TEXT)
  })

  test('copies over an existing file', async () => {
    await fileSystem.copyFile(HELP_ASSET, FILE)

    expect(await fileSystem.readText(FILE)).toBe(HELP_TEXT)
  })

  test('moves a file into a directory that does not exist', async () => {
    await fileSystem.moveEntry(FILE, OTHER_FILE)

    expect([await fileSystem.getFileSize(FILE), await fileSystem.getFileSize(OTHER_FILE)]).toEqual([null, 4])
  })

  test('rejects a move onto an existing file', async () => {
    await fileSystem.writeBytes(OTHER_FILE, Uint8Array.of(9))

    await expect(fileSystem.moveEntry(FILE, OTHER_FILE)).rejects.toThrow('EEXIST')
  })

  test('resolves the deletion of an entry that does not exist', async () => {
    await expect(fileSystem.deleteEntry(OTHER_FILE)).resolves.toBeUndefined()
  })

  test('lists a subdirectory with a size of 0', async () => {
    const entries = await fileSystem.listDirectory({ root: 'documents', path: 'parent' })

    expect(entries).toEqual([{ name: 'child', isDirectory: true, sizeBytes: 0 }])
  })

  test('lists a directory that does not exist as empty', async () => {
    expect(await fileSystem.listDirectory({ root: 'documents', path: 'absent' })).toEqual([])
  })
})

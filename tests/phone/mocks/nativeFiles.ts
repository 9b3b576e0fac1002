// react-native-fs on a temporary directory, with the differences between its iOS and Android implementations.
import { existsSync, mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs'
import fs from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { ASSET_DIRECTORIES } from '../../../dev/assetDirectories'

const deviceDirectories = []

export function deleteDeviceDirectories() {
  deviceDirectories.splice(0).forEach((directory) => rmSync(directory, { recursive: true }))
}

/** Both native projects package each asset directory under its own name. */
function createDeviceDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'trunkline-phone-'))
  deviceDirectories.push(directory)
  mkdirSync(`${directory}/bundle`)
  for (const assetDirectory of Object.values(ASSET_DIRECTORIES)) {
    symlinkSync(path.resolve(assetDirectory), `${directory}/bundle/${path.basename(assetDirectory)}`)
  }
  return directory
}

async function readRange(filePath, length, position) {
  return (await fs.readFile(filePath)).subarray(position, position + length).toString('base64')
}

function assertAbsent(filePath) {
  if (existsSync(filePath)) throw new Error(`${filePath} already exists`)
}

function createIosFunctions(bundleDirectory) {
  return {
    MainBundlePath: bundleDirectory,
    read: (filePath, length, position) => readRange(filePath, length > 0 ? length : Infinity, position),
    copyFile: (source, destination) => fs.copyFile(source, destination, fs.constants.COPYFILE_EXCL),
    moveFile: async (source, destination) => {
      assertAbsent(destination)
      await fs.rename(source, destination)
    },
  }
}

function createAndroidFunctions(bundleDirectory) {
  return {
    read: async (filePath, length, position) => {
      if (position >= (await fs.stat(filePath)).size) throw new Error(`position ${position} is at the end of the file`)
      return readRange(filePath, length, position)
    },
    copyFile: (source, destination) => fs.copyFile(source, new URL(`file://${destination}`)),
    moveFile: fs.rename,
    readFileAssets: (assetPath, encoding) => fs.readFile(`${bundleDirectory}/${assetPath}`, encoding),
    copyFileAssets: (assetPath, destination) => fs.copyFile(`${bundleDirectory}/${assetPath}`, destination),
  }
}

async function readDirectory(directory) {
  const names = await fs.readdir(directory)
  return Promise.all(names.map(async (name) => Object.assign(await fs.stat(`${directory}/${name}`), { name })))
}

export function createNativeFilesMock(platform) {
  const directory = createDeviceDirectory()
  const createPlatformFunctions = platform === 'ios' ? createIosFunctions : createAndroidFunctions
  return {
    DocumentDirectoryPath: `${directory}/documents`,
    CachesDirectoryPath: `${directory}/cache`,
    exists: async (entryPath) => existsSync(entryPath),
    stat: fs.stat,
    mkdir: (entryPath) => fs.mkdir(entryPath, { recursive: true }),
    unlink: (entryPath) => fs.rm(entryPath, { recursive: true }),
    readDir: readDirectory,
    readFile: fs.readFile,
    writeFile: fs.writeFile,
    appendFile: fs.appendFile,
    getFSInfo: async () => ({ freeSpace: 20 * 1024 ** 3 }),
    ...createPlatformFunctions(`${directory}/bundle`),
  }
}

export const base64Mock = {
  fromByteArray: (bytes) => Buffer.from(bytes).toString('base64'),
  toByteArray: (text) => new Uint8Array(Buffer.from(text, 'base64')),
}

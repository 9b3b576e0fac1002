import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs'
import path from 'node:path'

const HASH_FILE_NAME = '.input-hash'

interface CachedBuild {
  /** Names the output in progress messages. */
  name: string
  /** Files and directories, relative to the repository. Tests inside a directory are ignored. */
  inputPaths: readonly string[]
  outputDirectory: string
  runBuild: () => Promise<void> | void
}

function listFiles(inputPath: string): string[] {
  if (!statSync(inputPath).isDirectory()) return [inputPath]
  const names = readdirSync(inputPath).filter((name) => !name.includes('.test.'))
  return names.sort().flatMap((name) => listFiles(path.join(inputPath, name)))
}

function hashInputs(inputPaths: readonly string[]): string {
  const hash = createHash('sha256')
  for (const filePath of inputPaths.flatMap(listFiles)) hash.update(filePath).update(readFileSync(filePath))
  return hash.digest('hex')
}

/** Calls `runBuild` unless `outputDirectory` holds a complete build of the same inputs. */
export async function buildIfStale({ name, inputPaths, outputDirectory, runBuild }: CachedBuild): Promise<void> {
  const hashPath = path.join(outputDirectory, HASH_FILE_NAME)
  const inputHash = hashInputs(inputPaths)
  if (existsSync(hashPath) && readFileSync(hashPath, 'utf8') === inputHash) return

  // Progress goes to stderr, because stdout carries the result of `npm run bench`.
  console.error(`Building ${name}…`)
  const startTimeMs = performance.now()
  rmSync(hashPath, { force: true })
  mkdirSync(outputDirectory, { recursive: true })
  await runBuild()
  writeFileSync(hashPath, inputHash)
  console.error(`Built ${name} in ${((performance.now() - startTimeMs) / 1000).toFixed(1)} s`)
}

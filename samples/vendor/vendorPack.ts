import { createHash } from 'node:crypto'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

import { MAX_IMPORT_DURATION_MS, MIN_TRIMMED_DURATION_MS } from '@/config/limits'
import { createUniqueName, normalizeName, truncateName } from '@/domain/name'
import type { PackSummary } from '@/domain/packManifest'
import { convertFramesToMs } from '@/domain/time'

import { decodeWav } from '../builder/decodeWav'
import { createSlug, type EncodedSample, encodeSample, type Pack, type SampleAudio } from '../builder/pack'
import { getFrameCount, measurePeak, normalizeSound } from '../dsp/signal'
import { BUNDLED_PACKS, SERVER_PACKS } from '../packs/packs'
import { describeFile } from './describeFile'

interface VendorOptions {
  /** Defaults to the directory's name. It determines the pack's id. */
  title?: string
  description?: string
}

const MAX_SLUG_LENGTH = 40
/** Hidden files, and the metadata that macOS adds to archives and to foreign file systems. */
const IGNORED_PATH_PATTERN = /(^|\/)(\.|__MACOSX\/)/

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 8)
}

function isDirectory(filePath: string): boolean {
  return statSync(filePath, { throwIfNoEntry: false })?.isDirectory() ?? false
}

function listWavPaths(directory: string): string[] {
  if (!isDirectory(directory)) throw new Error(`"${directory}" is not a directory`)
  const relativePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((relativePath) => relativePath.replaceAll(path.sep, '/'))
    .filter((relativePath) => /\.wave?$/i.test(relativePath) && !IGNORED_PATH_PATTERN.test(relativePath))
    .filter((relativePath) => !isDirectory(path.join(directory, relativePath)))
  if (relativePaths.length === 0) throw new Error(`"${directory}" contains no WAV files`)
  return relativePaths.sort()
}

function createSummary(directory: string, options: VendorOptions): PackSummary {
  const title = normalizeName(options.title ?? path.basename(path.resolve(directory))).normalize()
  if (title === '') throw new Error('--title must not be empty')
  const id = createSlug(title) || `pack-${hashText(title)}`
  if ([...BUNDLED_PACKS, ...SERVER_PACKS].some((pack) => pack.summary.id === id)) {
    throw new Error(`The pack id "${id}" belongs to a built-in pack; pass another --title`)
  }
  const hue = Number.parseInt(hashText(id), 16) % 360
  return { id, title, description: options.description ?? '', artwork: { motif: 'waves', hue } }
}

/** Keeps the vendor's level and length. Only float audio that exceeds full scale is attenuated. */
function convertFile(bytes: Uint8Array, relativePath: string, usedNames: readonly string[]): SampleAudio {
  const sound = decodeWav(bytes)
  const durationMs = convertFramesToMs(getFrameCount(sound))
  if (durationMs < MIN_TRIMMED_DURATION_MS || durationMs > MAX_IMPORT_DURATION_MS) {
    const range = `[${MIN_TRIMMED_DURATION_MS}, ${MAX_IMPORT_DURATION_MS}]`
    throw new RangeError(`The duration must be in ${range} ms, received ${Math.floor(durationMs)} ms`)
  }
  const name = truncateName(normalizeName(path.posix.parse(relativePath).name.replaceAll('_', ' '))) || 'Sample'
  return {
    ...describeFile(relativePath, durationMs),
    name: createUniqueName(name, usedNames),
    // The hash keeps the id unique, and unchanged when the vendor adds other files.
    slug: createSlug(`${name.slice(0, MAX_SLUG_LENGTH)} ${hashText(relativePath)}`),
    sound: measurePeak(sound) > 1 ? normalizeSound(sound) : sound,
  }
}

/** Converts every WAV file under `directory`. Throws one error that names each file that cannot be converted. */
export function readVendorPack(directory: string, options: VendorOptions = {}): Pack {
  const relativePaths = listWavPaths(directory)
  const summary = createSummary(directory, options)
  const samples: EncodedSample[] = []
  const failures: string[] = []
  for (const relativePath of relativePaths) {
    try {
      const usedNames = samples.map((sample) => sample.record.name)
      const audio = convertFile(readFileSync(path.join(directory, relativePath)), relativePath.normalize(), usedNames)
      samples.push(encodeSample(summary.id, audio))
    } catch (error) {
      failures.push(`  ${relativePath}: ${error instanceof Error ? error.message : String(error)}`)
    }
  }
  if (failures.length > 0) throw new Error(['No pack was written. Fix or remove these files:', ...failures].join('\n'))
  return { summary, samples }
}

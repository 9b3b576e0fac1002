import { rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { BUNDLED_CATALOG_FILE_NAME, BUNDLED_PACK_INDEX_FILE_NAME } from '@/domain/packManifest'

import { buildIfStale } from '../../scripts/buildCache'
import type { PackRecipe } from '../packs/packRecipe'
import { BUNDLED_PACKS, SERVER_PACKS } from '../packs/packs'
import { loadRecordings, SONIC_PI_DIRECTORY, TR_808_DIRECTORY } from '../voices/recordings'
import type { Pack } from './pack'
import { writeBundledPack, writeServerPack } from './packOutput'
import { renderPack } from './renderPack'

const OUTPUT_DIRECTORY = 'build/samples'
export const BUNDLED_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'bundled')
export const SERVER_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'packs')

const INPUT_PATHS = [
  ...['builder', 'dsp', 'loops', 'packs', 'voices'].map((name) => `samples/${name}`),
  ...['decibels', 'packManifest', 'sample', 'time'].map((name) => `src/domain/${name}.ts`),
  ...[TR_808_DIRECTORY, SONIC_PI_DIRECTORY].map((directory) => `${directory}/package.json`),
]

async function buildLibrary(): Promise<void> {
  rmSync(BUNDLED_DIRECTORY, { recursive: true, force: true })
  const recordings = await loadRecordings()
  const recipes = [...BUNDLED_PACKS, ...SERVER_PACKS]
  const renderWithProgress = (recipe: PackRecipe): Pack => {
    console.error(`  ${recipes.indexOf(recipe) + 1}/${recipes.length} ${recipe.summary.title}`)
    return renderPack(recipe, recordings)
  }
  const catalog = BUNDLED_PACKS.map((recipe) => writeBundledPack(renderWithProgress(recipe), BUNDLED_DIRECTORY))
  const index = SERVER_PACKS.map((recipe) => writeServerPack(renderWithProgress(recipe), SERVER_DIRECTORY))
  writeFileSync(path.join(BUNDLED_DIRECTORY, BUNDLED_CATALOG_FILE_NAME), JSON.stringify(catalog))
  writeFileSync(path.join(BUNDLED_DIRECTORY, BUNDLED_PACK_INDEX_FILE_NAME), JSON.stringify(index))
}

export function buildLibraryIfStale(): Promise<void> {
  return buildIfStale({
    name: 'the sample library',
    inputPaths: INPUT_PATHS,
    outputDirectory: OUTPUT_DIRECTORY,
    runBuild: buildLibrary,
  })
}

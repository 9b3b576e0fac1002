import { mkdirSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { BUNDLED_CATALOG_FILE_NAME } from '@/domain/packManifest'

import { buildIfStale } from '../scripts/buildCache'
import type { Pack } from './builder/pack'
import { PACK_INDEX_FILE_NAME, writeBundledPack, writePackArchive } from './builder/packOutput'
import { renderPack } from './builder/renderPack'
import type { PackRecipe } from './packs/packRecipe'
import { BUNDLED_PACKS, SERVER_PACKS } from './packs/packs'
import { loadRecordings, SONIC_PI_DIRECTORY, TR_808_DIRECTORY } from './recordings'

const OUTPUT_DIRECTORY = 'build/samples'
const BUNDLED_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'bundled')
const SERVER_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'packs')
/** The app lists the server's packs from this copy of the index until it has a connection. */
const BUNDLED_PACK_INDEX_FILE_NAME = 'pack-index.json'

async function buildLibrary(): Promise<void> {
  for (const directory of [BUNDLED_DIRECTORY, SERVER_DIRECTORY]) {
    rmSync(directory, { recursive: true, force: true })
    mkdirSync(directory)
  }
  const recordings = await loadRecordings()
  const recipes = [...BUNDLED_PACKS, ...SERVER_PACKS]
  const renderWithProgress = (recipe: PackRecipe): Pack => {
    console.error(`  ${recipes.indexOf(recipe) + 1}/${recipes.length} ${recipe.summary.title}`)
    return renderPack(recipe, recordings)
  }
  const catalog = BUNDLED_PACKS.map((recipe) => writeBundledPack(renderWithProgress(recipe), BUNDLED_DIRECTORY))
  const index = SERVER_PACKS.map((recipe) => writePackArchive(renderWithProgress(recipe), SERVER_DIRECTORY))
  writeFileSync(path.join(BUNDLED_DIRECTORY, BUNDLED_CATALOG_FILE_NAME), JSON.stringify(catalog))
  writeFileSync(path.join(BUNDLED_DIRECTORY, BUNDLED_PACK_INDEX_FILE_NAME), JSON.stringify(index))
  writeFileSync(path.join(SERVER_DIRECTORY, PACK_INDEX_FILE_NAME), JSON.stringify(index))
}

void buildIfStale({
  name: 'the sample library',
  inputPaths: ['samples', path.join(TR_808_DIRECTORY, 'package.json'), path.join(SONIC_PI_DIRECTORY, 'package.json')],
  outputDirectory: OUTPUT_DIRECTORY,
  runBuild: buildLibrary,
})

import { readFile } from 'node:fs/promises'

import { buildThreeTrackProject } from '../exports'
import { getButton, tapButton } from './actions'
import { expect, seedProjects } from './fixtures'

export async function openExportScreen(page, topScreen, project = buildThreeTrackProject()) {
  await seedProjects(page, [project])
  await tapButton(topScreen, `More for ${project.name}`)
  await tapButton(topScreen, 'Export and share')
}

export async function exportSong(topScreen, buttonName = 'Export song') {
  await tapButton(topScreen, buttonName)
  await expect(getButton(topScreen, 'Share now')).toBeVisible({ timeout: 60_000 })
}

/** Taps a button that shares `fileCount` files, which the preview turns into downloads, and returns them. */
export async function receiveSharedFiles(scope, buttonName, fileCount = 1) {
  const downloads = []
  scope.page().on('download', (download) => downloads.push(download))
  await tapButton(scope, buttonName)
  await expect.poll(() => downloads.length).toBe(fileCount)
  return Promise.all(
    downloads.map(async (download) => ({
      fileName: download.suggestedFilename(),
      bytes: await readFile(await download.path()),
    })),
  )
}

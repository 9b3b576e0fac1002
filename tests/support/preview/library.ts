import { getBundledSample } from '../bundledSamples'
import { getButton, tapButton } from './actions'
import { expect, seedStorage } from './fixtures'
import { getPoint } from './touch'

export function searchSounds(topScreen, query) {
  return topScreen.getByRole('textbox', { name: 'Search sounds' }).fill(query)
}

/** Adds a sound from the open browser. It searches first, because rows outside the view are not mounted. */
export async function addSound(topScreen, name) {
  await searchSounds(topScreen, name)
  await tapButton(topScreen, `Add ${name}`)
}

/** Holds a sound of the browser sheet until the sheet retracts. The finger stays down. */
export async function liftSound(topScreen, touch, name) {
  await touch.pressAt(await getPoint(getButton(topScreen, `Play ${name}`)))
  await expect(topScreen.getByRole('dialog')).not.toBeInViewport()
}

/** Stores each entry as an imported copy of the bundled sample named `copyOf`, and restarts the app. */
export async function seedUserSamples(page, entries) {
  const textsByKey = {}
  for (const { copyOf, ...fields } of entries) {
    const original = getBundledSample(copyOf)
    const filePath = `samples/${fields.id}.wav`
    for (const suffix of ['', '.peaks']) {
      await page.evaluate(
        (locations) => window.previewApp.services.fileSystem.copyFile(...locations),
        [
          { root: 'bundledSamples', path: original.filePath + suffix },
          { root: 'documents', path: filePath + suffix },
        ],
      )
    }
    const sample = { ...original, source: 'imported', packId: null, fileRoot: 'documents', filePath, ...fields }
    textsByKey[`sample/${sample.id}`] = JSON.stringify({ ...sample, formatVersion: 1, createdAt: new Date() })
  }
  await seedStorage(page, textsByKey)
}

export function openTab(topScreen, name) {
  return topScreen.getByRole('tab', { name }).tap()
}

export async function scrollSoundsToEnd(topScreen) {
  await topScreen.getByRole('radio', { name: 'All' }).hover()
  await topScreen.page().mouse.wheel(0, 1_000_000)
}

import { fetchPackIndex } from '@/services/packs/packClient'
import { loadPackIndex, savePackIndex } from '@/services/packs/packRepository'

import type { App } from '../app'

/** A build without a pack server lists no packs to download. */
export async function restorePackIndex(app: App): Promise<void> {
  if (app.services.packServerUrl !== null) app.stores.packs.setState({ index: await loadPackIndex(app.services) })
}

/** Keeps the last known index if the request fails. */
export async function refreshPackIndex(app: App): Promise<void> {
  const { packServerUrl, keyValueStore, logError } = app.services
  if (packServerUrl === null) return
  try {
    const index = await fetchPackIndex(packServerUrl)
    app.stores.packs.setState({ index })
    await savePackIndex(keyValueStore, index)
  } catch (error) {
    logError(error)
  }
}

import { indexSamplesById, listPackSamples } from '@/domain/library/packSamples'
import { loadFavoriteIds, loadUserSamples } from '@/services/library/sampleRepository'
import { loadDownloadedPacks, loadIncludedPacks } from '@/services/packs/packRepository'

import type { App } from '../app'
import { pauseDownloadsWhenOffline, restorePackDownloads } from '../packs/packDownloads'
import { restorePackIndex } from '../packs/packIndex'
import { deleteOrphanedLibraryFiles } from './orphanedFiles'

/** Loads the records of all samples. Reads no audio or peaks. */
export async function restoreLibrary(app: App): Promise<void> {
  const { fileSystem, keyValueStore, logError } = app.services
  app.stores.library.setState({ status: 'loading' })
  try {
    const [includedPacks, downloadedPacks, userSamples, favoriteIds] = await Promise.all([
      loadIncludedPacks(fileSystem),
      loadDownloadedPacks(app.services),
      loadUserSamples(keyValueStore),
      loadFavoriteIds(keyValueStore),
    ])
    // An update of the app can include a pack that was downloaded before.
    const includedIds = new Set(includedPacks.map((pack) => pack.manifest.id))
    const localPacks = [...includedPacks, ...downloadedPacks.filter((pack) => !includedIds.has(pack.manifest.id))]
    app.stores.packs.setState({ localPacks })
    app.stores.library.setState({
      status: 'ready',
      samples: indexSamplesById([...localPacks.flatMap(listPackSamples), ...userSamples.documents]),
      unreadableSamples: userSamples.unreadableDocuments,
      favoriteIds,
    })
  } catch (error) {
    logError(error)
    app.stores.library.setState({ status: 'failed' })
  }
}

export async function initializeLibrary(app: App): Promise<void> {
  pauseDownloadsWhenOffline(app)
  await restoreLibrary(app)
  await Promise.all([restorePackIndex(app), restorePackDownloads(app), deleteOrphanedLibraryFiles(app)])
}

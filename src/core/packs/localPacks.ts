import { listPackSamples, type LocalPack } from '@/domain/library/packSamples'
import { packsText } from '@/lang/packs'
import { deletePackFiles } from '@/services/packs/packRepository'

import type { App } from '../app'
import { listProjectNamesUsingSamples, putSamples } from '../library/samples'
import { stopAudition } from '../playback/audition'
import { reportFailure } from '../toast'

function findLocalPack(app: App, packId: string): LocalPack | undefined {
  return app.stores.packs.getState().localPacks.find((pack) => pack.manifest.id === packId)
}

export function isPackInstalled(app: App, packId: string): boolean {
  return findLocalPack(app, packId)?.installation === 'installed'
}

/** Inserts or replaces `pack` and its samples in the stores. */
export function putLocalPack(app: App, pack: LocalPack): void {
  putSamples(app, listPackSamples(pack))
  app.stores.packs.setState((state) => ({
    localPacks: [...state.localPacks.filter(({ manifest }) => manifest.id !== pack.manifest.id), pack],
  }))
}

export function listProjectNamesUsingPack(app: App, packId: string): string[] {
  const sampleIds = findLocalPack(app, packId)?.manifest.samples.map((sample) => sample.id) ?? []
  return listProjectNamesUsingSamples(app, sampleIds)
}

/** Deletes a downloaded pack's files. Its samples stay in the library with `downloaded: false`. */
export async function removePack(app: App, packId: string): Promise<void> {
  const pack = findLocalPack(app, packId)
  if (pack?.installation !== 'installed') return
  stopAudition(app)
  try {
    await deletePackFiles(app.services.fileSystem, packId)
    putLocalPack(app, { ...pack, installation: 'removed' })
  } catch (error) {
    reportFailure(app, error, packsText.removeFailed)
  }
}

import type { PackIndexEntry, PackSummary } from '../packManifest'
import type { LocalPack } from './packSamples'

/** `interrupted` covers a pause, a lost network and a restart of the app. */
export type PackFailureReason = 'interrupted' | 'connection' | 'server' | 'corrupt' | 'storage'

/** `progress` is the received fraction of the archive. */
export type PackDownload =
  | { state: 'downloading'; progress: number }
  | { state: 'installing' }
  | { state: 'failed'; progress: number; reason: PackFailureReason }

type PackStatus = { state: 'included' } | { state: 'ready' } | { state: 'remote' } | PackDownload

export interface SamplePack extends PackSummary {
  sampleCount: number
  /** Size of the archive, or 0 for an included pack. */
  sizeBytes: number
  status: PackStatus
}

const STATES_BY_INSTALLATION = { included: 'included', installed: 'ready', removed: 'remote' } as const

export function isPackPlayable({ status }: SamplePack): boolean {
  return status.state === 'included' || status.state === 'ready'
}

/** Returns the received fraction of the archive, or null if no download is running or failed. */
export function getDownloadProgress(status: PackStatus | undefined): number | null {
  if (status?.state === 'installing') return 1
  return status?.state === 'downloading' || status?.state === 'failed' ? status.progress : null
}

function describeLocalPack({ manifest, installation, sizeBytes }: LocalPack): SamplePack {
  const { id, title, description, artwork, samples } = manifest
  const status = { state: STATES_BY_INSTALLATION[installation] }
  return { id, title, description, artwork, sampleCount: samples.length, sizeBytes, status }
}

/** Returns the included packs, then those of `index`, then any downloaded pack that the server no longer lists. */
export function listSamplePacks(
  localPacks: readonly LocalPack[],
  index: readonly PackIndexEntry[],
  downloads: Readonly<Record<string, PackDownload>>,
): SamplePack[] {
  const describedPacks = localPacks.map(describeLocalPack)
  const includedPacks = describedPacks.filter((pack) => pack.status.state === 'included')
  // A Map keeps the position of a key whose value is replaced, so a download does not move its pack.
  const packsById = new Map(includedPacks.map((pack) => [pack.id, pack]))
  for (const entry of index) packsById.set(entry.id, { ...entry, status: { state: 'remote' } })
  for (const pack of describedPacks) {
    if (isPackPlayable(pack) || !packsById.has(pack.id)) packsById.set(pack.id, pack)
  }
  return [...packsById.values()].map((pack) => ({ ...pack, status: downloads[pack.id] ?? pack.status }))
}

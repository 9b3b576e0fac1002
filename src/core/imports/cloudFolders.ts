import { hasAudioExtension } from '@/domain/importRules'
import type { CloudEntry, CloudFiles } from '@/services/accounts/cloudFiles'

import type { App } from '../app'
import { runAccountRequest } from '../connections/connections'

const SORTED_DIGIT_COUNT = 12

/** Orders "Kick 2" before "Kick 10". `Intl.Collator` would call native code for every comparison on Hermes. */
function getSortKey({ kind, name }: CloudEntry): string {
  const paddedName = name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(SORTED_DIGIT_COUNT, '0'))
  return `${kind === 'folder' ? 0 : 1}${paddedName}`
}

/** Returns the subfolders and then the audio files, each sorted by name. */
export async function listCloudFolder(
  app: App,
  cloudFiles: CloudFiles,
  folderId: string | null,
): Promise<CloudEntry[]> {
  const entries = await runAccountRequest(app, 'cloudFiles', () => cloudFiles.listFolder(folderId))
  return entries
    .filter((entry) => entry.kind === 'folder' || hasAudioExtension(entry.name))
    .map((entry) => ({ entry, sortKey: getSortKey(entry) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ entry }) => entry)
}

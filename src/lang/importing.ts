import type { ImportRefusalReason } from '@/domain/importRules'

import { formatCount } from './format'

const refusals: Record<ImportRefusalReason, string> = {
  tooLarge: 'Too big: the limit is 50 MB',
  tooLong: 'Too long: the limit is 5 minutes',
  tooShort: 'This sound is too short: it needs at least 10 ms',
  unsupported: 'Unsupported file',
}

export const importText = {
  title: 'Import',
  getSource: (service: string): string => `From ${service}`,
  refusals,
  unavailableTitle: 'Import is unavailable',
  unavailableMessage:
    "This version of Trunkline can't connect to cloud storage. You can still record your own sounds in the synth.",
  connectTitle: 'Bring in your own sounds',
  getConnectMessage: (service: string): string =>
    `Connect ${service} to import WAV, AIFF, MP3 and M4A files. Trunkline never changes anything there.`,
  expiredTitle: 'Sign in again',
  offlineTitle: "You're offline",
  offlineMessage: "Importing needs a connection. Your files show up here once you're back online.",
  listFailedTitle: "Couldn't open this folder",
  listFailedMessage: 'Something went wrong. Try again.',
  emptyTitle: 'No sounds here',
  emptyMessage: 'This folder has no WAV, AIFF, MP3 or M4A files. Add some or look in another folder.',
  refresh: 'Refresh',
  selectAll: 'Select all',
  deselectAll: 'Deselect all',
  clearSelection: 'Clear selection',
  getFileCount: (fileCount: number): string => formatCount(fileCount, 'sound'),
  getFolderCount: (folderCount: number): string => formatCount(folderCount, 'folder'),
  getImportLabel: (fileCount: number): string => `Import ${formatCount(fileCount, 'sound')}`,
  queued: 'Waiting',
  converting: 'Converting…',
  getDownloading: (percent: string): string => `Downloading… ${percent}`,
  getRunningTitle: (fileNumber: number, fileCount: number): string => `Importing ${fileNumber} of ${fileCount}`,
  runningHint: 'You can go back to your song. Importing carries on.',
  getSummary: (importedCount: number, fileCount: number): string =>
    importedCount === fileCount
      ? `${formatCount(importedCount, 'sound')} imported`
      : `${importedCount} of ${formatCount(fileCount, 'sound')} imported`,
  importedHint: 'Find your sounds in the Library under Imported. Tap Edit if a tempo looks wrong.',
  nothingImportedHint: 'Each file below says what went wrong.',
  edit: 'Edit',
  getEditLabel: (name: string): string => `Edit ${name}`,
  getRetryLabel: (fileCount: number): string => `Retry ${formatCount(fileCount, 'sound')}`,
  reconnectAndRetry: 'Reconnect and retry',
  showResults: 'Show',
  importMore: 'Import more',
}

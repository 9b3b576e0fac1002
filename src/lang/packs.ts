import type { PackFailureReason, SamplePack } from '@/domain/library/samplePack'

import { formatBytes, formatCount, formatPercent, joinDetails } from './format'
import { formatSongNames } from './library'

const failureMessages: Record<PackFailureReason, string> = {
  interrupted: 'The download carries on from where it stopped.',
  connection: 'The download stopped. Check your connection and retry.',
  server: "The pack isn't available right now. Try again later.",
  corrupt: 'The pack arrived damaged, so nothing was installed.',
  storage: 'Not enough space for this pack. Free some and retry.',
}

export const packsText = {
  packs: 'Packs',
  allPacks: 'All packs',
  download: 'Download',
  pause: 'Pause',
  resume: 'Resume',
  installing: 'Installing…',
  offline: 'Download needs a connection',
  cancelDownload: 'Cancel download',
  onDevice: 'Downloaded and ready to use',
  notOnDevice: 'Not on this phone',
  remove: 'Remove',
  removePack: 'Remove pack',
  removeFailed: "Couldn't remove the pack. Try again.",
  failureMessages,
  getActionLabel: (action: string, title: string): string => `${action} ${title}`,
  getOpenLabel: (title: string): string => `Open ${title}`,
  getProgressLabel: (title: string): string => `Download of ${title}`,
  getReadyMessage: (title: string): string => `${title} is ready to use`,
  getRemoveTitle: (title: string): string => `Remove “${title}”?`,
  getRemoveMessage: (sizeBytes: number, songNames: readonly string[]): string => {
    const freedText = `This frees ${formatBytes(sizeBytes)}.`
    if (songNames.length === 0) return `${freedText} You can download the pack again at any time.`
    return `${freedText} Its clips stay in ${formatSongNames(songNames)}, silent until you download the pack again.`
  },
}

export function describePackContents({ sampleCount, sizeBytes }: SamplePack): string {
  return joinDetails(formatCount(sampleCount, 'sound'), sizeBytes > 0 ? formatBytes(sizeBytes) : null)
}

export function describePackStatus({ status, sampleCount, sizeBytes }: SamplePack): string {
  switch (status.state) {
    case 'included':
    case 'ready':
      return formatCount(sampleCount, 'sound')
    case 'remote':
      return formatBytes(sizeBytes)
    case 'downloading':
      return `${formatPercent(status.progress)} of ${formatBytes(sizeBytes)}`
    case 'installing':
      return packsText.installing
    case 'failed':
      if (status.reason === 'interrupted') return `Paused at ${formatPercent(status.progress)}`
      return status.progress > 0 ? `Failed at ${formatPercent(status.progress)}` : 'Failed'
  }
}

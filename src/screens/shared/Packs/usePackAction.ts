import type { LucideIcon } from 'lucide-react-native'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Download from 'lucide-react-native/icons/download'
import Pause from 'lucide-react-native/icons/pause'
import RotateCw from 'lucide-react-native/icons/rotate-cw'

import { useBlockSecondTap } from '@/components/DoubleTapGuard'
import { useApp, useStoreState } from '@/core/appContext'
import { downloadPack, pausePackDownload } from '@/core/packs/packDownloads'
import type { SamplePack } from '@/domain/library/samplePack'
import { commonText } from '@/lang/common'
import { packsText } from '@/lang/packs'

interface PackAction {
  label: string
  icon: LucideIcon
  onPress: () => void
}

/** Returns whether the pack needs a download while the device is offline. */
export function useIsPackUnreachable({ status }: SamplePack): boolean {
  const isOnline = useStoreState('network', (state) => state.isOnline)
  return !isOnline && (status.state === 'remote' || status.state === 'failed')
}

/** Returns the next step of the pack's download, or null if there is none. */
export function usePackAction(pack: SamplePack): PackAction | null {
  const app = useApp()
  const blockSecondTap = useBlockSecondTap()
  const { status } = pack

  function startDownload(): void {
    blockSecondTap()
    void downloadPack(app, pack.id)
  }

  if (useIsPackUnreachable(pack)) return { label: packsText.download, icon: CloudOff, onPress: startDownload }
  switch (status.state) {
    case 'remote':
      return { label: packsText.download, icon: Download, onPress: startDownload }
    case 'downloading':
      return { label: packsText.pause, icon: Pause, onPress: () => void pausePackDownload(app, pack.id) }
    case 'failed':
      return status.reason === 'interrupted'
        ? { label: packsText.resume, icon: Download, onPress: startDownload }
        : { label: commonText.retry, icon: RotateCw, onPress: startDownload }
    default:
      return null
  }
}

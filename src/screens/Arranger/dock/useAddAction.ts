import type { LucideIcon } from 'lucide-react-native'
import Plus from 'lucide-react-native/icons/plus'

import { useStoreState } from '@/core/appContext'
import { arrangerText } from '@/lang/arranger'

import { useSetOverlay } from '../overlays/overlayState'

interface AddAction {
  'aria-label': string
  label: string
  icon: LucideIcon
  onPress: () => void
}

/** Opens the sample browser for the selected track, or for a new track if none is selected. */
export function useAddAction(): AddAction {
  const setOverlay = useSetOverlay()
  const trackId = useStoreState('editor', (state) => state.selection?.trackId ?? null)
  return {
    'aria-label': trackId === null ? arrangerText.addTrack : arrangerText.addSoundToTrack,
    label: trackId === null ? arrangerText.track : arrangerText.sound,
    icon: Plus,
    onPress: () => setOverlay({ kind: 'sampleBrowser', trackId }),
  }
}

import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'
import type { ReactElement } from 'react'

import { Chip } from '@/components/Chip'
import { useApp, useStoreState } from '@/core/appContext'
import { useOpenProject } from '@/core/editor/useOpenProject'
import { startBackingLoop, stopBackingLoop } from '@/core/synth/backingLoop'
import { hasAnyClip } from '@/domain/projectTree'
import { synthText } from '@/lang/synth'

/** Renders nothing while the song has no clips. */
export function BackingLoopButton({ disabled }: { disabled: boolean }): ReactElement | null {
  const app = useApp()
  const project = useOpenProject()
  const isLooping = useStoreState('playback', (state) => state.focus !== null)
  if (project === undefined || !hasAnyClip(project)) return null
  return (
    <Chip
      role="switch"
      label={synthText.song}
      aria-label={synthText.playAlong}
      icon={isLooping ? Square : Play}
      isSelected={isLooping}
      disabled={disabled}
      onPress={() => void (isLooping ? stopBackingLoop(app) : startBackingLoop(app))}
    />
  )
}

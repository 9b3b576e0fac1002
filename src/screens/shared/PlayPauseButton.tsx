import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import type { ReactElement } from 'react'

import { IconButton } from '@/components/IconButton'
import { useApp, useStoreState } from '@/core/appContext'
import { pausePlayback, resumePlayback } from '@/core/playback/transport'
import { useIsRecording } from '@/core/playback/useIsRecording'

interface PlayPauseButtonProps {
  playLabel: string
  pauseLabel: string
  disabled?: boolean
}

/** The transport of a sheet, which covers the arranger's own. It is disabled during a take. */
export function PlayPauseButton({ playLabel, pauseLabel, disabled = false }: PlayPauseButtonProps): ReactElement {
  const app = useApp()
  const isPlaying = useStoreState('playback', (state) => state.isPlaying)
  const isRecording = useIsRecording()
  return (
    <IconButton
      label={isPlaying ? pauseLabel : playLabel}
      icon={isPlaying ? Pause : Play}
      isIconFilled
      tone="primary"
      diameter={52}
      disabled={disabled || isRecording}
      onPress={() => (isPlaying ? pausePlayback(app) : void resumePlayback(app))}
    />
  )
}

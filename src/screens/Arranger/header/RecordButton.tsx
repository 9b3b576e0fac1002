import Circle from 'lucide-react-native/icons/circle'
import Square from 'lucide-react-native/icons/square'
import type { ReactElement } from 'react'

import { useBlockSecondTap } from '@/components/DoubleTapGuard'
import { IconButton } from '@/components/IconButton'
import { useApp, useStoreState } from '@/core/appContext'
import { recordMix } from '@/core/playback/recording'
import { pausePlayback } from '@/core/playback/transport'
import { recordingText } from '@/lang/playback'

export function RecordButton(): ReactElement {
  const app = useApp()
  const blockSecondTap = useBlockSecondTap()
  const status = useStoreState('playback', (state) => state.recordingStatus)
  const isIdle = status === 'idle'

  function startRecording(): void {
    blockSecondTap()
    void recordMix(app)
  }

  return (
    <IconButton
      label={isIdle ? recordingText.record : recordingText.stopRecording}
      icon={isIdle ? Circle : Square}
      tone={isIdle ? 'plain' : 'destructive'}
      iconColor="error"
      isIconFilled
      disabled={status === 'saving'}
      onPress={isIdle ? startRecording : () => pausePlayback(app)}
    />
  )
}

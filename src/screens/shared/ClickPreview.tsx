import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'
import { type ReactElement, useEffect, useEffectEvent } from 'react'

import { Chip } from '@/components/Chip'
import { useApp, useStoreState } from '@/core/appContext'
import { startMetronome, stopMetronome } from '@/core/playback/metronome'
import { pausePlayback } from '@/core/playback/transport'
import type { Meter } from '@/domain/metronome'
import { metronomeText } from '@/lang/playback'

/** Plays the click on request, for as long as it is mounted. */
export function ClickPreview({ bpm, beatsPerBar, gain }: Meter & { gain: number }): ReactElement {
  const app = useApp()
  const isClicking = useStoreState('playback', (state) => state.metronomeTransport !== null)

  function startClick(): void {
    pausePlayback(app)
    void startMetronome(app, { bpm, beatsPerBar, gain })
  }

  const restartClick = useEffectEvent(() => {
    if (isClicking) startClick()
  })
  useEffect(() => restartClick(), [bpm, beatsPerBar])
  useEffect(() => () => stopMetronome(app), [app])

  return (
    <Chip
      label={isClicking ? metronomeText.stopListening : metronomeText.listen}
      icon={isClicking ? Square : Play}
      onPress={isClicking ? () => stopMetronome(app) : startClick}
    />
  )
}

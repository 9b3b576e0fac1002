import { useAnimatedReaction } from 'react-native-reanimated'

import { useStoreState } from '@/core/appContext'

import { convertBeatToX } from './timeAxis'
import { useViewport } from './viewport'

/**
 * Scrolls by a page when the playhead leaves the view during playback. After the user has scrolled away, the view
 * stays until the playhead passes through it. The temporary loop of a sheet or the pattern editor is not followed.
 */
export function useFollowPlayhead(): void {
  const { layout, scrollX, timeAxis, playheadBeat, dragPointer, isPinching } = useViewport()
  const followsPlayhead = useStoreState('arranger', (state) => state.followsPlayhead)
  const isSongPlaying = useStoreState('playback', (state) => state.isPlaying && state.focus === null)

  function isBeatVisible(beat: number): boolean {
    'worklet'
    const x = convertBeatToX(beat, timeAxis.get())
    return x >= 0 && x <= layout.laneWidth
  }

  useAnimatedReaction(
    () => playheadBeat.get(),
    (beat, previousBeat) => {
      if (!followsPlayhead || !isSongPlaying || dragPointer.get() !== null || isPinching.get()) return
      if (isBeatVisible(previousBeat ?? beat) && !isBeatVisible(beat)) scrollX.set(beat * timeAxis.get().pointsPerBeat)
    },
  )
}

import { useAnimatedReaction } from 'react-native-reanimated'

import { useStoreState } from '@/core/appContext'

import { convertBeatToX } from './timeAxis'
import { useViewport } from './viewport'

/**
 * Scrolls by a page when the playhead leaves the view. After the user has scrolled away during playback, the view
 * stays until the playhead passes through it or the transport starts or stops.
 */
export function useFollowPlayhead(): void {
  const { layout, scrollX, timeAxis, playheadBeat, dragPointer, isPinching } = useViewport()
  const followsPlayhead = useStoreState('arranger', (state) => state.followsPlayhead)
  const isPlaying = useStoreState('playback', (state) => state.isPlaying)

  function isBeatVisible(beat: number): boolean {
    'worklet'
    const x = convertBeatToX(beat, timeAxis.get())
    return x >= 0 && x <= layout.laneWidth
  }

  useAnimatedReaction(
    () => ({ beat: playheadBeat.get(), isPlaying }),
    (current, previous) => {
      if (!followsPlayhead || previous === null || dragPointer.get() !== null || isPinching.get()) return
      const hasMoved = current.beat !== previous.beat && (!current.isPlaying || isBeatVisible(previous.beat))
      const shouldReveal = hasMoved || current.isPlaying !== previous.isPlaying
      if (shouldReveal && !isBeatVisible(current.beat)) scrollX.set(current.beat * timeAxis.get().pointsPerBeat)
    },
  )
}

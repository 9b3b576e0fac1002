import type { AudioBackend } from '@/services/audio/audioBackend'
import type { TrackStream } from '@/services/audio/audioGraph'

/** The destination normalizes a block that exceeds 1, so the track is rendered this much quieter. */
const HEADROOM_GAIN = 2 ** -10

/** Renders the whole track into a buffer first, because the file systems of Jest and the preview cannot append. */
export async function createBufferedTrackStream(
  backend: Pick<AudioBackend, 'createOfflineGraph' | 'measurePeaks' | 'writeWav'>,
  frameCount: number,
): Promise<TrackStream> {
  const graph = await backend.createOfflineGraph(frameCount)
  return {
    getCurrentFrame: graph.getCurrentFrame,
    createTrackNode: () => {
      const node = graph.createTrackNode()
      return { ...node, setGain: (gain) => node.setGain(gain * HEADROOM_GAIN) }
    },
    writeWav: async (file, signal) => {
      const buffer = await graph.renderBuffer(signal)
      try {
        await backend.writeWav(buffer, { startFrame: 0, endFrame: frameCount }, 1 / HEADROOM_GAIN, file)
        const [peak = 0] = await backend.measurePeaks(buffer, frameCount)
        return peak / HEADROOM_GAIN
      } finally {
        buffer.release()
      }
    },
  }
}

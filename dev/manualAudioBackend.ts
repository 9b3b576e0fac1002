import type { AudioBackend } from '@/services/audio/audioBackend'
import type { PcmBuffer } from '@/services/audio/audioGraph'

import type { StereoChannels } from './audioBlocks'

/** A backend without a sound card, whose caller advances the live graph's clock. */
export interface ManualAudioBackend extends AudioBackend {
  /**
   * Returns the next output of the latest live graph, rounded up to whole blocks of 128 frames. A suspended graph gives
   * silence and does not advance.
   */
  renderLiveFrames: (minFrameCount: number) => StereoChannels
  readChannels: (buffer: PcmBuffer) => Float32Array[]
}

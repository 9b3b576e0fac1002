import type { FrameRange } from '@/domain/time'

import type { PcmBuffer } from './audioGraph'

/** Writes a 16-bit WAV file in parts. It holds no resource between calls, so a failed file need not be closed. */
export interface WavWriter {
  /** Calls must not overlap, and their buffers must have the same channel count. */
  appendFrames: (buffer: PcmBuffer, range: FrameRange) => Promise<void>
  closeFile: () => Promise<void>
}

export async function writeWholeBuffer(writer: WavWriter, buffer: PcmBuffer): Promise<void> {
  await writer.appendFrames(buffer, { startFrame: 0, endFrame: buffer.frameCount })
  await writer.closeFile()
}

export const BLOCK_FRAMES = 128

export type StereoChannels = [left: Float32Array, right: Float32Array]

export function createStereoChannels(frameCount: number): StereoChannels {
  return [new Float32Array(frameCount), new Float32Array(frameCount)]
}

export function createWholeBlocks(minFrameCount: number): StereoChannels {
  return createStereoChannels(Math.ceil(minFrameCount / BLOCK_FRAMES) * BLOCK_FRAMES)
}

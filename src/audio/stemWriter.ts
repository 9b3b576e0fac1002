import { LIMITER_CEILING_DBFS } from '@/config/limits'
import { findMixTrack, type Mix } from '@/domain/events/mix'
import type { FileLocation } from '@/services/fileSystem'

import { writeMix } from './mixWriter'
import { type RenderContext, type RenderRequest, withRenderedAudio } from './offlineRender'

const CEILING = 10 ** (LIMITER_CEILING_DBFS / 20)
/** The destination normalizes a block that exceeds 1, so an unlimited stem is rendered this much quieter. */
const HEADROOM_GAIN = 2 ** -6
/** The mix, the stems' peaks and the stems' files take about the same time each. */
const PASS_COUNT = 3

export interface StemFiles {
  mixFile: FileLocation
  stems: readonly { trackId: string; file: FileLocation }[]
}

/** Returns a context whose progress covers one of `stepCount` steps of a pass. */
function getStepContext(
  context: RenderContext,
  passIndex: number,
  stepIndex: number,
  stepCount: number,
): RenderContext {
  return {
    ...context,
    onProgress: (progress) => context.onProgress((passIndex + (stepIndex + progress) / stepCount) / PASS_COUNT),
  }
}

function createStemRequest(mix: Mix, trackId: string, frameCount: number): RenderRequest {
  const track = findMixTrack(mix.tracks, trackId)
  if (track === undefined) throw new RangeError(`trackId ${trackId} is not a track of project ${mix.project.id}`)
  return {
    tracks: [{ ...track, gain: track.gain * HEADROOM_GAIN }],
    bpm: mix.project.bpm,
    frameCount,
    isLimited: false,
  }
}

function measurePeak(request: RenderRequest, context: RenderContext): Promise<number> {
  return withRenderedAudio(request, context, async ({ buffer }) => {
    const [peak = 0] = await context.backend.measurePeaks(buffer, buffer.frameCount)
    return peak / HEADROOM_GAIN
  })
}

/**
 * Writes the mix, and each stem at the mix's length without the limiter. All stems share one gain, at which the
 * loudest does not clip. To find it with one stem in memory at a time, each is rendered twice.
 */
export async function writeStems(
  mix: Mix,
  { mixFile, stems }: StemFiles,
  exactLength: boolean,
  context: RenderContext,
): Promise<number> {
  const frameCount = await writeMix(mix, mixFile, exactLength, getStepContext(context, 0, 0, 1))

  let maxPeak = CEILING
  for (const [index, { trackId }] of stems.entries()) {
    const request = createStemRequest(mix, trackId, frameCount)
    maxPeak = Math.max(maxPeak, await measurePeak(request, getStepContext(context, 1, index, stems.length)))
  }

  const gain = CEILING / maxPeak / HEADROOM_GAIN
  for (const [index, { trackId, file }] of stems.entries()) {
    const request = createStemRequest(mix, trackId, frameCount)
    await withRenderedAudio(request, getStepContext(context, 2, index, stems.length), ({ buffer }) =>
      context.backend.writeWav(buffer, { startFrame: 0, endFrame: frameCount }, gain, file),
    )
  }
  return frameCount
}

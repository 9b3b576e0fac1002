import { LIMITER_CEILING_DBFS } from '@/config/limits'
import { convertDbToGain } from '@/domain/decibels'
import { findMixTrack, type Mix } from '@/domain/events/mix'
import type { FileLocation } from '@/services/fileSystem'

import { writeMix } from './mixWriter'
import { type RenderContext, writeTracks } from './offlineRender'

const CEILING_AMPLITUDE = convertDbToGain(LIMITER_CEILING_DBFS)
/** The progress after the mix, and after the stems. The remainder is for a second pass, which few songs need. */
const MIX_END_PROGRESS = 0.3
const STEMS_END_PROGRESS = 0.9

export interface StemFiles {
  mixFile: FileLocation
  stems: readonly { trackId: string; file: FileLocation }[]
}

/** Returns a context whose progress maps to [`start`, `end`] of the progress of `context`. */
function scaleProgress(context: RenderContext, start: number, end: number): RenderContext {
  return { ...context, onProgress: (progress) => context.onProgress(start * (1 - progress) + end * progress) }
}

/**
 * Writes the mix, and each stem at the mix's length without the limiter. If a stem exceeds the ceiling, all are written
 * again with one shared gain at which the loudest reaches it.
 */
export async function writeStems(
  mix: Mix,
  { mixFile, stems }: StemFiles,
  exactLength: boolean,
  context: RenderContext,
): Promise<number> {
  const frameCount = await writeMix(mix, mixFile, exactLength, scaleProgress(context, 0, MIX_END_PROGRESS))

  /** Returns the peak of the loudest stem. */
  async function writePass(gain: number, passContext: RenderContext): Promise<number> {
    let maxPeak = 0
    for (const [index, { trackId, file }] of stems.entries()) {
      const track = findMixTrack(mix.tracks, trackId)
      if (track === undefined) throw new RangeError(`trackId ${trackId} is not a track of project ${mix.project.id}`)
      const tracks = [{ ...track, gain: track.gain * gain }]
      const request = { tracks, bpm: mix.project.bpm, frameCount, maxTailFrameCount: 0, hasLimiter: false, file }
      const stemContext = scaleProgress(passContext, index / stems.length, (index + 1) / stems.length)
      maxPeak = Math.max(maxPeak, (await writeTracks(request, stemContext)).peak)
    }
    return maxPeak
  }

  const peak = await writePass(1, scaleProgress(context, MIX_END_PROGRESS, STEMS_END_PROGRESS))
  if (peak > CEILING_AMPLITUDE) await writePass(CEILING_AMPLITUDE / peak, scaleProgress(context, STEMS_END_PROGRESS, 1))
  context.onProgress(1)
  return frameCount
}

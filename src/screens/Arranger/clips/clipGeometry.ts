import type { Clip } from '@/domain/clip'
import type { SamplesById } from '@/domain/sample'
import { getClipEndBeat } from '@/domain/timeline'

import { TILE_WIDTH } from '../viewport/viewportGeometry'

export const MIN_CLIP_WIDTH = 5
const MIN_TOUCH_WIDTH = 44

interface ClipScale {
  samples: SamplesById
  bpm: number
  pointsPerBeat: number
}

/** A clip and the range of its tiles to mount. Tiles are counted from the clip's start; the end is exclusive. */
export interface VisibleClip {
  clip: Clip
  startTileIndex: number
  endTileIndex: number
}

function getClipBounds(clip: Clip, { samples, bpm, pointsPerBeat }: ClipScale): { left: number; right: number } {
  return {
    left: clip.startBeat * pointsPerBeat,
    right: getClipEndBeat(clip, samples[clip.sampleId], bpm) * pointsPerBeat,
  }
}

export function listVisibleClips(
  clips: readonly Clip[],
  startX: number,
  endX: number,
  scale: ClipScale,
): VisibleClip[] {
  return clips.flatMap((clip) => {
    const { left, right } = getClipBounds(clip, scale)
    if (right <= startX || left >= endX) return []
    const startTileIndex = Math.floor(Math.max(0, startX - left) / TILE_WIDTH)
    return { clip, startTileIndex, endTileIndex: Math.ceil((Math.min(right, endX) - left) / TILE_WIDTH) }
  })
}

/**
 * Returns the clip at `beat`, or else the nearest narrow clip whose 44-point touch target contains it. Of overlapping
 * clips it returns the shortest, so that a longer one cannot make it unreachable, and then the topmost.
 */
export function findClipAtBeat(clips: readonly Clip[], beat: number, scale: ClipScale): Clip | undefined {
  const x = beat * scale.pointsPerBeat
  const candidates = clips
    .map((clip, index) => {
      const { left, right } = getClipBounds(clip, scale)
      return { clip, index, width: Math.round(right - left), distance: Math.max(0, left - x, x - right) }
    })
    .filter(({ width, distance }) => distance <= Math.max(0, (MIN_TOUCH_WIDTH - width) / 2))
    .sort(
      (first, second) => first.distance - second.distance || first.width - second.width || second.index - first.index,
    )
  return candidates[0]?.clip
}

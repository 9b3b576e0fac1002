import type { Clip } from '@/domain/clip'
import type { SamplesById } from '@/domain/sample'
import { getClipEndBeat } from '@/domain/timeline'

import { TILE_WIDTH } from '../viewport/viewportGeometry'

export const MIN_CLIP_WIDTH = 5
const MIN_TOUCH_WIDTH = 44

export interface ClipScale {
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

/** Returns the topmost clip at `beat`, or else the nearest narrow clip whose 44-point touch target contains it. */
export function findClipAtBeat(clips: readonly Clip[], beat: number, scale: ClipScale): Clip | undefined {
  const x = beat * scale.pointsPerBeat
  let nearestClip: Clip | undefined
  let nearestDistance = Infinity
  for (const clip of clips) {
    const { left, right } = getClipBounds(clip, scale)
    const distance = Math.max(0, left - x, x - right)
    const maxDistance = Math.max(0, (MIN_TOUCH_WIDTH - (right - left)) / 2)
    if (distance <= maxDistance && distance <= nearestDistance) {
      nearestClip = clip
      nearestDistance = distance
    }
  }
  return nearestClip
}

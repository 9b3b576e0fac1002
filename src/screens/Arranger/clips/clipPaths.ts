// SVG paths for one tile of a clip, in the tile's coordinates.
import { createWaveformPath, getMaxPeak } from '@/components/waveformPath'
import type { AudioClip, Clip, PatternClip } from '@/domain/clip'
import { convertDbToGain } from '@/domain/decibels'
import { listNoteHits, type NoteHit } from '@/domain/pattern/noteHits'
import { FRAMES_PER_PEAK } from '@/domain/sample'
import { convertMsToFrames } from '@/domain/time'

const NOTE_STROKE_WIDTH = 3
export const HIT_STROKE_WIDTH = 2
const MIN_FULL_HEIGHT_PEAK = 0.1
const MIN_HIT_SPACING = 2.5
const MIN_DIVIDER_SPACING = 12
/** A line with a narrower pitch range is centered, so that a semitone does not span the whole height. */
const MIN_PITCH_SPAN_SEMITONES = 7

export interface TileGeometry {
  /** The distance from the clip's start to the tile's. */
  offsetX: number
  width: number
  height: number
  repeatWidth: number
  pointsPerBeat: number
}

interface PositionedHit {
  hit: NoteHit
  x: number
  width: number
}

/** Returns the product of the clip's gain and fades at `x`. */
function getGainAtX(clip: Clip, x: number, tile: TileGeometry): number {
  const elapsedBeats = (tile.offsetX + x) / tile.pointsPerBeat
  const remainingBeats = (tile.repeatWidth * clip.loopCount) / tile.pointsPerBeat - elapsedBeats
  const fadeInGain = elapsedBeats < clip.fadeInBeats ? elapsedBeats / clip.fadeInBeats : 1
  const fadeOutGain = remainingBeats < clip.fadeOutBeats ? remainingBeats / clip.fadeOutBeats : 1
  return convertDbToGain(clip.gainDb) * fadeInGain * fadeOutGain
}

/** Returns the x at which each repeat that overlaps the tile starts. */
function listRepeatStarts(clip: Clip, { offsetX, width, repeatWidth }: TileGeometry): number[] {
  const startIndex = Math.floor(offsetX / repeatWidth)
  const endIndex = Math.min(clip.loopCount, Math.ceil((offsetX + width) / repeatWidth))
  return Array.from({ length: endIndex - startIndex }, (_, index) => (startIndex + index) * repeatWidth - offsetX)
}

function listPositionedHits(clip: PatternClip, tile: TileGeometry): PositionedHit[] {
  const hits = clip.pattern.notes
    .flatMap((note) => listNoteHits(note, 0))
    .filter((hit) => hit.startBeat >= clip.trimStartBeat && hit.startBeat < clip.trimEndBeat)
  return listRepeatStarts(clip, tile)
    .flatMap((repeatX) =>
      hits.map((hit) => ({
        hit,
        x: repeatX + (hit.startBeat - clip.trimStartBeat) * tile.pointsPerBeat,
        width: (Math.min(hit.endBeat, clip.trimEndBeat) - hit.startBeat) * tile.pointsPerBeat,
      })),
    )
    .filter(({ x, width }) => x + width + NOTE_STROKE_WIDTH > 0 && x < tile.width)
}

/** `maxPeak` is drawn at full height at a gain of 0 dB, so that a quiet sample is legible. */
export function createAudioPath(clip: AudioClip, peaks: Uint8Array, maxPeak: number, tile: TileGeometry): string {
  const firstPeakIndex = convertMsToFrames(clip.trimStartMs) / FRAMES_PER_PEAK
  const peakCount = convertMsToFrames(clip.trimEndMs - clip.trimStartMs) / FRAMES_PER_PEAK
  return createWaveformPath(tile.width, tile.height, (startX, endX) => {
    const startFraction = ((tile.offsetX + startX) / tile.repeatWidth) % 1
    const endFraction = Math.min(1, startFraction + (endX - startX) / tile.repeatWidth)
    const startIndex = firstPeakIndex + (clip.reversed ? 1 - endFraction : startFraction) * peakCount
    const peak = getMaxPeak(peaks, startIndex, startIndex + (endFraction - startFraction) * peakCount)
    return Math.min(1, (peak / Math.max(maxPeak, MIN_FULL_HEIGHT_PEAK)) * getGainAtX(clip, startX, tile))
  })
}

/** Draws each drum hit as a vertical bar whose height is its velocity. Hits that would merge are skipped. */
export function createHitsPath(clip: PatternClip, tile: TileGeometry): string {
  const bottom = tile.height - HIT_STROKE_WIDTH
  let path = ''
  let previousX = -Infinity
  for (const { hit, x } of listPositionedHits(clip, tile)) {
    if (Math.abs(x - previousX) < MIN_HIT_SPACING) continue
    const barHeight = Math.min(1, hit.gain * getGainAtX(clip, x, tile)) * (bottom - 2 * HIT_STROKE_WIDTH)
    path += `M${(x + HIT_STROKE_WIDTH).toFixed(1)} ${bottom}v${(-barHeight).toFixed(1)}`
    previousX = x
  }
  return path
}

/** Notes are thinner where they are too close together to be told apart. */
export function getNoteStrokeWidth({ pointsPerBeat }: TileGeometry): number {
  return pointsPerBeat < NOTE_STROKE_WIDTH ? NOTE_STROKE_WIDTH / 2 : NOTE_STROKE_WIDTH
}

/** Draws each note as a horizontal line at its pitch. */
export function createNotesPath(clip: PatternClip, tile: TileGeometry): string {
  const pitches = clip.pattern.notes.map((note) => note.pitch)
  const minPitch = Math.min(...pitches)
  const maxPitch = Math.max(...pitches)
  const pointsPerSemitone =
    (tile.height - 2 * NOTE_STROKE_WIDTH) / Math.max(MIN_PITCH_SPAN_SEMITONES, maxPitch - minPitch)
  return listPositionedHits(clip, tile)
    .map(({ hit, x, width }) => {
      const y = tile.height / 2 - (hit.pitch - (minPitch + maxPitch) / 2) * pointsPerSemitone
      // The round caps add one stroke width, and half of one separates consecutive notes.
      const lineWidth = Math.max(0.1, width - 1.5 * NOTE_STROKE_WIDTH)
      return `M${(x + NOTE_STROKE_WIDTH).toFixed(1)} ${y.toFixed(1)}h${lineWidth.toFixed(1)}`
    })
    .join('')
}

export function createRepeatDividersPath(clip: Clip, tile: TileGeometry): string {
  if (tile.repeatWidth < MIN_DIVIDER_SPACING) return ''
  return listRepeatStarts(clip, tile)
    .filter((x) => x >= 0 && x + tile.offsetX > 0)
    .map((x) => `M${x.toFixed(1)} 0v${tile.height}`)
    .join('')
}

export function createFadesPath(clip: Clip, { offsetX, height, repeatWidth, pointsPerBeat }: TileGeometry): string {
  const createRamp = (edgeX: number, beats: number): string =>
    beats === 0 ? '' : `M${(edgeX - offsetX).toFixed(1)} ${height}l${(beats * pointsPerBeat).toFixed(1)} ${-height}`
  return createRamp(0, clip.fadeInBeats) + createRamp(repeatWidth * clip.loopCount, -clip.fadeOutBeats)
}

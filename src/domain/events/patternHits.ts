import { containsBeat } from '../beatRange'
import type { PatternClip } from '../clip'
import { listNoteHits, type NoteHit } from '../pattern/noteHits'
import { BEAT_TOLERANCE, type Pattern } from '../pattern/pattern'
import { getTrimRange } from '../pattern/patternClips'
import type { Sample } from '../sample'
import { convertBeatToFrame, type FrameRange } from '../time'
import { areRepeatsAdjacent, type ClipRepeat, listClipRepeats } from './clipRepeat'
import type { SongSettings } from './trackEvents'

/** A hit at its position in the song. */
export interface PatternHit extends FrameRange {
  noteHit: NoteHit
  clip: PatternClip
  sample: Sample
  bufferIndex: number
}

/** Returns the hits inside each clip's trim. Clips that share a pattern share its `NoteHit` objects. */
function getHitsByClip(clips: readonly PatternClip[], swing: number): Map<PatternClip, NoteHit[]> {
  const hitsByPattern = new Map<Pattern, NoteHit[]>()
  return new Map(
    clips.map((clip) => {
      const hits = hitsByPattern.get(clip.pattern) ?? clip.pattern.notes.flatMap((note) => listNoteHits(note, swing))
      hitsByPattern.set(clip.pattern, hits)
      const trimRange = getTrimRange(clip)
      return [clip, hits.filter((hit) => containsBeat(trimRange, hit.gridBeat))]
    }),
  )
}

/** Returns the beat at which the notes of `repeats[index]` are cut. A note holds across a split. */
function getCutBeat(repeats: readonly ClipRepeat<PatternClip>[], index: number, bpm: number): number {
  const repeat = repeats[index]
  const next = repeats[index + 1]
  if (repeat === undefined) throw new RangeError(`index must be below ${repeats.length}, received ${index}`)
  const isSplit =
    next !== undefined &&
    Math.abs(next.clip.trimStartBeat - repeat.clip.trimEndBeat) < BEAT_TOLERANCE &&
    areRepeatsAdjacent(repeat, next, bpm)
  return isSplit ? getCutBeat(repeats, index + 1, bpm) : repeat.endBeat
}

/** Returns the hits of `clips`, all of which play `sample`. */
export function listPatternHits(
  clips: readonly PatternClip[],
  sample: Sample,
  bufferIndex: number,
  { bpm, swing }: SongSettings,
): PatternHit[] {
  const hitsByClip = getHitsByClip(clips, swing)
  const repeats = listClipRepeats(clips, sample, bpm)
  return repeats.flatMap(({ clip, startBeat }, index) => {
    const originBeat = startBeat - clip.trimStartBeat
    const cutBeat = getCutBeat(repeats, index, bpm)
    return (hitsByClip.get(clip) ?? []).map((noteHit) => ({
      startFrame: convertBeatToFrame(originBeat + noteHit.startBeat, bpm),
      endFrame: convertBeatToFrame(Math.min(originBeat + noteHit.endBeat, cutBeat), bpm),
      noteHit,
      clip,
      sample,
      bufferIndex,
    }))
  })
}

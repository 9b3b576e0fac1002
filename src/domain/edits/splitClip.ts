import type { Clip } from '../clip'
import { createId } from '../id'
import type { Project } from '../project'
import { type ClipAddress, updateTrack } from '../projectTree'
import type { Sample, SamplesById } from '../sample'
import { getClipEndBeat, getRepeatLengthBeats } from '../timeline'
import { getMinRepeatLengthBeats, shiftClipEdge } from './trimClip'

/** Returns the whole repeats before `beat`, the two parts of the repeat that contains it, and the whole repeats after. */
function listPieces(clip: Clip, beat: number, sample: Sample | undefined, projectBpm: number): Clip[] {
  const repeatBeats = getRepeatLengthBeats(clip, sample, projectBpm)
  const sliceRepeats = (startIndex: number, endIndex: number): Clip => ({
    ...clip,
    startBeat: clip.startBeat + startIndex * repeatBeats,
    loopCount: endIndex - startIndex,
  })

  const repeatPosition = (beat - clip.startBeat) / repeatBeats
  const boundaryIndex = Math.round(repeatPosition)
  const boundaryDistanceBeats = Math.abs(repeatPosition - boundaryIndex) * repeatBeats
  if (boundaryDistanceBeats < getMinRepeatLengthBeats(clip, sample, projectBpm)) {
    return [sliceRepeats(0, boundaryIndex), sliceRepeats(boundaryIndex, clip.loopCount)]
  }

  const repeatIndex = Math.floor(repeatPosition)
  const repeat = sliceRepeats(repeatIndex, repeatIndex + 1)
  const offsetBeats = beat - repeat.startBeat
  return [
    sliceRepeats(0, repeatIndex),
    shiftClipEdge(repeat, 'end', offsetBeats - repeatBeats, sample, projectBpm),
    shiftClipEdge(repeat, 'start', offsetBeats, sample, projectBpm),
    sliceRepeats(repeatIndex + 1, clip.loopCount),
  ]
}

/**
 * Returns up to four clips that together sound like `clip`, none of which crosses `beat`. A cut that would leave
 * less than the minimum length moves to the nearest repeat boundary. The first piece keeps the id.
 */
export function cutClip(clip: Clip, beat: number, sample: Sample | undefined, projectBpm: number): Clip[] {
  if (beat <= clip.startBeat || beat >= getClipEndBeat(clip, sample, projectBpm)) return [clip]
  const pieces = listPieces(clip, beat, sample, projectBpm).filter((piece) => piece.loopCount > 0)
  if (pieces.length === 1) return [clip]
  return pieces.map((piece, index) => {
    const lengthBeats = getClipEndBeat(piece, sample, projectBpm) - piece.startBeat
    return {
      ...piece,
      id: index === 0 ? clip.id : createId(),
      fadeInBeats: index === 0 ? Math.min(clip.fadeInBeats, lengthBeats) : 0,
      fadeOutBeats: index === pieces.length - 1 ? Math.min(clip.fadeOutBeats, lengthBeats) : 0,
    }
  })
}

export function splitClip(project: Project, address: ClipAddress, beat: number, samples: SamplesById): Project {
  return updateTrack(project, address.trackId, (track) => {
    const clips = track.clips.flatMap((clip) =>
      clip.id === address.clipId ? cutClip(clip, beat, samples[clip.sampleId], project.bpm) : clip,
    )
    return clips.length === track.clips.length ? track : { ...track, clips }
  })
}

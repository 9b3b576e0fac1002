import { convertBarsToBeats } from '../beatRange'
import type { Clip } from '../clip'
import { divideClips, sliceClips } from '../edits/divideClips'
import type { BarRange, Project } from '../project'
import type { SamplesById } from '../sample'
import { getClipEndBeat, getRepeatLengthBeats, roundUpToBars } from '../timeline'

/** A longer sample without a tempo is a recording, whose whole length counts. */
const MAX_HIT_BEATS = 8
/** A longer timeline is not a loop, so only its beginning is used. */
const MAX_CONTENT_BAR_COUNT = 16

/** A hit's decay does not lengthen the loop. Hits after the last loop or pattern extend it to a power of two. */
function findContentBars(project: Project, clips: readonly Clip[], samples: SamplesById): BarRange {
  const { bpm, beatsPerBar } = project
  let startBar = Infinity
  let endBar = 0
  let lastHitBar = -1
  for (const clip of clips) {
    const sample = samples[clip.sampleId]
    const repeatBeats = getRepeatLengthBeats(clip, sample, bpm)
    const endBeat = getClipEndBeat(clip, sample, bpm)
    const isHit = clip.kind === 'audio' && sample?.originalBpm === null && repeatBeats <= MAX_HIT_BEATS
    startBar = Math.min(startBar, Math.floor(clip.startBeat / beatsPerBar))
    if (isHit)
      lastHitBar = Math.max(lastHitBar, Math.floor((clip.startBeat + (clip.loopCount - 1) * repeatBeats) / beatsPerBar))
    else endBar = Math.max(endBar, roundUpToBars(endBeat, project))
  }
  const barCount = lastHitBar < endBar ? endBar - startBar : 2 ** Math.ceil(Math.log2(lastHitBar + 1 - startBar))
  return { startBar, endBar: startBar + Math.min(barCount, MAX_CONTENT_BAR_COUNT) }
}

export function hasClipsInside(project: Project, bars: BarRange, samples: SamplesById): boolean {
  const range = convertBarsToBeats(bars, project.beatsPerBar)
  return project.tracks.some((track) => sliceClips(track.clips, range, project.bpm, samples).length > 0)
}

/** Returns the first of these that has clips: the active loop region, the first hook, the start of the timeline. */
export function findSourceLoop(project: Project, samples: SamplesById): BarRange | null {
  const clips = project.tracks.flatMap((track) => track.clips)
  if (clips.length === 0) return null
  const candidates = [
    project.loopEnabled ? project.loopRegion : null,
    project.sections.find(({ kind }) => kind === 'hook'),
  ]
  return (
    candidates.find((bars) => bars && hasClipsInside(project, bars, samples)) ??
    findContentBars(project, clips, samples)
  )
}

/** An arrangement replaces the timeline, so it would discard such clips. */
export function hasClipsOutside(project: Project, loop: BarRange, samples: SamplesById): boolean {
  const { startBeat, endBeat } = convertBarsToBeats(loop, project.beatsPerBar)
  const [earlierClips, remainingClips] = divideClips(
    project.tracks.flatMap((track) => track.clips),
    startBeat,
    project.bpm,
    samples,
  )
  return earlierClips.length > 0 || divideClips(remainingClips, endBeat, project.bpm, samples)[1].length > 0
}

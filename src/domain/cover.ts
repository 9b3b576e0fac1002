// A song's cover is its own rhythm: one ring of steps for each of its first tracks.
import { type BeatRange, getBarStartBeat } from './beatRange'
import type { Clip } from './clip'
import type { Project } from './project'
import type { SamplesById } from './sample'
import { getRepeatLengthBeats } from './timeline'
import type { Track } from './track'

const RING_COUNT = 4
const STEPS_PER_RING = 16
const BARS_PER_RING = 2

export type CoverRings = readonly (readonly boolean[])[]

export interface Cover {
  hue: number
  rings: CoverRings
}

/** An audio clip sounds throughout; a pattern's notes count at their onsets. */
function listSoundingRanges(clip: Clip, repeatLengthBeats: number): BeatRange[] {
  if (clip.kind === 'audio')
    return [{ startBeat: clip.startBeat, endBeat: clip.startBeat + repeatLengthBeats * clip.loopCount }]
  const notes = clip.pattern.notes.filter(
    (note) => note.startBeat >= clip.trimStartBeat && note.startBeat < clip.trimEndBeat,
  )
  return Array.from({ length: clip.loopCount }).flatMap((_, repeatIndex) =>
    notes.map((note) => {
      const beat = clip.startBeat + repeatIndex * repeatLengthBeats + note.startBeat - clip.trimStartBeat
      return { startBeat: beat, endBeat: beat }
    }),
  )
}

/** Returns the steps in which `track` sounds, from the bar of its first clip. */
function createRing(track: Track, { bpm, beatsPerBar }: Project, samples: SamplesById): boolean[] {
  const firstBeat = track.clips.reduce((beat, clip) => Math.min(beat, clip.startBeat), Infinity)
  const ringStartBeat = getBarStartBeat(firstBeat, beatsPerBar)
  const convertBeatToStep = (beat: number): number =>
    ((beat - ringStartBeat) * STEPS_PER_RING) / (BARS_PER_RING * beatsPerBar)
  const ranges = track.clips
    .filter((clip) => convertBeatToStep(clip.startBeat) < STEPS_PER_RING)
    .flatMap((clip) => listSoundingRanges(clip, getRepeatLengthBeats(clip, samples[clip.sampleId], bpm)))

  const steps = new Array<boolean>(STEPS_PER_RING).fill(false)
  for (const { startBeat, endBeat } of ranges) {
    const firstStep = Math.floor(convertBeatToStep(startBeat))
    steps.fill(true, firstStep, Math.max(firstStep + 1, Math.round(convertBeatToStep(endBeat))))
  }
  return steps
}

function hashToHue(text: string): number {
  return Array.from(text).reduce((hue, character) => (hue * 31 + character.charCodeAt(0)) % 359, 0)
}

export function createCover(project: Project, samples: SamplesById): Cover {
  return {
    hue: hashToHue(project.id),
    rings: project.tracks.slice(0, RING_COUNT).map((track) => createRing(track, project, samples)),
  }
}

import { type Clip, createAudioClip } from '../clip'
import { addTrack } from '../edits/trackEdits'
import type { Project } from '../project'
import { updateTrack } from '../projectTree'
import type { Random } from '../random'
import type { Sample, SamplesById } from '../sample'
import { convertBeatsToMs, convertMsToBeats } from '../time'
import { getProjectLengthBars } from '../timeline'
import { createTrack } from '../track'

interface Transition {
  /** Unpitched, so that they fit every key. */
  sampleIds: readonly string[]
  volume: number
  createClip: (sample: Sample, barStartBeat: number, bpm: number) => Clip
}

/** Ends on `hookBeat`. The start is trimmed if the song has no room for it. */
function createRiserClip(sample: Sample, hookBeat: number, bpm: number): Clip {
  const sampleBpm = sample.originalBpm ?? bpm
  const startBeat = hookBeat - convertMsToBeats(sample.durationMs, sampleBpm)
  return {
    ...createAudioClip(sample, Math.max(0, startBeat)),
    trimStartMs: convertBeatsToMs(Math.max(0, -startBeat), sampleBpm),
  }
}

const RISER: Transition = {
  sampleIds: ['essentials/riser-dust', 'drill-district/riser-rotor', 'velvet-hours/riser-inhale'],
  volume: 0.65,
  createClip: createRiserClip,
}

const CRASH: Transition = {
  sampleIds: ['essentials/crash-bright', 'drill-district/crash-cold', 'overdrive/crash-shrapnel'],
  volume: 0.45,
  createClip: createAudioClip,
}

function addTransition(
  project: Project,
  transition: Transition,
  bars: readonly number[],
  samples: SamplesById,
  random: Random,
): Project {
  // An earlier arrangement leaves its transition tracks behind, and they are used again.
  const existingTrack = project.tracks.find((track) => transition.sampleIds.includes(track.sampleId))
  const sample = samples[existingTrack?.sampleId ?? random.pickItem(transition.sampleIds)]
  if (sample === undefined) return project
  const clips = bars
    .map((bar) => transition.createClip(sample, bar * project.beatsPerBar, project.bpm))
    .filter((clip) => !existingTrack?.clips.some((other) => other.startBeat === clip.startBeat))
  return existingTrack
    ? updateTrack(project, existingTrack.id, (track) => ({ ...track, clips: [...track.clips, ...clips] }))
    : addTrack(project, { ...createTrack(sample), volume: transition.volume, clips })
}

/** A loop that is taken from an earlier arrangement can contain its risers, which no longer lead into a hook. */
function removeRisers(project: Project): Project {
  const tracks = project.tracks.map((track) => ({
    ...track,
    clips: track.clips.filter((clip) => !RISER.sampleIds.includes(clip.sampleId)),
  }))
  return { ...project, tracks }
}

/** Adds a riser into each hook and a crash on its first beat. A crash also fills a last bar that has no clips. */
export function addTransitions(project: Project, samples: SamplesById, random: Random): Project {
  const hookBars = project.sections.filter(({ kind }) => kind === 'hook').map(({ startBar }) => startBar)
  const endBar = project.sections.at(-1)?.endBar ?? 0
  const projectWithRisers = addTransition(removeRisers(project), RISER, hookBars, samples, random)
  const crashBars = getProjectLengthBars(projectWithRisers, samples) < endBar ? [...hookBars, endBar - 1] : hookBars
  return addTransition(projectWithRisers, CRASH, crashBars, samples, random)
}

import { convertBarsToBeats } from '../beatRange'
import type { Clip } from '../clip'
import { sliceClips } from '../edits/divideClips'
import { createId } from '../id'
import type { Project, Section } from '../project'
import type { Random } from '../random'
import type { SamplesById } from '../sample'
import { getClipEndBeat } from '../timeline'
import {
  assignLayers,
  type Layer,
  type LayeredTrack,
  SECTION_LAYERS,
  type SectionLayers,
  substituteLayers,
} from './layers'
import { type LoopSource, repeatLoop, type TargetRange } from './repeatLoop'
import { planSections } from './songForm'
import { findSourceLoop, hasClipsInside } from './sourceLoop'
import { addTransitions } from './transitions'

/** Before a hook, the drums and the bass stop for a bar, and the melodic layers for this long. */
const MELODIC_DROP_OUT_BEATS = 1

interface SectionPlan extends TargetRange {
  middleBeat: number
  layers: SectionLayers
  /** 0 unless a hook follows. */
  dropOutBeats: number
  isLast: boolean
}

function planSection(sections: readonly Section[], section: Section, beatsPerBar: number, random: Random): SectionPlan {
  const { startBeat, endBeat } = convertBarsToBeats(section, beatsPerBar)
  const nextSection = sections[sections.indexOf(section) + 1]
  const firstHookBar = sections.find(({ kind }) => kind === 'hook')?.startBar ?? 0
  return {
    startBeat,
    endBeat,
    // The loop starts over at the first hook, and then runs without a break so that its chords stay in order.
    originBeat: Math.min(startBeat, firstHookBar * beatsPerBar),
    middleBeat: Math.ceil((section.startBar + section.endBar) / 2) * beatsPerBar,
    layers: random.pickItem(SECTION_LAYERS[section.kind]),
    dropOutBeats: nextSection?.kind === 'hook' ? Math.min(beatsPerBar, Math.floor((endBeat - startBeat) / 2)) : 0,
    isLast: nextSection === undefined,
  }
}

function adaptToTracks(plan: SectionPlan, tracks: readonly LayeredTrack[], loop: LoopSource): SectionPlan {
  const adaptHalf = (layers: readonly Layer[], half: TargetRange): readonly Layer[] => {
    const soundingTracks = tracks.filter(({ track }) => !track.muted && repeatLoop(track.clips, loop, half).length > 0)
    return substituteLayers(
      layers,
      soundingTracks.map(({ layer }) => layer),
    )
  }
  const firstHalf = adaptHalf(plan.layers[0], { ...plan, endBeat: plan.middleBeat })
  const secondHalf = adaptHalf(plan.layers[1], { ...plan, startBeat: plan.middleBeat })
  return { ...plan, layers: [firstHalf, secondHalf] }
}

function arrangeSection({ track, layer }: LayeredTrack, plan: SectionPlan, loop: LoopSource): Clip[] {
  const isMelodic = layer === 'lead' || layer === 'backing'
  const dropOutBeats = isMelodic ? Math.min(plan.dropOutBeats, MELODIC_DROP_OUT_BEATS) : plan.dropOutBeats
  const startBeat = plan.layers[0].includes(layer) ? plan.startBeat : plan.middleBeat
  const endBeat = Math.min(plan.layers[1].includes(layer) ? plan.endBeat : plan.middleBeat, plan.endBeat - dropOutBeats)
  const clips = repeatLoop(track.clips, loop, { startBeat, endBeat, originBeat: plan.originBeat })
  if (!plan.isLast || !isMelodic) return clips
  return clips.map((clip) => {
    const clipEndBeat = getClipEndBeat(clip, loop.samples[clip.sampleId], loop.bpm)
    const fadeOutBeats = clipEndBeat - Math.max(clip.startBeat, (plan.startBeat + plan.endBeat) / 2)
    return Math.round(clipEndBeat) >= plan.endBeat ? { ...clip, fadeOutBeats } : clip
  })
}

/** Replaces the timeline with a song of two to three minutes built from `loopBars`, unless those have no clips. */
export function generateArrangement(
  project: Project,
  samples: SamplesById,
  random: Random,
  loopBars = findSourceLoop(project, samples),
): Project {
  if (loopBars === null || !hasClipsInside(project, loopBars, samples)) return project
  const { bpm, beatsPerBar } = project
  const loop = { ...convertBarsToBeats(loopBars, beatsPerBar), bpm, samples }
  const loopTracks = project.tracks.map((track) => ({ ...track, clips: sliceClips(track.clips, loop, bpm, samples) }))
  const layeredTracks = assignLayers(loopTracks, samples)

  const sections = planSections(loopBars.endBar - loopBars.startBar, project)
  const plans = sections.map((section) =>
    adaptToTracks(planSection(sections, section, beatsPerBar, random), layeredTracks, loop),
  )
  const tracks = layeredTracks.map((layeredTrack) => ({
    ...layeredTrack.track,
    clips: plans
      .flatMap((plan) => arrangeSection(layeredTrack, plan, loop))
      .map((clip) => ({ ...clip, id: createId() })),
  }))
  return addTransitions({ ...project, sections, tracks, loopRegion: null, loopEnabled: false }, samples, random)
}

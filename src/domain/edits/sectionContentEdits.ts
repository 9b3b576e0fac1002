// Edits that insert or remove a section's bars, which moves everything after them.
import type { Clip } from '../clip'
import { createId } from '../id'
import type { BarRange, Project } from '../project'
import type { SamplesById } from '../sample'
import { divideClips } from './divideClips'
import { addSection, findSection } from './sectionEdits'

interface ClipPartition {
  before: Clip[]
  inside: Clip[]
  after: Clip[]
}

function rearrangeClips(
  project: Project,
  range: BarRange,
  samples: SamplesById,
  joinClips: (partition: ClipPartition) => Clip[],
): Project {
  const { bpm, beatsPerBar } = project
  const tracks = project.tracks.map((track) => {
    const [before, remainingClips] = divideClips(track.clips, range.startBar * beatsPerBar, bpm, samples)
    if (remainingClips.length === 0) return track
    const [inside, after] = divideClips(remainingClips, range.endBar * beatsPerBar, bpm, samples)
    return { ...track, clips: joinClips({ before, inside, after }) }
  })
  return { ...project, tracks }
}

function shiftClips(clips: readonly Clip[], deltaBeats: number): Clip[] {
  return clips.map((clip) => ({ ...clip, startBeat: Math.max(0, clip.startBeat + deltaBeats) }))
}

/** Applies `mapRange` to the sections and the loop region, and removes those that become empty. */
function mapBarRanges(project: Project, mapRange: (range: BarRange) => BarRange): Project {
  const sections = project.sections
    .map((section) => ({ ...section, ...mapRange(section) }))
    .filter((section) => section.startBar < section.endBar)
  const loopRegion = project.loopRegion && mapRange(project.loopRegion)
  return loopRegion !== null && loopRegion.startBar < loopRegion.endBar
    ? { ...project, sections, loopRegion }
    : { ...project, sections, loopRegion: null, loopEnabled: false }
}

/** Inserts a copy of the section and its clips directly after it. */
export function duplicateSection(project: Project, sectionId: string, samples: SamplesById): Project {
  const section = findSection(project, sectionId)
  if (section === undefined) return project
  const barCount = section.endBar - section.startBar
  const lengthBeats = barCount * project.beatsPerBar
  const rearrangedProject = rearrangeClips(project, section, samples, ({ before, inside, after }) => {
    const copies = inside.map((clip) => ({ ...clip, id: createId() }))
    return [...before, ...inside, ...shiftClips([...copies, ...after], lengthBeats)]
  })
  const shiftedProject = mapBarRanges(rearrangedProject, ({ startBar, endBar }) => ({
    startBar: startBar >= section.endBar ? startBar + barCount : startBar,
    endBar: endBar > section.endBar ? endBar + barCount : endBar,
  }))
  const copy = { id: createId(), kind: section.kind, startBar: section.endBar, endBar: section.endBar + barCount }
  return addSection(shiftedProject, copy)
}

/** Removes the section with its clips and closes the gap. */
export function deleteSection(project: Project, sectionId: string, samples: SamplesById): Project {
  const section = findSection(project, sectionId)
  if (section === undefined) return project
  const barCount = section.endBar - section.startBar
  const rearrangedProject = rearrangeClips(project, section, samples, ({ before, after }) => [
    ...before,
    ...shiftClips(after, -barCount * project.beatsPerBar),
  ])
  const mapBar = (bar: number): number => (bar <= section.startBar ? bar : Math.max(section.startBar, bar - barCount))
  return mapBarRanges(rearrangedProject, (range) => ({
    startBar: mapBar(range.startBar),
    endBar: mapBar(range.endBar),
  }))
}

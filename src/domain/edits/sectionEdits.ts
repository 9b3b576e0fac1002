// Sections as labels. They never overlap and are sorted by `startBar`.
import { createId } from '../id'
import type { BarRange, Project, Section, SectionKind } from '../project'
import { updateById } from '../projectTree'
import { clampToRange } from '../range'
import { applyChanges } from './applyChanges'

const NEW_SECTION_BAR_COUNT = 4

export function findSection(project: Project, sectionId: string): Section | undefined {
  return project.sections.find((section) => section.id === sectionId)
}

export function findSectionAtBar(sections: readonly Section[], bar: number): Section | undefined {
  return sections.find((section) => section.startBar <= bar && bar < section.endBar)
}

/** Returns the bars between the neighbors of `section`. `endBar` is Infinity if no section follows. */
export function getSectionLimits(sections: readonly Section[], section: Section): BarRange {
  const previousSection = sections.filter((other) => other.startBar < section.startBar).at(-1)
  const nextSection = sections.find((other) => other.startBar > section.startBar)
  return { startBar: previousSection?.endBar ?? 0, endBar: nextSection?.startBar ?? Infinity }
}

/** Returns a section at the first unlabeled bar from `bar`. It alternates between hook and verse. */
export function createSectionFromBar(sections: readonly Section[], bar: number): Section {
  const occupyingSection = findSectionAtBar(sections, bar)
  if (occupyingSection !== undefined) return createSectionFromBar(sections, occupyingSection.endBar)
  const previousSection = sections.filter((section) => section.startBar < bar).at(-1)
  const kind = previousSection?.kind === 'hook' ? 'verse' : 'hook'
  return { id: createId(), kind, startBar: bar, endBar: bar + NEW_SECTION_BAR_COUNT }
}

/** Shortens `section` to end where the next one starts. Adds nothing if its first bar is in another section. */
export function addSection(project: Project, section: Section): Project {
  if (findSectionAtBar(project.sections, section.startBar) !== undefined) return project
  const endBar = Math.min(section.endBar, getSectionLimits(project.sections, section).endBar)
  const sections = [...project.sections, { ...section, endBar }].sort((left, right) => left.startBar - right.startBar)
  return { ...project, sections }
}

function updateSection(project: Project, sectionId: string, update: (section: Section) => Section): Project {
  return applyChanges(project, { sections: updateById(project.sections, sectionId, update) })
}

export function setSectionKind(project: Project, sectionId: string, kind: SectionKind): Project {
  return updateSection(project, sectionId, (section) => applyChanges(section, { kind }))
}

/** Limits `range` to the bars between the neighbors. No clip moves. */
export function resizeSection(project: Project, sectionId: string, range: BarRange): Project {
  return updateSection(project, sectionId, (section) => {
    const limits = getSectionLimits(project.sections, section)
    const startBar = clampToRange(range.startBar, { min: limits.startBar, max: limits.endBar - 1 })
    const endBar = clampToRange(range.endBar, { min: startBar + 1, max: limits.endBar })
    return applyChanges(section, { startBar, endBar })
  })
}

/** Removes the section and keeps its bars and clips. */
export function removeSectionLabel(project: Project, sectionId: string): Project {
  const sections = project.sections.filter((section) => section.id !== sectionId)
  return sections.length === project.sections.length ? project : { ...project, sections }
}

import { findSectionAtBar } from '@/domain/edits/sectionEdits'
import type { Section } from '@/domain/project'
import { TOUCH_TARGET_SIZE } from '@/theme/metrics'

import type { GridRange } from './rulerTicks'

/** A section, or a run of unlabeled bars if `section` is null. */
export interface SectionBlock {
  section: Section | null
  startBar: number
  left: number
  width: number
}

/** Returns the blocks that cover the range, cut off at its ends. */
export function listSectionBlocks(sections: readonly Section[], range: GridRange): SectionBlock[] {
  const pointsPerBar = range.pointsPerBeat * range.beatsPerBar

  function createBlock(section: Section | null, startBar: number, endBar: number): SectionBlock {
    const left = Math.max(range.startX, startBar * pointsPerBar)
    return { section, startBar, left, width: Math.min(range.endX, endBar * pointsPerBar) - left }
  }

  return [
    createBlock(null, 0, sections[0]?.startBar ?? Infinity),
    ...sections.flatMap((section, index) => [
      createBlock(section, section.startBar, section.endBar),
      createBlock(null, section.endBar, sections[index + 1]?.startBar ?? Infinity),
    ]),
  ].filter((block) => block.width > 0)
}

/** Returns the section that a tap at `bar` opens. A narrow section's target extends to `TOUCH_TARGET_SIZE`. */
export function findTappedSection(
  sections: readonly Section[],
  bar: number,
  pointsPerBar: number,
): Section | undefined {
  const targetBarCount = TOUCH_TARGET_SIZE / pointsPerBar
  const getDistance = ({ startBar, endBar }: Section): number => Math.abs(bar - (startBar + endBar) / 2)
  const nearbySections = sections
    .filter((section) => getDistance(section) <= targetBarCount / 2)
    .sort((left, right) => getDistance(left) - getDistance(right))
  return findSectionAtBar(nearbySections, bar) ?? nearbySections[0] ?? findSectionAtBar(sections, bar)
}

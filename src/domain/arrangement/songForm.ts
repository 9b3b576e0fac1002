import { createId } from '../id'
import type { Project, Section, SectionKind } from '../project'
import { convertBeatsToMs } from '../time'

/** A hook is two units long. */
type Form = readonly (readonly [kind: SectionKind, unitCount: number])[]

/** With 14, 18 and 21 units, one of these is near the target at every tempo for some power-of-two unit. */
// prettier-ignore
const FORMS: readonly Form[] = [
  [['intro', 1], ['hook', 2], ['verse', 4], ['hook', 2], ['verse', 2], ['hook', 2], ['outro', 1]],
  [['intro', 1], ['hook', 2], ['verse', 4], ['hook', 2], ['verse', 4], ['bridge', 2], ['hook', 2], ['outro', 1]],
  [['intro', 1], ['hook', 2], ['verse', 4], ['hook', 2], ['verse', 4], ['bridge', 2], ['hook', 4], ['outro', 2]],
]
const TARGET_DURATION_MS = 148_000
/** Keeps a song between two and three minutes, with room for a reverb tail. */
const MAX_DEVIATION_MS = 24_000
const LOOP_MULTIPLES = [1 / 8, 1 / 4, 1 / 2, 1, 2, 4, 8, 16]

interface Plan {
  form: Form
  unitBarCount: number
  deviationMs: number
}

/** Returns the plan nearest to the target whose unit is a multiple or an even part of `loopBarCount`. */
function findBestPlan(loopBarCount: number, barDurationMs: number): Plan {
  return LOOP_MULTIPLES.map((multiple) => multiple * loopBarCount)
    .filter(Number.isInteger)
    .flatMap((unitBarCount) =>
      FORMS.map((form) => {
        const barCount = form.reduce((sum, [, unitCount]) => sum + unitCount * unitBarCount, 0)
        return { form, unitBarCount, deviationMs: Math.abs(barCount * barDurationMs - TARGET_DURATION_MS) }
      }),
    )
    .reduce((best, plan) => (plan.deviationMs < best.deviationMs ? plan : best))
}

/** Returns consecutive sections that last two to three minutes. */
export function planSections(
  loopBarCount: number,
  { bpm, beatsPerBar }: Pick<Project, 'bpm' | 'beatsPerBar'>,
): Section[] {
  const barDurationMs = convertBeatsToMs(beatsPerBar, bpm)
  const alignedPlan = findBestPlan(loopBarCount, barDurationMs)
  // A long loop with an odd number of bars has no short enough unit, and runs across the section boundaries.
  const { form, unitBarCount } =
    alignedPlan.deviationMs <= MAX_DEVIATION_MS ? alignedPlan : findBestPlan(1, barDurationMs)
  let endBar = 0
  return form.map(([kind, unitCount]) => {
    const startBar = endBar
    endBar += unitCount * unitBarCount
    return { id: createId(), kind, startBar, endBar }
  })
}

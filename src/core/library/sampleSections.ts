import { hasQuery, type SampleFilter } from '@/domain/library/sampleFilter'
import { type Sample, SAMPLE_CATEGORIES, SAMPLE_ROLES, type SampleRole } from '@/domain/sample'
import { formatCount } from '@/lang/format'
import { roleGroupNames } from '@/lang/library'
import { categoryNames } from '@/lang/music'

export interface SampleSection {
  title: string
  samples: readonly Sample[]
}

function groupSamples<Group extends string>(
  samples: readonly Sample[],
  orderedGroups: readonly Group[],
  titles: Record<Group, string>,
  getGroup: (sample: Sample) => Group,
): SampleSection[] {
  const samplesByGroup = new Map<Group, Sample[]>(orderedGroups.map((group) => [group, []]))
  for (const sample of samples) samplesByGroup.get(getGroup(sample))?.push(sample)
  return [...samplesByGroup]
    .filter(([, groupedSamples]) => groupedSamples.length > 0)
    .map(([group, groupedSamples]) => ({ title: titles[group], samples: groupedSamples }))
}

/**
 * Search results keep their ranking and the user's samples are newest first. A pack is divided by category, and a
 * category by role, starting with `firstRole`.
 */
export function divideIntoSections(
  samples: readonly Sample[],
  filter: SampleFilter,
  firstRole?: SampleRole,
): SampleSection[] {
  if (samples.length === 0) return []
  const title = formatCount(samples.length, 'sound')
  if (hasQuery(filter)) return [{ title, samples }]
  if (filter.tab !== 'bundled') return [{ title, samples: [...samples].reverse() }]
  if (filter.category === null) {
    return groupSamples(samples, SAMPLE_CATEGORIES, categoryNames, (sample) => sample.category)
  }
  const roles = firstRole === undefined ? SAMPLE_ROLES : [firstRole, ...SAMPLE_ROLES]
  return groupSamples(samples, roles, roleGroupNames, (sample) => sample.role)
}

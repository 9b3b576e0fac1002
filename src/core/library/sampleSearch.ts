// A linear scan. For a few thousand short names it takes less time than building an inverted index.
import type { LocalPack } from '@/domain/library/packSamples'
import type { Sample } from '@/domain/sample'
import { formatBpm } from '@/lang/format'
import { roleGroupNames } from '@/lang/library'
import { categoryNames, formatKey } from '@/lang/music'

/** The texts are lowercase with a space before each word. `fullText` includes `nameText`. */
interface SearchEntry {
  sample: Sample
  nameText: string
  fullText: string
}

function normalizeText(text: string): string {
  return ` ${text
    .toLowerCase()
    .replace(/♭/g, 'b')
    .replace(/[\s_\-.,()[\]]+/g, ' ')}`
}

export function createSearchEntries(samples: readonly Sample[], packs: readonly LocalPack[]): SearchEntry[] {
  const packTitles = new Map(packs.map(({ manifest }) => [manifest.id, manifest.title]))
  return samples.map((sample) => {
    const nameText = normalizeText(sample.name)
    const tags = [
      roleGroupNames[sample.role],
      categoryNames[sample.category],
      sample.packId === null ? '' : packTitles.get(sample.packId),
      sample.key === null ? '' : formatKey(sample.key),
      sample.originalBpm === null ? '' : formatBpm(sample.originalBpm),
    ]
    return { sample, nameText, fullText: nameText + normalizeText(tags.join(' ')) }
  })
}

/**
 * Returns the samples that match every word of `query`: first those in which the words start words of the name,
 * then those in which they start words of the name or tags, then those in which they occur inside the name.
 */
export function searchSamples(entries: readonly SearchEntry[], query: string): Sample[] {
  const words = normalizeText(query).trim().split(' ')
  const prefixes = words.map((word) => ` ${word}`)
  const nameMatches: Sample[] = []
  const tagMatches: Sample[] = []
  const substringMatches: Sample[] = []
  for (const { sample, nameText, fullText } of entries) {
    if (prefixes.every((prefix) => nameText.includes(prefix))) nameMatches.push(sample)
    else if (prefixes.every((prefix) => fullText.includes(prefix))) tagMatches.push(sample)
    else if (words.every((word) => nameText.includes(word))) substringMatches.push(sample)
  }
  return [...nameMatches, ...tagMatches, ...substringMatches]
}

// A linear scan. For a few thousand short names it takes less time than building an inverted index.
import type { LocalPack } from '@/domain/library/packSamples'
import type { Sample } from '@/domain/sample'
import { formatBpm } from '@/lang/format'
import { roleGroupNames } from '@/lang/library'
import { categoryNames, formatKey } from '@/lang/music'

/** Query words that the tags spell differently. */
const TAG_SPELLINGS = new Map([
  ['hihat', 'hi hat'],
  ['hihats', 'hi hat'],
  ['fx', 'sfx'],
  ['vocal', 'chant'],
  ['vocals', 'chant'],
  ['c#', 'db'],
  ['d#', 'eb'],
  ['f#', 'gb'],
  ['g#', 'ab'],
  ['a#', 'bb'],
])
/** A tonic with an optional suffix for minor, such as "bb" or "f#m". */
const KEY_PATTERN = /^([a-g][#b]?)(m|min)?$/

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
    .replace('bpm', ' bpm')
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

/** Returns the strings that `fullText` must contain. A tonic matches only a whole word, or "b" would match "bpm". */
function listTagTerms(word: string): string[] {
  const [, tonic, minorSuffix] = KEY_PATTERN.exec(word) ?? []
  if (tonic === undefined) return [` ${TAG_SPELLINGS.get(word) ?? word}`]
  const tonicTerm = ` ${TAG_SPELLINGS.get(tonic) ?? tonic} `
  return minorSuffix === undefined ? [tonicTerm] : [tonicTerm, ' minor']
}

/**
 * Returns the samples that match every word of `query`: first those in which the words start words of the name,
 * then those in which they start words of the name or tags, then those in which they occur inside the name.
 */
export function searchSamples(entries: readonly SearchEntry[], query: string): Sample[] {
  const words = normalizeText(query).trim().split(' ')
  const prefixes = words.map((word) => ` ${word}`)
  const tagTerms = words.flatMap(listTagTerms)
  const nameMatches: Sample[] = []
  const tagMatches: Sample[] = []
  const substringMatches: Sample[] = []
  for (const { sample, nameText, fullText } of entries) {
    if (prefixes.every((prefix) => nameText.includes(prefix))) nameMatches.push(sample)
    else if (tagTerms.every((term) => fullText.includes(term))) tagMatches.push(sample)
    else if (words.every((word) => nameText.includes(word))) substringMatches.push(sample)
  }
  return [...nameMatches, ...tagMatches, ...substringMatches]
}

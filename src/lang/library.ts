import { formatCount } from './format'

export const libraryText = {
  deleteFailed: "Couldn't delete the sample. Try again.",
}

const MAX_LISTED_SONG_COUNT = 5

/** Returns the quoted names as a phrase, such as “A”, “B” and 3 more songs. */
export function formatSongNames(names: readonly string[]): string {
  const phrases = names.slice(0, MAX_LISTED_SONG_COUNT).map((name) => `“${name}”`)
  if (names.length > MAX_LISTED_SONG_COUNT) phrases.push(formatCount(names.length - MAX_LISTED_SONG_COUNT, 'more song'))
  const lastPhrase = phrases.pop() ?? ''
  return phrases.length === 0 ? lastPhrase : `${phrases.join(', ')} and ${lastPhrase}`
}

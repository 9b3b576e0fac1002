import MiniSearch, { type SearchOptions } from 'minisearch'

import type { HelpTopic, HelpTopicId } from './helpTopic'

const FIELD_BOOSTS = { title: 4, summary: 2, headings: 2 }
/** For a topic that contains the whole query, such as "no sound". */
const PHRASE_BOOST = 4
const MIN_FUZZY_TERM_LENGTH = 5
const MAX_EDIT_FRACTION = 0.2
/** Lets a question such as "how do I loop a clip" rank by its subject. */
const STOP_WORDS = new Set('a an and are can do does how i in is it make my of on the to what where why'.split(' '))
const WORD_PATTERN = /[a-z0-9]+/g

/** Only the last word can be one that the user is still typing. */
const PREFIX_SEARCH: SearchOptions = { prefix: (_term, index, terms) => index === terms.length - 1 }
/** A fallback, because it also matches "snare" to "share". */
const FUZZY_SEARCH: SearchOptions = {
  fuzzy: (term) => term.length >= MIN_FUZZY_TERM_LENGTH && MAX_EDIT_FRACTION,
}

interface HelpMatch {
  topic: HelpTopic
  /** The sentence of the topic that contains the most matched words. */
  excerpt: string
}

function splitWords(text: string): string[] {
  return text.toLowerCase().replace(/['’]/g, '').match(WORD_PATTERN) ?? []
}

/** Gives "share", "shares", "shared" and "sharing" the same stem. */
function getStem(word: string): string {
  return word.replace(/^(.{3,}?)(ing|ed|es|e|s)$/, '$1')
}

/** The whole word is indexed too, so that "sharin" matches while it is typed. */
function getIndexTerms(word: string): string[] {
  return STOP_WORDS.has(word) ? [] : [...new Set([word, getStem(word)])]
}

function getQueryTerm(word: string): string | null {
  return STOP_WORDS.has(word) ? null : getStem(word)
}

function findExcerpt(topic: HelpTopic, stems: readonly string[]): string {
  function countTerms(sentence: string): number {
    const words = splitWords(sentence)
    return stems.filter((stem) => words.some((word) => word.startsWith(stem))).length
  }

  const sentences = topic.text.match(/\S.*?[.!?](?=\s|$)/g) ?? []
  return [topic.summary, ...sentences]
    .map((sentence) => ({ sentence, termCount: countTerms(sentence) }))
    .reduce((best, candidate) => (candidate.termCount > best.termCount ? candidate : best)).sentence
}

/** Indexes `topics` and returns a function that lists the matches of a query, best first. */
export function createHelpSearch(topics: readonly HelpTopic[]): (query: string) => HelpMatch[] {
  const index = new MiniSearch<HelpTopic>({
    fields: ['title', 'summary', 'headings', 'text'],
    tokenize: splitWords,
    processTerm: getIndexTerms,
    searchOptions: { boost: FIELD_BOOSTS, processTerm: getQueryTerm },
  })
  index.addAll(topics)
  return (query) => {
    const phrase = query.trim().toLowerCase()
    const phraseTopicIds = topics.filter(({ markdown }) => markdown.toLowerCase().includes(phrase)).map(({ id }) => id)
    const boostDocument = (id: HelpTopicId): number => (phraseTopicIds.includes(id) ? PHRASE_BOOST : 1)
    const prefixResults = index.search(query, { ...PREFIX_SEARCH, boostDocument })
    const results = prefixResults.length > 0 ? prefixResults : index.search(query, FUZZY_SEARCH)
    return results.flatMap((result) => {
      const topic = topics.find(({ id }) => id === result.id)
      return topic ? [{ topic, excerpt: findExcerpt(topic, [...new Set(result.terms.map(getStem))]) }] : []
    })
  }
}

import MiniSearch from 'minisearch'

import type { HelpTopic } from './helpTopic'

const FIELD_BOOSTS = { title: 4, summary: 2 }
const MIN_FUZZY_TERM_LENGTH = 5
const MAX_EDIT_FRACTION = 0.2
/** Lets a question such as "how do I loop a clip" rank by its subject. */
const STOP_WORDS = new Set('a an and are can do does how i in is it my of on the to what where why'.split(' '))

export interface HelpMatch {
  topic: HelpTopic
  /** The sentence of the topic that contains the most matched words. */
  excerpt: string
}

function processTerm(term: string): string | null {
  const word = term.toLowerCase()
  return STOP_WORDS.has(word) ? null : word
}

function findExcerpt(topic: HelpTopic, terms: readonly string[]): string {
  const countTerms = (sentence: string): number => terms.filter((term) => sentence.toLowerCase().includes(term)).length
  const sentences = topic.text.match(/\S.*?[.!?](?=\s|$)/g) ?? []
  return [topic.summary, ...sentences].reduce((best, sentence) =>
    countTerms(sentence) > countTerms(best) ? sentence : best,
  )
}

/** Indexes `topics` and returns a function that lists the matches of a query, best first. */
export function createHelpSearch(topics: readonly HelpTopic[]): (query: string) => HelpMatch[] {
  const index = new MiniSearch<HelpTopic>({
    fields: ['title', 'summary', 'text'],
    processTerm,
    searchOptions: {
      boost: FIELD_BOOSTS,
      prefix: true,
      fuzzy: (term) => term.length >= MIN_FUZZY_TERM_LENGTH && MAX_EDIT_FRACTION,
    },
  })
  index.addAll(topics)
  return (query) =>
    index.search(query).flatMap((result) => {
      const topic = topics.find(({ id }) => id === result.id)
      return topic ? [{ topic, excerpt: findExcerpt(topic, result.terms) }] : []
    })
}

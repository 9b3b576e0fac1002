import { readdirSync } from 'node:fs'

import { loadHelpTopics } from '@/core/help/helpTopics'
import { createHelpSearch } from '@/domain/helpSearch'
import { HELP_TOPIC_IDS } from '@/domain/helpTopic'

import { createTestServices } from './support/testApp'

let topics

beforeAll(async () => {
  topics = await loadHelpTopics({ services: createTestServices() })
})

test('has one file for each topic', () => {
  expect(readdirSync('src/resources/help').sort()).toEqual(HELP_TOPIC_IDS.map((id) => `${id}.md`).sort())
})

test('links only to existing topics and web pages', () => {
  const targets = topics.flatMap((topic) => [...topic.markdown.matchAll(/\]\(([^)]*)\)/g)].map((match) => match[1]))

  expect(targets.filter((target) => !HELP_TOPIC_IDS.includes(target) && !target.startsWith('https://'))).toEqual([])
})

test.each([
  ['loop', 'trimming'],
  ['reverb', 'effects'],
  ['hi-hat rolls', 'steps'],
  ['how do I change the tempo?', 'tempo'],
  ['stems', 'stems'],
  ['share', 'sharing'],
  ['import', 'importing'],
  ['delete a song', 'songs'],
  ['no sound', 'questions'],
])('ranks the topic for "%s" first: %s', (query, expectedId) => {
  expect(createHelpSearch(topics)(query)[0].topic.id).toBe(expectedId)
})

import { createHelpSearch } from './helpSearch'
import { parseHelpTopic } from './helpTopic'

const searchHelp = createHelpSearch([
  parseHelpTopic('tempo', '# Tempo\n\nSet the speed.\n\nEvery **loop** follows it. The metronome does too.'),
  parseHelpTopic('trimming', '# Trim and loop\n\nShorten a clip.\n\n- Drag the [loop handle](tempo) to repeat it.'),
])

const listTopicIds = (query) => searchHelp(query).map((match) => match.topic.id)

test('ranks a match in the title above one in the text', () => {
  expect(listTopicIds('loop')).toEqual(['trimming', 'tempo'])
})

test('matches an incomplete word', () => {
  expect(listTopicIds('metr')).toEqual(['tempo'])
})

test('matches a misspelled word', () => {
  expect(listTopicIds('metronom3')).toEqual(['tempo'])
})

test('matches another form of a word', () => {
  expect(listTopicIds('looping')).toEqual(['trimming', 'tempo'])
})

test('ignores similar words when the word itself occurs', () => {
  const searchSimilarWords = createHelpSearch([
    parseHelpTopic('steps', '# Snare\n\nAdd a snare.'),
    parseHelpTopic('sharing', '# Sending\n\nShare a song.'),
  ])

  expect(searchSimilarWords('share').map((match) => match.topic.id)).toEqual(['sharing'])
})

test.each([
  ['letter case', 'SHORTEN'],
  ['punctuation', 'shorten?'],
  ['surrounding whitespace', '  shorten '],
  ['stop words', 'How do I shorten it'],
])('ignores %s', (_description, query) => {
  expect(listTopicIds(query)).toEqual(['trimming'])
})

test('excerpts the matching sentence without its markup', () => {
  expect(searchHelp('repeat')[0].excerpt).toBe('Drag the loop handle to repeat it.')
})

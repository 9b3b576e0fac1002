import type { HelpGroupId } from '@/domain/helpTopic'

const groupTitles: Record<HelpGroupId, string> = {
  start: 'Start here',
  arrange: 'Arrange',
  patterns: 'Drums and notes',
  sounds: 'Sounds',
  mix: 'Mix and record',
  share: 'Share',
  app: 'Trunkline',
}

export const helpText = {
  title: 'Help',
  search: 'Search help',
  groupTitles,
  keepReading: 'Keep reading',
  allTopics: 'All topics',
  noMatchesTitle: 'Nothing found',
  noMatchesMessage: 'Try another word, like “loop”, “808” or “export”.',
  loadFailedTitle: "Couldn't open help",
  loadFailedMessage: 'Give it another try.',
}

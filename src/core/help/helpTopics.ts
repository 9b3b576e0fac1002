import { HELP_TOPIC_IDS, type HelpTopic, parseHelpTopic } from '@/domain/helpTopic'

import type { App } from '../app'

export function loadHelpTopics(app: App): Promise<HelpTopic[]> {
  return Promise.all(
    HELP_TOPIC_IDS.map(async (id) =>
      parseHelpTopic(id, await app.services.fileSystem.readText({ root: 'help', path: `${id}.md` })),
    ),
  )
}

import { Fragment, type ReactElement } from 'react'

import { RowGroup } from '@/components/RowGroup'
import { SectionLabel } from '@/components/SectionLabel'
import { HELP_TOPIC_GROUPS, type HelpTopic } from '@/domain/helpTopic'
import { helpText } from '@/lang/help'

import { TopicRow } from './TopicRow'

export function TopicIndex({ topics }: { topics: readonly HelpTopic[] }): ReactElement[] {
  return HELP_TOPIC_GROUPS.map((group) => (
    <Fragment key={group.id}>
      <SectionLabel>{helpText.groupTitles[group.id]}</SectionLabel>
      <RowGroup>
        {topics
          .filter((topic) => group.topicIds.some((id) => id === topic.id))
          .map((topic) => (
            <TopicRow key={topic.id} topic={topic} />
          ))}
      </RowGroup>
    </Fragment>
  ))
}

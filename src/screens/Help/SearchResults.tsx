import SearchX from 'lucide-react-native/icons/search-x'
import { type ReactElement, useMemo } from 'react'

import { ListState } from '@/components/ListState'
import { RowGroup } from '@/components/RowGroup'
import { SectionLabel } from '@/components/SectionLabel'
import { createHelpSearch } from '@/domain/helpSearch'
import type { HelpTopic } from '@/domain/helpTopic'
import { formatCount } from '@/lang/format'
import { helpText } from '@/lang/help'

import { TopicRow } from './TopicRow'

export function SearchResults({ topics, query }: { topics: readonly HelpTopic[]; query: string }): ReactElement {
  const searchHelp = useMemo(() => createHelpSearch(topics), [topics])
  const matches = searchHelp(query)
  if (matches.length === 0)
    return (
      <ListState status="empty" icon={SearchX} title={helpText.noMatchesTitle} message={helpText.noMatchesMessage} />
    )
  return (
    <>
      <SectionLabel>{formatCount(matches.length, 'topic')}</SectionLabel>
      <RowGroup>
        {matches.map((match) => (
          <TopicRow key={match.topic.id} {...match} />
        ))}
      </RowGroup>
    </>
  )
}

import BookOpen from 'lucide-react-native/icons/book-open'
import { type ReactElement, useCallback } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { RowGroup } from '@/components/RowGroup'
import { SectionLabel } from '@/components/SectionLabel'
import { useApp } from '@/core/appContext'
import { HELP_TOPIC_IDS, type HelpTopic } from '@/domain/helpTopic'
import { helpText } from '@/lang/help'

import { HelpMarkdown } from './HelpMarkdown'
import { TopicRow } from './TopicRow'

interface TopicArticleProps {
  topic: HelpTopic
  nextTopic: HelpTopic | undefined
}

export function TopicArticle({ topic, nextTopic }: TopicArticleProps): ReactElement {
  const { navigator, links, logError } = useApp().services
  const openLink = useCallback(
    (href: string) => {
      const topicId = HELP_TOPIC_IDS.find((id) => id === href)
      if (topicId === undefined) links.openUrl(href).catch(logError)
      else navigator.pushScreen('help', { topicId })
    },
    [navigator, links, logError],
  )

  return (
    <>
      <View style={styles.article}>
        <HelpMarkdown markdown={topic.markdown} onOpenLink={openLink} />
      </View>
      <SectionLabel>{helpText.keepReading}</SectionLabel>
      {nextTopic && (
        <RowGroup>
          <TopicRow topic={nextTopic} />
        </RowGroup>
      )}
      <Button
        label={helpText.allTopics}
        icon={BookOpen}
        tone="neutral"
        onPress={() => navigator.pushScreen('help', {})}
      />
    </>
  )
}

const styles = StyleSheet.create({ article: { paddingHorizontal: 4, paddingVertical: 12 } })

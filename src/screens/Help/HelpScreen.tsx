import { type ReactElement, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { ListState } from '@/components/ListState'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SearchField } from '@/components/SearchField'
import { useContentStyle } from '@/components/useContentStyle'
import { loadHelpTopics } from '@/core/help/helpTopics'
import { commonText } from '@/lang/common'
import { helpText } from '@/lang/help'
import type { RouteParams } from '@/services/navigator'

import { useLoadedValue } from '../shared/useLoadedValue'
import { SearchResults } from './SearchResults'
import { TopicArticle } from './TopicArticle'
import { TopicIndex } from './TopicIndex'

export function HelpScreen({ topicId }: RouteParams['help']): ReactElement {
  const result = useLoadedValue(loadHelpTopics)
  const [query, setQuery] = useState('')
  const contentStyle = useContentStyle()

  function renderContent(): ReactElement {
    if (result.status === 'loading') return <ListState status="loading" />
    if (result.status === 'failed') {
      return (
        <ListState
          status="error"
          title={helpText.loadFailedTitle}
          message={helpText.loadFailedMessage}
          action={{ label: commonText.retry, onPress: result.reloadValue }}
        />
      )
    }
    const topics = result.value
    if (query.trim() !== '') return <SearchResults topics={topics} query={query} />
    const topic = topics.find(({ id }) => id === topicId)
    return topic ? (
      <TopicArticle topic={topic} nextTopic={topics[topics.indexOf(topic) + 1]} />
    ) : (
      <TopicIndex topics={topics} />
    )
  }

  return (
    <Screen>
      <ScreenHeader title={helpText.title} helpTopicId={null} />
      <View style={[contentStyle, styles.search]}>
        <SearchField label={helpText.search} query={query} onChange={setQuery} />
      </View>
      {/* The key resets the scroll position when a search starts or ends. */}
      <ScrollView
        key={query === '' ? 'topics' : 'results'}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.content]}
      >
        {renderContent()}
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  search: { paddingTop: 4, paddingBottom: 8 },
  content: { gap: 10 },
})

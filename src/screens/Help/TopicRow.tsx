import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { useScreenHost } from '@/components/screenHost'
import type { HelpTopic } from '@/domain/helpTopic'

export function TopicRow({ topic, excerpt = topic.summary }: { topic: HelpTopic; excerpt?: string }): ReactElement {
  const { openHelp } = useScreenHost()
  return (
    <ListRow
      title={topic.title}
      subtitle={excerpt}
      accessory={<Icon source={ChevronRight} color="textSecondary" size={18} />}
      onPress={() => openHelp(topic.id)}
      style={styles.row}
    />
  )
}

const styles = StyleSheet.create({ row: { paddingVertical: 4 } })

import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import type { ReactElement } from 'react'

import type { HelpTopicId } from '@/domain/helpTopic'
import { commonText } from '@/lang/common'

import { IconButton } from './IconButton'
import { useScreenHost } from './screenHost'

export function HelpButton({ topicId }: { topicId: HelpTopicId }): ReactElement {
  const { openHelp } = useScreenHost()
  return <IconButton label={commonText.help} icon={CircleQuestionMark} onPress={() => openHelp(topicId)} />
}

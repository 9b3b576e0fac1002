import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { HelpTopicId } from '@/domain/helpTopic'

import { BackButton } from './BackButton'
import { HelpButton } from './HelpButton'
import { TitleBlock } from './TitleBlock'
import { useContentStyle } from './useContentStyle'

/** The transparent margin between an icon button's circle and its touch target. */
const BUTTON_MARGIN = 4

interface ScreenHeaderProps {
  title: string
  subtitle?: ReactNode
  /** Null only on the help screen itself. */
  helpTopicId: HelpTopicId | null
  actions?: ReactNode
  hasBackButton?: boolean
  /** Replaces leaving the screen. */
  onBack?: () => void
}

export function ScreenHeader({
  title,
  subtitle,
  helpTopicId,
  actions,
  hasBackButton = true,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const paddingHorizontal = useContentStyle().paddingHorizontal - BUTTON_MARGIN
  return (
    <View style={[styles.header, { paddingHorizontal }]}>
      <View style={styles.back}>{hasBackButton && <BackButton onPress={onBack} />}</View>
      <TitleBlock title={title} subtitle={subtitle} />
      {actions}
      {helpTopicId !== null && <HelpButton topicId={helpTopicId} />}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  back: { marginRight: 8 },
})

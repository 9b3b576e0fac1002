import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { ListState } from '@/components/ListState'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { commonText } from '@/lang/common'

interface RecoveryScreenProps {
  canGoBack: boolean
  onRetry: () => void
}

/** Replaces a screen that threw while rendering. */
export function RecoveryScreen({ canGoBack, onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={commonText.appName} helpTopicId="songs" hasBackButton={canGoBack} />
      <ScrollView contentContainerStyle={styles.content}>
        <ListState
          status="error"
          title={commonText.recoveryTitle}
          message={commonText.recoveryMessage}
          action={{ label: commonText.recoveryRetry, onPress: onRetry }}
        />
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } })

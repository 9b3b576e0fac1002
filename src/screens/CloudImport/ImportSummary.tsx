import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ProgressBar } from '@/components/ProgressBar'
import { Text } from '@/components/Text'
import { useApp, useStoreState } from '@/core/appContext'
import { cancelImports, countTasks, retryFailedImports } from '@/core/imports/importQueue'
import { commonText } from '@/lang/common'
import { importText } from '@/lang/importing'
import type { ImportTask } from '@/store/importsStore'

export function ProgressSummary({ tasks }: { tasks: readonly ImportTask[] }): ReactElement {
  const app = useApp()
  const finishedCount = countTasks(tasks, 'imported', 'failed', 'refused')
  const title = importText.getRunningTitle(Math.min(finishedCount + 1, tasks.length), tasks.length)
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" isTabular style={styles.title}>
          {title}
        </Text>
        <Button label={commonText.cancel} tone="neutral" size="small" onPress={() => cancelImports(app)} />
      </View>
      <ProgressBar label={title} progress={finishedCount / tasks.length} />
      <Text color="textSecondary">{importText.runningHint}</Text>
    </Card>
  )
}

export function ResultSummary({ tasks }: { tasks: readonly ImportTask[] }): ReactElement {
  const app = useApp()
  const status = useStoreState('connections', (state) => state.cloudFiles.status)
  const importedCount = countTasks(tasks, 'imported')
  const failedCount = countTasks(tasks, 'failed')
  return (
    <Card style={styles.card}>
      <Text role="heading" aria-live="polite" variant="title">
        {importText.getSummary(importedCount, tasks.length)}
      </Text>
      <Text color="textSecondary">{importedCount > 0 ? importText.importedHint : importText.nothingImportedHint}</Text>
      {failedCount > 0 && (
        <Button
          label={status === 'connected' ? importText.getRetryLabel(failedCount) : importText.reconnectAndRetry}
          icon={RotateCw}
          tone="tonal"
          size="small"
          isBusy={status === 'connecting'}
          onPress={() => void retryFailedImports(app)}
          style={styles.retryButton}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 8, marginTop: 4, marginBottom: 8 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: -10 },
  title: { flex: 1 },
  retryButton: { alignSelf: 'flex-start', marginBottom: -6 },
})

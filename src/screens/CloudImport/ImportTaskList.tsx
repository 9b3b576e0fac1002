import { FlashList } from '@shopify/flash-list'
import { type ReactElement, useEffect } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/Button'
import { Dock, useDockClearance } from '@/components/Dock'
import { useContentStyle } from '@/components/useContentStyle'
import { useApp, useStoreState } from '@/core/appContext'
import { dismissImportResults } from '@/core/imports/importQueue'
import { stopAudition } from '@/core/playback/audition'
import type { Sample } from '@/domain/sample'
import { commonText } from '@/lang/common'
import { importText } from '@/lang/importing'

import { ProgressSummary, ResultSummary } from './ImportSummary'
import { ImportTaskRow } from './ImportTaskRow'

export function ImportTaskList({ onEditSample }: { onEditSample: (sample: Sample) => void }): ReactElement {
  const app = useApp()
  const { tasks, isRunning } = useStoreState('imports', (state) => state)
  const contentStyle = { ...useContentStyle(), paddingBottom: useDockClearance() }

  useEffect(() => () => stopAudition(app), [app])

  return (
    <>
      <FlashList
        data={tasks}
        keyExtractor={(task) => task.file.id}
        contentContainerStyle={contentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={isRunning ? <ProgressSummary tasks={tasks} /> : <ResultSummary tasks={tasks} />}
        renderItem={({ item: task }) => <ImportTaskRow task={task} onEditSample={onEditSample} />}
      />
      {!isRunning && (
        <Dock>
          <Button
            label={importText.importMore}
            tone="neutral"
            onPress={() => dismissImportResults(app)}
            style={styles.moreButton}
          />
          <Button
            label={commonText.done}
            onPress={() => app.services.navigator.popScreen()}
            style={styles.doneButton}
          />
        </Dock>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  moreButton: { marginRight: 8 },
  doneButton: { flex: 1 },
})

import AudioLines from 'lucide-react-native/icons/audio-lines'
import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Text } from '@/components/Text'
import { useApp, useStoreState } from '@/core/appContext'
import { cancelExportJob } from '@/core/exports/exportJob'
import { getExportAudio } from '@/core/exports/sendAudio'
import type { ExportBlocker, ExportOptions } from '@/domain/exports/exportPlan'
import type { ExportRecord } from '@/domain/exports/exportRecord'
import { commonText } from '@/lang/common'
import { exportsText } from '@/lang/exports'
import type { ExportJob } from '@/store/exportsStore'

import { useAudioSender } from '../shared/useAudioSender'
import { Notice } from './Notice'

function RunningStatus({ job }: { job: ExportJob }): ReactElement {
  const app = useApp()
  return (
    <View style={styles.row}>
      <Text variant="rowTitle" isTabular style={styles.text}>
        {exportsText.phases[job.phase](job.progress)}
      </Text>
      <Button
        label={commonText.cancel}
        tone="neutral"
        size="small"
        disabled={job.phase === 'canceling'}
        onPress={() => cancelExportJob(app)}
      />
    </View>
  )
}

function CompletedStatus({ record }: { record: ExportRecord }): ReactElement {
  const { pendingTarget, sendTo } = useAudioSender(getExportAudio(record))
  return (
    <View style={styles.row}>
      <Text aria-live="polite" variant="rowTitle" style={styles.text}>
        {exportsText.ready}
      </Text>
      <Button
        label={exportsText.shareNow}
        icon={Share}
        isBusy={pendingTarget !== null}
        onPress={() => void sendTo('shareSheet')}
      />
    </View>
  )
}

interface ExportStatusProps {
  projectId: string
  kind: ExportOptions['kind']
  blocker: ExportBlocker | null
  onStart: () => void
}

/** The next step of the export: start it, cancel it or share its result. */
export function ExportStatus({ projectId, kind, blocker, onStart }: ExportStatusProps): ReactElement {
  const job = useStoreState('exports', (state) => state.job)
  const outcome = useStoreState('exports', (state) => state.outcome)
  if (job?.project.id === projectId) return <RunningStatus job={job} />
  if (outcome?.status === 'completed') return <CompletedStatus record={outcome.record} />
  return (
    <>
      {blocker !== null && <Notice text={exportsText.blockers[blocker]} />}
      {job !== null && <Notice text={exportsText.getBusyMessage(job.project.name)} />}
      {outcome !== null && <Notice text={outcome.message} isError />}
      <Button
        label={exportsText.start[kind]}
        icon={AudioLines}
        disabled={blocker !== null || job !== null}
        onPress={onStart}
      />
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52 },
  text: { flex: 1 },
})

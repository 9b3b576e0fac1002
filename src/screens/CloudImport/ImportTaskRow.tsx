import AudioLines from 'lucide-react-native/icons/audio-lines'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import Download from 'lucide-react-native/icons/download'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Button } from '@/components/Button'
import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/ListRow'
import { ProgressBar } from '@/components/ProgressBar'
import { useStoreState } from '@/core/appContext'
import type { Sample } from '@/domain/sample'
import { formatPercent } from '@/lang/format'
import { importText } from '@/lang/importing'
import type { ImportTask } from '@/store/importsStore'

import { AuditionButton } from '../shared/SampleBrowser/AuditionButton'
import { ROW_TILE_SIZE } from './EntryRows'

const WAVEFORM_WIDTH = 64
const MIN_WINDOW_WIDTH_FOR_WAVEFORM = 360

interface ImportedRowProps {
  sampleId: string
  onEditSample: (sample: Sample) => void
}

/** Renders nothing if the user has since deleted the sample. */
function ImportedRow({ sampleId, onEditSample }: ImportedRowProps): ReactElement | null {
  const sample = useStoreState('library', (state) => state.samples[sampleId])
  const hasWaveform = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_WAVEFORM
  if (sample === undefined) return null
  return (
    <View style={styles.importedRow}>
      <View style={styles.audition}>
        <AuditionButton sample={sample} waveformWidth={hasWaveform ? WAVEFORM_WIDTH : 0} />
      </View>
      <Button
        label={importText.edit}
        aria-label={importText.getEditLabel(sample.name)}
        tone="tonal"
        size="small"
        onPress={() => onEditSample(sample)}
      />
    </View>
  )
}

interface ImportTaskRowProps extends Pick<ImportedRowProps, 'onEditSample'> {
  task: ImportTask
}

export function ImportTaskRow({ task: { file, phase }, onEditSample }: ImportTaskRowProps): ReactElement {
  switch (phase.status) {
    case 'queued':
      return (
        <ListRow
          title={file.name}
          subtitle={importText.queued}
          leading={<IconTile icon={Clock} color="textSecondary" size={ROW_TILE_SIZE} />}
        />
      )
    case 'downloading':
      return (
        <ListRow
          title={file.name}
          subtitle={importText.getDownloading(formatPercent(phase.progress))}
          leading={<IconTile icon={Download} color="other" size={ROW_TILE_SIZE} />}
          accessory={<ProgressBar label={file.name} progress={phase.progress} style={styles.progress} />}
        />
      )
    case 'converting':
      return (
        <ListRow
          title={file.name}
          subtitle={importText.converting}
          leading={<IconTile icon={AudioLines} color="other" size={ROW_TILE_SIZE} />}
        />
      )
    case 'imported':
      return <ImportedRow sampleId={phase.sampleId} onEditSample={onEditSample} />
    case 'failed':
    case 'refused':
      return (
        <ListRow
          title={file.name}
          subtitle={phase.message}
          subtitleColor="error"
          leading={<IconTile icon={CircleAlert} color="error" size={ROW_TILE_SIZE} />}
        />
      )
  }
}

const styles = StyleSheet.create({
  importedRow: { flexDirection: 'row', alignItems: 'center' },
  audition: { flex: 1 },
  progress: { width: WAVEFORM_WIDTH },
})

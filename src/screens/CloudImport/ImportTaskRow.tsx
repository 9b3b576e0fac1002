import AudioLines from 'lucide-react-native/icons/audio-lines'
import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import Download from 'lucide-react-native/icons/download'
import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/Button'
import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/ListRow'
import { ProgressBar } from '@/components/ProgressBar'
import { useStoreState } from '@/core/appContext'
import type { Sample } from '@/domain/sample'
import { formatPercent } from '@/lang/format'
import { importText } from '@/lang/importing'
import { describeSample } from '@/lang/library'
import type { ImportPhase, ImportTask } from '@/store/importsStore'

const STATUS_TILES: Record<ImportPhase['status'], ComponentProps<typeof IconTile>> = {
  queued: { icon: Clock, color: 'textSecondary' },
  downloading: { icon: Download, color: 'other' },
  converting: { icon: AudioLines, color: 'other' },
  imported: { icon: Check, color: 'accent' },
  failed: { icon: CircleAlert, color: 'error' },
  refused: { icon: CircleAlert, color: 'error' },
}

function describePhase(phase: ImportPhase, sample: Sample | undefined): string {
  switch (phase.status) {
    case 'queued':
    case 'converting':
      return importText[phase.status]
    case 'downloading':
      return importText.getDownloading(formatPercent(phase.progress))
    case 'imported':
      return sample ? describeSample(sample) : importText.sampleDeleted
    case 'failed':
    case 'refused':
      return phase.message
  }
}

interface ImportTaskRowProps {
  task: ImportTask
  onEditSample: (sample: Sample) => void
}

export function ImportTaskRow({ task: { file, phase }, onEditSample }: ImportTaskRowProps): ReactElement {
  const sample = useStoreState('library', ({ samples }) =>
    phase.status === 'imported' ? samples[phase.sampleId] : undefined,
  )
  const tile = STATUS_TILES[phase.status]
  return (
    <ListRow
      title={sample?.name ?? file.name}
      subtitle={describePhase(phase, sample)}
      subtitleColor={tile.color === 'error' ? 'error' : 'textSecondary'}
      leading={<IconTile {...tile} size={40} />}
      accessory={
        phase.status === 'downloading' && (
          <ProgressBar label={file.name} progress={phase.progress} style={styles.progress} />
        )
      }
      trailing={
        sample && (
          <Button
            label={importText.edit}
            aria-label={importText.getEditLabel(sample.name)}
            tone="tonal"
            size="small"
            onPress={() => onEditSample(sample)}
          />
        )
      }
    />
  )
}

const styles = StyleSheet.create({ progress: { width: 64 } })

import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import Download from 'lucide-react-native/icons/download'
import Link from 'lucide-react-native/icons/link'
import Mail from 'lucide-react-native/icons/mail'
import Play from 'lucide-react-native/icons/play'
import Share from 'lucide-react-native/icons/share'
import Square from 'lucide-react-native/icons/square'
import Trash from 'lucide-react-native/icons/trash'
import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { Text } from '@/components/Text'
import { useIsNarrow } from '@/components/useIsNarrow'
import { useApp, useStoreState } from '@/core/appContext'
import { getExportAudio } from '@/core/exports/sendAudio'
import { sendUploadLink } from '@/core/exports/uploadExport'
import { auditionFile, stopAudition } from '@/core/playback/audition'
import { type ExportRecord, getExportSizeBytes, MAX_EMAIL_SIZE_BYTES } from '@/domain/exports/exportRecord'
import { exportsText } from '@/lang/exports'
import { sharingText } from '@/lang/sharing'
import { getExportFileLocation } from '@/services/exportRepository'

import { useAudioSender } from '../shared/useAudioSender'
import type { OpenExportOverlay } from './ExportOverlay'

interface ExportActionsProps {
  record: ExportRecord
  onOpenOverlay: OpenExportOverlay
}

/** Omits its icon in a narrow window, so that three buttons fit in one row. */
function SendButton({ icon, ...props }: ComponentProps<typeof Button>): ReactElement {
  const isNarrow = useIsNarrow()
  return <Button {...props} icon={isNarrow ? undefined : icon} tone="neutral" size="small" style={styles.sendButton} />
}

function PlayButton({ record }: { record: ExportRecord }): ReactElement {
  const app = useApp()
  const isPlaying = useStoreState('playback', (state) => state.auditionId === record.id)
  const title = exportsText.getRecordTitle(record)

  function toggleAudition(): void {
    if (isPlaying) stopAudition(app)
    else
      void auditionFile(app, { id: record.id, file: getExportFileLocation(record.mix), durationMs: record.durationMs })
  }

  return (
    <IconButton
      label={isPlaying ? exportsText.getStopLabel(title) : exportsText.getPlayLabel(title)}
      icon={isPlaying ? Square : Play}
      isIconFilled
      tone={isPlaying ? 'primary' : 'tonal'}
      diameter={36}
      onPress={toggleAudition}
    />
  )
}

/** After an upload, its link takes the place of the upload action. */
function UploadButton({ record, onOpenOverlay }: ExportActionsProps): ReactElement {
  const app = useApp()
  const { remoteUrl } = record
  if (remoteUrl !== null) {
    return (
      <SendButton
        label={sharingText.sendLink}
        aria-label={sharingText.getSendLinkLabel(exportsText.getRecordTitle(record))}
        icon={Link}
        onPress={() => void sendUploadLink(app, remoteUrl)}
      />
    )
  }
  return (
    <SendButton
      label={sharingText.upload}
      icon={CloudUpload}
      disabled={record.shareState === 'uploading'}
      onPress={() => onOpenOverlay({ kind: 'upload', record })}
    />
  )
}

export function ExportActions({ record, onOpenOverlay }: ExportActionsProps): ReactElement {
  const { pendingTarget, sendTo } = useAudioSender(getExportAudio(record))
  const title = exportsText.getRecordTitle(record)

  function saveExport(): void {
    // Stems have no format to choose.
    if (record.kind === 'stems') void sendTo('device')
    else onOpenOverlay({ kind: 'save', record })
  }

  function emailExport(): void {
    if (getExportSizeBytes(record) <= MAX_EMAIL_SIZE_BYTES) void sendTo('email')
    else onOpenOverlay({ kind: 'largeEmail', record, onSend: (target) => void sendTo(target) })
  }

  return (
    <View style={styles.actions}>
      <View style={styles.sendRow}>
        <UploadButton record={record} onOpenOverlay={onOpenOverlay} />
        <SendButton
          label={sharingText.share}
          icon={Share}
          isBusy={pendingTarget === 'shareSheet'}
          onPress={() => void sendTo('shareSheet')}
        />
        <SendButton label={sharingText.email} icon={Mail} isBusy={pendingTarget === 'email'} onPress={emailExport} />
      </View>
      <View style={styles.fileRow}>
        <PlayButton record={record} />
        <Text variant="secondary" color="textSecondary" style={styles.details}>
          {exportsText.getRecordDetails(record)}
        </Text>
        <IconButton
          label={exportsText.getSaveLabel(title)}
          icon={Download}
          tone="plain"
          disabled={pendingTarget === 'device'}
          onPress={saveExport}
        />
        <IconButton
          label={exportsText.getDeleteLabel(title)}
          icon={Trash}
          tone="plain"
          iconColor="error"
          onPress={() => onOpenOverlay({ kind: 'delete', exportId: record.id, title })}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { paddingBottom: 6 },
  sendRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  sendButton: { flexGrow: 1 },
  fileRow: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -6 },
  details: { flex: 1, marginLeft: 6 },
})

import ChevronUp from 'lucide-react-native/icons/chevron-up'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import ExternalLink from 'lucide-react-native/icons/external-link'
import FileMusic from 'lucide-react-native/icons/file-music'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/ListRow'
import { ProgressBar } from '@/components/ProgressBar'
import { useApp, useStoreState } from '@/core/appContext'
import { cancelUpload, openUploadLink, retryUpload } from '@/core/exports/uploadExport'
import type { ExportRecord } from '@/domain/exports/exportRecord'
import { commonText } from '@/lang/common'
import { exportsText } from '@/lang/exports'
import { formatPastTime, joinDetails } from '@/lang/format'
import { formatShareState, sharingText } from '@/lang/sharing'

import { ExportActions } from './ExportActions'
import type { OpenExportOverlay } from './ExportOverlay'

const SHARE_STATE_ICONS = { none: FileMusic, uploading: CloudUpload, uploaded: CloudCheck, failed: CircleAlert }
const PLAIN_BUTTON_PROPS = { tone: 'plain', iconColor: 'textSecondary', style: { marginRight: -6 } } as const

interface RowControlProps {
  record: ExportRecord
  isExpanded: boolean
  onToggle: () => void
}

/** The most useful action in the export's share state. */
function RowControl({ record, isExpanded, onToggle }: RowControlProps): ReactElement {
  const app = useApp()
  const { id, shareState, remoteUrl } = record
  const title = exportsText.getRecordTitle(record)
  if (shareState === 'failed') {
    return <Button label={commonText.retry} tone="tonal" size="small" onPress={() => void retryUpload(app, id)} />
  }
  if (shareState === 'uploading') {
    return (
      <IconButton
        {...PLAIN_BUTTON_PROPS}
        label={sharingText.cancelUpload}
        icon={X}
        onPress={() => cancelUpload(app, id)}
      />
    )
  }
  if (remoteUrl !== null) {
    const label = sharingText.getOpenLinkLabel(title)
    return (
      <IconButton
        {...PLAIN_BUTTON_PROPS}
        label={label}
        icon={ExternalLink}
        onPress={() => void openUploadLink(app, remoteUrl)}
      />
    )
  }
  return (
    <IconButton
      {...PLAIN_BUTTON_PROPS}
      label={commonText.getMoreLabel(title)}
      aria-expanded={isExpanded}
      icon={isExpanded ? ChevronUp : Ellipsis}
      onPress={onToggle}
    />
  )
}

interface ExportRowProps extends RowControlProps {
  onOpenOverlay: OpenExportOverlay
}

export function ExportRow({ record, isExpanded, onToggle, onOpenOverlay }: ExportRowProps): ReactElement {
  const serviceName = useApp().services.audioShare?.serviceName
  const progress = useStoreState('exports', (state) => state.uploads[record.id]?.progress ?? 0)
  const hasFailed = record.shareState === 'failed'
  return (
    <View>
      <ListRow
        title={exportsText.getRecordTitle(record)}
        subtitle={joinDetails(formatShareState(record, progress, serviceName), formatPastTime(record.createdAt))}
        subtitleColor={hasFailed ? 'error' : 'textSecondary'}
        leading={<IconTile icon={SHARE_STATE_ICONS[record.shareState]} color={hasFailed ? 'error' : 'accent'} />}
        trailing={<RowControl record={record} isExpanded={isExpanded} onToggle={onToggle} />}
        onPress={onToggle}
      />
      {record.shareState === 'uploading' && (
        <ProgressBar label={sharingText.uploadProgress} progress={progress} style={styles.progress} />
      )}
      {isExpanded && <ExportActions record={record} onOpenOverlay={onOpenOverlay} />}
    </View>
  )
}

const styles = StyleSheet.create({ progress: { marginBottom: 12 } })

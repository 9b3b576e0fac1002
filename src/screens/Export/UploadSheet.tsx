import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { type ReactElement, useState } from 'react'

import { Button } from '@/components/Button'
import { NameField } from '@/components/NameField'
import { SectionLabel } from '@/components/SectionLabel'
import { SegmentedControl } from '@/components/SegmentedControl'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { useNameInput } from '@/components/useNameInput'
import { useApp, useStoreState } from '@/core/appContext'
import { connectAccountIfNeeded } from '@/core/connections/connections'
import { uploadExport } from '@/core/exports/uploadExport'
import type { ExportRecord } from '@/domain/exports/exportRecord'
import { truncateName } from '@/domain/name'
import { sharingText } from '@/lang/sharing'

import { Notice } from './Notice'

const VISIBILITY_OPTIONS = [
  { value: false, label: sharingText.private },
  { value: true, label: sharingText.public },
]

interface UploadSheetProps {
  record: ExportRecord
  serviceName: string
  onClose: () => void
}

export function UploadSheet({ record, serviceName, onClose }: UploadSheetProps): ReactElement {
  const app = useApp()
  const connection = useStoreState('connections', (state) => state.audioShare)
  const isOnline = useStoreState('network', (state) => state.isOnline)
  const songName = useStoreState('projects', (state) => state.projects[record.projectId]?.name)
  const initialTitle = record.upload?.title ?? songName ?? truncateName(record.name)
  const titleInput = useNameInput(initialTitle)
  const [isPublic, setIsPublic] = useState(record.upload?.isPublic ?? false)
  const isConnected = connection.status === 'connected'

  async function submitUpload(): Promise<void> {
    const title = titleInput.validateName()
    if (title === null || !isOnline) return
    // The sheet stays open during the sign-in, so that leaving the sign-in does not discard the title.
    if (!(await connectAccountIfNeeded(app, 'audioShare'))) return
    onClose()
    await uploadExport(app, record.id, { title, isPublic })
  }

  return (
    <Sheet
      title={sharingText.upload}
      subtitle={sharingText.getAccountStatus(serviceName, isConnected ? connection.accountLabel : null)}
      helpTopicId="sharing"
      hasUnsavedInput={titleInput.text !== initialTitle}
      onClose={onClose}
    >
      <SectionLabel>{sharingText.trackTitle}</SectionLabel>
      <NameField label={sharingText.trackTitle} input={titleInput} onSubmit={() => void submitUpload()} />
      <SegmentedControl
        label={sharingText.visibility}
        options={VISIBILITY_OPTIONS}
        value={isPublic}
        onChange={setIsPublic}
      />
      <Text variant="secondary" color="textSecondary">
        {isPublic ? sharingText.publicHint : sharingText.privateHint}
      </Text>
      {record.kind === 'stems' && <Notice text={sharingText.stemsUploadHint} />}
      {!isOnline && <Notice text={sharingText.uploadOffline} />}
      <Button
        label={isConnected ? sharingText.getUploadLabel(serviceName) : sharingText.connectAndUpload}
        icon={CloudUpload}
        isBusy={connection.status === 'connecting'}
        disabled={!isOnline}
        onPress={() => void submitUpload()}
      />
    </Sheet>
  )
}

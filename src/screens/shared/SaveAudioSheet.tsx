import Download from 'lucide-react-native/icons/download'
import Share from 'lucide-react-native/icons/share'
import { type ReactElement, useState } from 'react'

import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import type { SendTarget } from '@/core/exports/sendAudio'
import type { AudioFormat } from '@/domain/exports/audioFormat'
import { exportsText } from '@/lang/exports'
import { sharingText } from '@/lang/sharing'
import type { FileLocation } from '@/services/fileSystem'

import { FormatControl, usePreferredFormat } from './FormatControl'
import { useAudioSender } from './useAudioSender'

interface SaveAudioSheetProps {
  /** The saved file's name, without an extension. */
  name: string
  file: FileLocation
  fileFormat?: AudioFormat
  onClose: () => void
}

/** Saves or shares a sample or an export in the format that the user picks. */
export function SaveAudioSheet({ name, file, fileFormat = 'wav', onClose }: SaveAudioSheetProps): ReactElement {
  const [format, setFormat] = useState(usePreferredFormat())
  const { pendingTarget, sendTo } = useAudioSender({ name, format: fileFormat, files: [{ name, location: file }] })

  async function sendAndClose(target: SendTarget): Promise<void> {
    if (await sendTo(target, format)) onClose()
  }

  return (
    <Sheet title={sharingText.saveTitle} subtitle={name} helpTopicId="sharing" onClose={onClose}>
      <FormatControl value={format} onChange={setFormat} disabled={pendingTarget !== null} />
      <Text variant="secondary" color="textSecondary">
        {exportsText.formatHints[format]}
      </Text>
      <Button
        label={sharingText.saveToPhone}
        icon={Download}
        isBusy={pendingTarget === 'device'}
        onPress={() => void sendAndClose('device')}
      />
      <Button
        label={sharingText.share}
        icon={Share}
        tone="neutral"
        isBusy={pendingTarget === 'shareSheet'}
        onPress={() => void sendAndClose('shareSheet')}
      />
    </Sheet>
  )
}

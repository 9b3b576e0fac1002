import Mail from 'lucide-react-native/icons/mail'
import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'

import { ActionSheet, type SheetAction } from '@/components/ActionSheet'
import type { SendTarget } from '@/core/exports/sendAudio'
import type { ExportRecord } from '@/domain/exports/exportRecord'
import { sharingText } from '@/lang/sharing'

interface LargeEmailSheetProps {
  record: ExportRecord
  onSend: (target: SendTarget) => void
  onClose: () => void
}

export function LargeEmailSheet({ record, onSend, onClose }: LargeEmailSheetProps): ReactElement {
  const actions: SheetAction[] = [
    {
      label: sharingText.shareInstead,
      detail: sharingText.shareInsteadHint,
      icon: Share,
      onPress: () => onSend('shareSheet'),
    },
    { label: sharingText.emailAnyway, icon: Mail, onPress: () => onSend('email') },
  ]
  return (
    <ActionSheet
      title={sharingText.largeEmailTitle}
      subtitle={sharingText.getLargeEmailDetails(record)}
      helpTopicId="sharing"
      actions={actions}
      onClose={onClose}
    />
  )
}

import type { ReactElement } from 'react'

import { DeleteDialog } from '@/components/DeleteDialog'
import { Dialog } from '@/components/Dialog'
import { useApp } from '@/core/appContext'
import { deleteExport } from '@/core/exports/deleteExport'
import type { ExportWarning } from '@/core/exports/exportJob'
import { getExportAudio, sendAudio, type SendTarget } from '@/core/exports/sendAudio'
import type { ExportRecord } from '@/domain/exports/exportRecord'
import { exportsText } from '@/lang/exports'
import { sharingText } from '@/lang/sharing'
import { getExportFileLocation } from '@/services/exportRepository'

import { SaveAudioSheet } from '../shared/SaveAudioSheet'
import { LargeEmailSheet } from './LargeEmailSheet'
import { UploadSheet } from './UploadSheet'

export type ExportOverlayState =
  | { kind: 'warnings'; warnings: readonly ExportWarning[]; onConfirm: () => void }
  | { kind: 'upload' | 'save'; record: ExportRecord }
  | { kind: 'largeEmail'; record: ExportRecord; onSend: (target: SendTarget) => void }
  | { kind: 'delete'; exportId: string; title: string }

export type OpenExportOverlay = (overlay: ExportOverlayState) => void

interface ExportOverlayProps {
  overlay: ExportOverlayState
  onClose: () => void
}

export function ExportOverlay({ overlay, onClose }: ExportOverlayProps): ReactElement {
  const app = useApp()
  const { audioShare } = app.services
  switch (overlay.kind) {
    case 'warnings':
      return (
        <Dialog
          title={overlay.warnings[0]?.title ?? exportsText.title}
          message={overlay.warnings.map((warning) => warning.message).join('\n\n')}
          confirmLabel={exportsText.exportAnyway}
          onConfirm={overlay.onConfirm}
          onClose={onClose}
        />
      )
    case 'upload':
      if (audioShare !== null)
        return <UploadSheet record={overlay.record} serviceName={audioShare.serviceName} onClose={onClose} />
      return (
        <Dialog
          title={sharingText.uploadUnavailable}
          message={sharingText.uploadUnavailableMessage}
          confirmLabel={sharingText.share}
          onConfirm={() => void sendAudio(app, getExportAudio(overlay.record), 'shareSheet')}
          onClose={onClose}
        />
      )
    case 'save': {
      const { mix, format } = overlay.record
      return <SaveAudioSheet name={mix.name} file={getExportFileLocation(mix)} fileFormat={format} onClose={onClose} />
    }
    case 'largeEmail':
      return <LargeEmailSheet record={overlay.record} onSend={overlay.onSend} onClose={onClose} />
    case 'delete':
      return (
        <DeleteDialog
          name={overlay.title}
          message={exportsText.deleteMessage}
          onConfirm={() => void deleteExport(app, overlay.exportId)}
          onClose={onClose}
        />
      )
  }
}

import type { ReactElement } from 'react'

import { DeleteDialog } from '@/components/DeleteDialog'
import { NameSheet } from '@/components/NameSheet'
import { useApp } from '@/core/appContext'
import { listProjectNamesUsingSamples } from '@/core/library/samples'
import { deleteUnreadableSample, deleteUserSample, updateUserSample } from '@/core/library/userSamples'
import type { SamplePack } from '@/domain/library/samplePack'
import type { Sample } from '@/domain/sample'
import { libraryText } from '@/lang/library'
import type { UnreadableDocument } from '@/services/documents'
import { getSampleLocation } from '@/services/library/sampleFiles'

import { PackSheet } from '../Packs/PackSheet'
import { RemovePackDialog } from '../Packs/RemovePackDialog'
import { SampleDetailsSheet } from '../SampleDetails/SampleDetailsSheet'
import { SaveAudioSheet } from '../SaveAudioSheet'
import { SampleMenu, type SampleMenuChoice } from './SampleMenu'

export type BrowserOverlayState =
  | { kind: 'menu' | SampleMenuChoice; sample: Sample }
  | { kind: 'deleteUnreadable'; document: UnreadableDocument }
  | { kind: 'pack'; packId: string }
  | { kind: 'removePack'; pack: SamplePack }

interface BrowserOverlayProps {
  overlay: BrowserOverlayState
  onChange: (overlay: BrowserOverlayState | null) => void
}

export function BrowserOverlay({ overlay, onChange }: BrowserOverlayProps): ReactElement {
  const app = useApp()
  const onClose = (): void => onChange(null)

  switch (overlay.kind) {
    case 'menu':
      return (
        <SampleMenu sample={overlay.sample} onChoose={(kind) => onChange({ ...overlay, kind })} onClose={onClose} />
      )
    case 'save':
      return <SaveAudioSheet name={overlay.sample.name} file={getSampleLocation(overlay.sample)} onClose={onClose} />
    case 'rename':
      return (
        <NameSheet
          title={libraryText.renameTitle}
          helpTopicId="my-samples"
          initialName={overlay.sample.name}
          onSubmit={(name) => void updateUserSample(app, overlay.sample.id, { name })}
          onClose={onClose}
        />
      )
    case 'details':
      return <SampleDetailsSheet sample={overlay.sample} onClose={onClose} />
    case 'delete':
      return (
        <DeleteDialog
          name={overlay.sample.name}
          message={libraryText.getDeleteMessage(listProjectNamesUsingSamples(app, [overlay.sample.id]))}
          onConfirm={() => void deleteUserSample(app, overlay.sample.id)}
          onClose={onClose}
        />
      )
    case 'deleteUnreadable':
      return (
        <DeleteDialog
          name={overlay.document.name ?? libraryText.unreadableName}
          message={libraryText.unreadableDeleteMessage}
          onConfirm={() => void deleteUnreadableSample(app, overlay.document.key)}
          onClose={onClose}
        />
      )
    case 'pack':
      return <PackSheet packId={overlay.packId} onClose={onClose} />
    case 'removePack':
      return <RemovePackDialog pack={overlay.pack} onClose={onClose} />
  }
}

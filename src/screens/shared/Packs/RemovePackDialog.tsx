import type { ReactElement } from 'react'

import { Dialog } from '@/components/Dialog'
import { useApp } from '@/core/appContext'
import { listProjectNamesUsingPack, removePack } from '@/core/packs/localPacks'
import type { SamplePack } from '@/domain/library/samplePack'
import { packsText } from '@/lang/packs'

export function RemovePackDialog({ pack, onClose }: { pack: SamplePack; onClose: () => void }): ReactElement {
  const app = useApp()
  return (
    <Dialog
      title={packsText.getRemoveTitle(pack.title)}
      message={packsText.getRemoveMessage(pack.sizeBytes, listProjectNamesUsingPack(app, pack.id))}
      confirmLabel={packsText.remove}
      isDestructive
      onConfirm={() => void removePack(app, pack.id)}
      onClose={onClose}
    />
  )
}

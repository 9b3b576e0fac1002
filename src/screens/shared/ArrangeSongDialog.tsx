import type { ReactElement } from 'react'

import { Dialog } from '@/components/Dialog'
import { useApp, useStoreState } from '@/core/appContext'
import { arrangeSong } from '@/core/styles/styles'
import { findSourceLoop } from '@/domain/arrangement/sourceLoop'
import type { Project } from '@/domain/project'
import { stylesText } from '@/lang/styles'

/** Confirms an arrangement that discards the clips outside the loop. */
export function ArrangeSongDialog({
  project,
  onClose,
}: {
  project: Project
  onClose: () => void
}): ReactElement | null {
  const app = useApp()
  const samples = useStoreState('library', (state) => state.samples)
  const loop = findSourceLoop(project, samples)
  if (loop === null) return null
  return (
    <Dialog
      title={stylesText.replaceTitle}
      message={stylesText.getReplaceMessage(loop)}
      confirmLabel={stylesText.replace}
      isDestructive
      onConfirm={() => arrangeSong(app)}
      onClose={onClose}
    />
  )
}
